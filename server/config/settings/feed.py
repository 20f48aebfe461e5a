from celery.schedules import crontab

from config.settings.environment import env

# The dotted path of a function that takes a `RateLimiter` and returns a `MarketDataSource`.
MARKET_DATA_SOURCE = env.str("MARKET_DATA_SOURCE", default="apps.market.sync.sources.create_upstox_source")

UPSTOX_MARKET_DATA_TOKEN = env.str("UPSTOX_MARKET_DATA_TOKEN", default="")
UPSTOX_MARKET_DATA_URL = env.str("UPSTOX_MARKET_DATA_URL", default="https://api.upstox.com")
UPSTOX_INSTRUMENTS_URL = env.str(
    "UPSTOX_INSTRUMENTS_URL", default="https://assets.upstox.com/market-quote/instruments/exchange/complete.json.gz"
)

# Times are IST. Upstox refreshes its instrument master near 06:00.
FEED_BEAT_SCHEDULE: dict[str, dict[str, object]] = {
    "sync-calendar": {"task": "apps.market.sync.tasks.refresh_calendar", "schedule": crontab(hour=6, minute=15)},
    "sync-instruments": {"task": "apps.market.sync.tasks.refresh_instruments", "schedule": crontab(hour=6, minute=30)},
    "sync-history": {"task": "apps.market.sync.tasks.refresh_history", "schedule": crontab(hour=6, minute=45)},
    "sync-closes": {"task": "apps.market.sync.tasks.refresh_official_closes", "schedule": crontab(minute="*/15")},
}
