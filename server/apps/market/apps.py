from importlib import import_module

from django.apps import AppConfig


class MarketConfig(AppConfig):
    name = "apps.market"

    def ready(self) -> None:
        import_module("apps.market.receivers")
