from config.settings.accounts import ACCOUNTS_BEAT_SCHEDULE
from config.settings.backtests import BACKTESTS_BEAT_SCHEDULE
from config.settings.base import REDIS_URL, TIME_ZONE
from config.settings.brokers import BROKERS_BEAT_SCHEDULE
from config.settings.deployments import DEPLOYMENTS_BEAT_SCHEDULE
from config.settings.feed import FEED_BEAT_SCHEDULE
from config.settings.market import MARKET_BEAT_SCHEDULE
from config.settings.notifications import NOTIFICATIONS_BEAT_SCHEDULE
from config.settings.operations import OPERATIONS_BEAT_SCHEDULE
from config.settings.orders import ORDERS_BEAT_SCHEDULE
from config.settings.scanners import SCANNERS_BEAT_SCHEDULE

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TIMEZONE = TIME_ZONE

# Long tasks go to `backtests`, and those that wait for a broker or SMTP to `external`, so that none delays an alert.
CELERY_TASK_DEFAULT_QUEUE = "live"
CELERY_TASK_ROUTES = {
    "apps.backtests.tasks.process_pending_rows": {"queue": "backtests"},
    "apps.brokers.tasks.refresh_kite_instruments": {"queue": "backtests"},
    "apps.market.candles.tasks.*": {"queue": "backtests"},
    "apps.market.sync.tasks.*": {"queue": "backtests"},
    "apps.operations.tasks.delete_old_data": {"queue": "backtests"},
    "apps.brokers.tasks.sync_kite_instruments": {"queue": "external"},
    "apps.deployments.tasks.sync_positions": {"queue": "external"},
    "apps.notifications.tasks.send_fallback_emails": {"queue": "external"},
    "apps.orders.tasks.reconcile_orders": {"queue": "external"},
    # On Redis, 0 is the default and the highest priority. Bots and stop checks overtake a backlog of scans.
    "apps.scanners.tasks.run_live_scanner": {"queue": "live", "priority": 9},
}
CELERY_TASK_IGNORE_RESULT = True

# Every task is idempotent, so a task whose worker died is delivered again.
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1

# By default a worker closes its connection pool after every task, and several tasks run each second.
CELERY_DB_REUSE_MAX = 10_000

CELERY_BEAT_SCHEDULE = {
    **ACCOUNTS_BEAT_SCHEDULE,
    **BACKTESTS_BEAT_SCHEDULE,
    **BROKERS_BEAT_SCHEDULE,
    **DEPLOYMENTS_BEAT_SCHEDULE,
    **FEED_BEAT_SCHEDULE,
    **MARKET_BEAT_SCHEDULE,
    **NOTIFICATIONS_BEAT_SCHEDULE,
    **OPERATIONS_BEAT_SCHEDULE,
    **ORDERS_BEAT_SCHEDULE,
    **SCANNERS_BEAT_SCHEDULE,
}
