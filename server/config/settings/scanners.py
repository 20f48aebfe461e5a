from celery.schedules import crontab

from config.settings.environment import env

# Older runs are deleted, except each scanner's latest.
SCAN_RUN_RETENTION_DAY_COUNT = env.int("SCAN_RUN_RETENTION_DAY_COUNT", default=30)
MAX_LIVE_SCANNERS_PER_USER = env.int("MAX_LIVE_SCANNERS_PER_USER", default=20)

SCANNERS_BEAT_SCHEDULE: dict[str, dict[str, object]] = {
    "queue-due-scanners": {"task": "apps.scanners.tasks.queue_due_scanners", "schedule": 5, "options": {"expires": 5}},
    "delete-old-scan-runs": {"task": "apps.scanners.tasks.delete_old_runs", "schedule": crontab(hour=2, minute=40)},
}
