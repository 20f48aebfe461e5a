from importlib import import_module

from django.apps import AppConfig

from apps.brokers.encryption import create_cipher


class BrokersConfig(AppConfig):
    name = "apps.brokers"

    def ready(self) -> None:
        import_module("apps.brokers.receivers")
        # Reports an invalid key at startup instead of at the first login.
        create_cipher()
