from importlib import import_module

from django.apps import AppConfig


class DeploymentsConfig(AppConfig):
    name = "apps.deployments"

    def ready(self) -> None:
        import_module(f"{self.name}.receivers")
