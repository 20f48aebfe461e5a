from importlib import import_module

from django.apps import AppConfig


class BrokersConfig(AppConfig):
    name = "apps.brokers"

    def ready(self) -> None:
        import_module("apps.brokers.receivers")
