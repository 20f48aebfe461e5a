from importlib import import_module

from django.apps import AppConfig


class BacktestsConfig(AppConfig):
    name = "apps.backtests"

    def ready(self) -> None:
        import_module(f"{self.name}.receivers")
