from datetime import timedelta

from celery.schedules import crontab

# The dotted path of the `PushService` implementation.
PUSH_SERVICE = "apps.notifications.push.WebSocketPushService"

# A notification that no device acknowledges within this time is sent by email.
EMAIL_FALLBACK_DELAY = timedelta(seconds=15)
EMAIL_FALLBACK_RETRY_DELAY = timedelta(minutes=1)
# The number of users that one run of the task handles.
EMAIL_FALLBACK_BATCH_SIZE = 200

# An older notification stays in the inbox, but is no longer pushed or emailed.
NOTIFICATION_DELIVERY_TIMEOUT = timedelta(days=1)
MAX_MISSED_NOTIFICATION_COUNT = 20
NOTIFICATION_RETENTION = timedelta(days=90)

NOTIFICATIONS_BEAT_SCHEDULE: dict[str, dict[str, object]] = {
    "send-fallback-emails": {
        "task": "apps.notifications.tasks.send_fallback_emails",
        "schedule": 2,
        "options": {"expires": 10},
    },
    "delete-old-notifications": {
        "task": "apps.notifications.tasks.delete_old_notifications",
        "schedule": crontab(hour=2, minute=30),
    },
}
