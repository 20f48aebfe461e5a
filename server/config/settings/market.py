from celery.schedules import crontab

from config.settings.environment import env

# During a session, quotes are stale once the feed has been silent for this long.
FEED_STALE_AFTER_SECONDS = env.int("FEED_STALE_AFTER_SECONDS", default=15)

# A dynamic contract resolves to a contract that has more than this many trading days left.
DELIVERY_ROLL_DAY_COUNT = env.int("DELIVERY_ROLL_DAY_COUNT", default=6)
CASH_SETTLED_ROLL_DAY_COUNT = env.int("CASH_SETTLED_ROLL_DAY_COUNT", default=1)
# Currency futures are also cash-settled. Every other root is treated as physically delivered.
CASH_SETTLED_COMMODITY_ROOTS = ["CRUDEOIL", "CRUDEOILM", "NATGASMINI", "NATURALGAS"]

MARKET_BEAT_SCHEDULE: dict[str, dict[str, object]] = {
    # Hourly, so that a run that was missed after midnight is made up before the open.
    "pack-closed-days": {"task": "apps.market.candles.tasks.pack_closed_days", "schedule": crontab(minute=10)},
}
