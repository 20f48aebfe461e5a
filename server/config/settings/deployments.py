# How long a live entry alert can be executed. A candle that is checked later than this raises no entry.
ENTRY_ALERT_WINDOW_SECONDS = 300

DEPLOYMENTS_BEAT_SCHEDULE: dict[str, dict[str, object]] = {}
