from datetime import timedelta

from celery.schedules import crontab

from config.settings.environment import env

AUTH_USER_MODEL = "accounts.User"
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator", "OPTIONS": {"min_length": 12}},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

# A device that does not refresh its tokens for this long has to sign in again.
DEVICE_SESSION_LIFETIME = timedelta(days=30)
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(minutes=15), "REFRESH_TOKEN_LIFETIME": DEVICE_SESSION_LIFETIME}

EMAIL_CODE_LIFETIME = timedelta(minutes=10)
EMAIL_CODE_MAX_ATTEMPTS = 5
EMAIL_CODE_ADDRESS_RATE = env.str("EMAIL_CODE_ADDRESS_RATE", default="5/hour")
# Mobile carriers put many phones behind one IP address.
EMAIL_CODE_CLIENT_RATE = env.str("EMAIL_CODE_CLIENT_RATE", default="30/hour")

ACCOUNTS_BEAT_SCHEDULE: dict[str, dict[str, object]] = {
    "delete-expired-credentials": {
        "task": "apps.accounts.tasks.delete_expired_credentials",
        "schedule": crontab(hour=2, minute=0),
    },
}
