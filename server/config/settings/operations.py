import time
from typing import Any

from celery.beat import BeatLazyFunc
from celery.schedules import crontab

from config.settings.environment import env

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"()": "apps.operations.log_format.RedactingJsonFormatter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["stderr"], "level": env.str("LOG_LEVEL", default="INFO")},
    "loggers": {
        # Celery logs every task at INFO, and some tasks run every two seconds.
        "celery": {"level": "WARNING"},
        # Replaces Django's own handlers, which print plain text and email ADMINS.
        "django": {"handlers": [], "level": "WARNING"},
        # `log_requests` already records each 4XX response.
        "django.request": {"level": "ERROR"},
        "httpx": {"level": "WARNING"},
    },
}

SENTRY_DSN = env.str("SENTRY_DSN", default="")

QUEUE_PROBE_INTERVAL_SECONDS = 5
# `GET /health` reports a queue whose tasks wait longer than this.
MAX_DELAY_SECONDS_BY_QUEUE = {"live": 15, "external": 60, "backtests": 300}

BACKTEST_RETENTION_DAY_COUNT = env.int("BACKTEST_RETENTION_DAY_COUNT", default=90)

OPERATIONS_BEAT_SCHEDULE: dict[str, dict[str, object]] = {
    "delete-old-data": {"task": "apps.operations.tasks.delete_old_data", "schedule": crontab(hour=2, minute=30)},
    **{
        f"probe-{queue_name}-queue": {
            "task": "apps.operations.tasks.record_queue_probe",
            "schedule": QUEUE_PROBE_INTERVAL_SECONDS,
            "args": [queue_name, BeatLazyFunc(time.time)],
            "options": {"queue": queue_name, "expires": max_delay_seconds},
        }
        for queue_name, max_delay_seconds in MAX_DELAY_SECONDS_BY_QUEUE.items()
    },
}
