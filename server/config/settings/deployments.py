from config.settings.environment import env

# How long a live entry alert can be executed. A candle that is checked later than this raises no entry.
ENTRY_ALERT_WINDOW_SECONDS = 300
# The number of worker processes that one candle close can occupy.
BOT_PARALLELISM = env.int("BOT_PARALLELISM", default=2)
# How long before the open a user with a live deployment is reminded of an expired broker login.
RELINK_REMINDER_MINUTES = 30

TASK_INTERVAL_SECONDS = {
    "check_prices": 0.5,
    # Makes up for lost tasks. The feed queues this one at every candle close.
    "run_bots": 2,
    "run_housekeeping": 20,
    "schedule_position_syncs": 30,
}
DEPLOYMENTS_BEAT_SCHEDULE: dict[str, dict[str, object]] = {
    name.replace("_", "-"): {
        "task": f"apps.deployments.tasks.{name}",
        "schedule": seconds,
        "options": {"expires": max(seconds, 5)},
    }
    for name, seconds in TASK_INTERVAL_SECONDS.items()
}
