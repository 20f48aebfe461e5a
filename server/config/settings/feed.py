from celery.schedules import crontab

from config.settings.environment import env

# The dotted path of a function that takes a `RateLimiter` and returns a `MarketDataSource`.
MARKET_DATA_SOURCE = env.str("MARKET_DATA_SOURCE", default="apps.market.sync.sources.create_upstox_source")

UPSTOX_MARKET_DATA_TOKEN = env.str("UPSTOX_MARKET_DATA_TOKEN", default="")
UPSTOX_MARKET_DATA_URL = env.str("UPSTOX_MARKET_DATA_URL", default="https://api.upstox.com")
UPSTOX_INSTRUMENTS_URL = env.str(
    "UPSTOX_INSTRUMENTS_URL", default="https://assets.upstox.com/market-quote/instruments/exchange/complete.json.gz"
)

FEED_BEAT_SCHEDULE: dict[str, dict[str, object]] = {
    # Each of these runs once a day, from the time in its `run_once_daily` decorator.
    **{
        f"sync-{name}": {"task": f"apps.market.sync.tasks.refresh_{name}", "schedule": 60, "options": {"expires": 60}}
        for name in ("calendar", "instruments", "history")
    },
    "sync-closes": {"task": "apps.market.sync.tasks.refresh_official_closes", "schedule": crontab(minute="*/15")},
}
