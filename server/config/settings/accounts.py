AUTH_USER_MODEL = "accounts.User"

ACCOUNTS_BEAT_SCHEDULE: dict[str, dict[str, object]] = {}
