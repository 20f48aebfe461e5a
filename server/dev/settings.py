"""Production settings with local defaults: the sandbox in place of the brokers, and email written to files."""

# ruff: noqa: E402, F403, F405
import os

from dev.environment import PREVIEW_PORT, PREVIEW_URL, SERVER_VARIABLES, STATE_DIRECTORY
from dev.sandbox.brokers.environment import BROKER_VARIABLES
from dev.sandbox.market.environment import MARKET_DATA_VARIABLES

for name, value in (SERVER_VARIABLES | MARKET_DATA_VARIABLES | BROKER_VARIABLES).items():
    os.environ.setdefault(name, value)

from config.settings import *

# `dev` comes first, so that its management commands replace those of the same name.
INSTALLED_APPS = ["dev", *INSTALLED_APPS, "corsheaders"]

# The browser preview is served from another origin than the API.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGINS = [PREVIEW_URL, f"http://localhost:{PREVIEW_PORT}"]
CORS_ALLOW_HEADERS = ["*", "authorization"]

# The development stack serves plain HTTP on loopback.
SECURE_SSL_REDIRECT = CSRF_COOKIE_SECURE = SESSION_COOKIE_SECURE = False

# Serves the files of Django admin without `collectstatic`.
WHITENOISE_AUTOREFRESH = WHITENOISE_USE_FINDERS = True

LOGGING["formatters"]["default"] = {"format": "%(levelname)s %(name)s: %(message)s"}

EMAIL_BACKEND = "dev.email.EmailBackend"
EMAIL_FILE_PATH = STATE_DIRECTORY / "emails"
