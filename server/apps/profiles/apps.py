from django.apps import AppConfig, apps
from django.db.models.signals import post_migrate

from apps.profiles.tutorial import install_video


class ProfilesConfig(AppConfig):
    name = "apps.profiles"

    def ready(self) -> None:
        # Django sends `post_migrate` only for apps that have models.
        post_migrate.connect(install_video, sender=apps.get_app_config("accounts"))
