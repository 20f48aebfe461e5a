from pathlib import Path
from typing import Any

import environ
from django.core.exceptions import ImproperlyConfigured

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]


class Environment(environ.Env):
    """Treats a required variable that is empty, such as an unfilled line of an environment file, as missing."""

    def get_value(self, var: str, cast: Any = None, default: Any = environ.Env.NOTSET, **options: Any) -> Any:
        if default is self.NOTSET and not self.ENVIRON.get(var):
            raise ImproperlyConfigured(f"Set the {var} environment variable")
        return super().get_value(var, cast, default, **options)


env = Environment()
