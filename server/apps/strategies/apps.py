from django.apps import AppConfig
from django.db.models.signals import post_migrate

from apps.strategies.library.installation import install_missing_templates


class StrategiesConfig(AppConfig):
    name = "apps.strategies"

    def ready(self) -> None:
        post_migrate.connect(install_missing_templates, sender=self)
