from celery.schedules import crontab

from config.settings.environment import env
from engine.markets import Broker, Segment

# Fernet keys, newest first. The first encrypts, and all of them decrypt.
BROKER_TOKEN_KEYS = env.list("BROKER_TOKEN_KEYS")

KITE_API_KEY = env.str("KITE_API_KEY")
KITE_API_SECRET = env.str("KITE_API_SECRET")
KITE_REDIRECT_URL = env.str("KITE_REDIRECT_URL")
KITE_API_URL = env.str("KITE_API_URL", default="https://api.kite.trade")
KITE_WEB_URL = env.str("KITE_WEB_URL", default="https://kite.zerodha.com")

UPSTOX_API_KEY = env.str("UPSTOX_API_KEY")
UPSTOX_API_SECRET = env.str("UPSTOX_API_SECRET")
UPSTOX_REDIRECT_URL = env.str("UPSTOX_REDIRECT_URL")
UPSTOX_API_URL = env.str("UPSTOX_API_URL", default="https://api.upstox.com")
UPSTOX_ORDER_API_URL = env.str("UPSTOX_ORDER_API_URL", default="https://api-hft.upstox.com")

BROKER_SEGMENTS = {
    Broker.ZERODHA: env.list("KITE_SEGMENTS", cast=Segment, default=list(Segment)),
    # Upstox refuses MCX orders that arrive through its API.
    Broker.UPSTOX: env.list("UPSTOX_SEGMENTS", cast=Segment, default=[Segment.EQUITY, Segment.CURRENCY_FUTURE]),
}

# Logins started per IP address.
BROKER_LOGIN_RATE = env.str("BROKER_LOGIN_RATE", default="30/minute")

BROKERS_BEAT_SCHEDULE: dict[str, dict[str, object]] = {
    "delete-expired-broker-credentials": {
        "task": "apps.brokers.tasks.delete_expired_credentials",
        "schedule": crontab(minute="1,31"),
    },
    "sync-kite-instruments": {
        "task": "apps.brokers.tasks.refresh_kite_instruments",
        "schedule": 60,
        "options": {"expires": 60},
    },
}
