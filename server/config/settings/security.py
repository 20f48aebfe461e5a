from datetime import timedelta

from django.core.exceptions import ImproperlyConfigured

from config.settings.environment import env

MIN_SECRET_KEY_LENGTH = 50

SECRET_KEY = env.str("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters")
# Previous keys, whose signatures are still accepted during a rotation.
SECRET_KEY_FALLBACKS = env.list("SECRET_KEY_FALLBACKS", default=[])

ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
# The addresses or networks whose X-Forwarded-For and X-Forwarded-Proto headers are applied.
TRUSTED_PROXIES = env.list("TRUSTED_PROXIES", default=["127.0.0.1", "::1"])

SECURE_SSL_REDIRECT = True
# A load balancer probes each process directly, without TLS.
SECURE_REDIRECT_EXEMPT = [r"^health(/|$)"]
SECURE_HSTS_SECONDS = int(timedelta(days=365).total_seconds())
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
# Only Django admin uses the session cookie.
SESSION_COOKIE_AGE = int(timedelta(hours=12).total_seconds())
SESSION_COOKIE_SECURE = True

DATA_UPLOAD_MAX_MEMORY_SIZE = env.int("MAX_REQUEST_BYTES", default=256 * 1024)
MAX_WEBSOCKET_MESSAGE_BYTES = env.int("MAX_WEBSOCKET_MESSAGE_BYTES", default=32 * 1024)

USER_REQUEST_RATE = env.str("USER_REQUEST_RATE", default="1200/minute")
WEBSOCKET_MESSAGE_RATE = env.str("WEBSOCKET_MESSAGE_RATE", default="1800/minute")
# These count by IP address. Mobile carriers put many phones behind one.
ANONYMOUS_REQUEST_RATE = env.str("ANONYMOUS_REQUEST_RATE", default="600/minute")
WEBSOCKET_CONNECTION_RATE = env.str("WEBSOCKET_CONNECTION_RATE", default="600/minute")
ADMIN_LOGIN_RATE = env.str("ADMIN_LOGIN_RATE", default="20/hour")
