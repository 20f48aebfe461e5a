from django.apps import AppConfig

from apps.operations.sentry import initialize_sentry


class OperationsConfig(AppConfig):
    name = "apps.operations"

    def ready(self) -> None:
        initialize_sentry()
