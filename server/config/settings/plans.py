from config.settings.environment import env

TRIAL_DAY_COUNT = env.int("TRIAL_DAY_COUNT", default=7)
REFERRAL_REWARD_DAY_COUNT = env.int("REFERRAL_REWARD_DAY_COUNT", default=7)
# An account can enter a referral code until it is this old.
REFERRAL_ENTRY_DAY_COUNT = env.int("REFERRAL_ENTRY_DAY_COUNT", default=7)
MAX_ACTIVE_DEPLOYMENTS = env.int("MAX_ACTIVE_DEPLOYMENTS", default=5)

# Daily limits by plan and quota. None means no limit.
DAILY_QUOTAS: dict[str, dict[str, int | None]] = {
    "trial": {
        "backtests": env.int("TRIAL_DAILY_BACKTESTS", default=50),
        "scans": env.int("TRIAL_DAILY_SCANS", default=50),
    },
    "paid": {
        "backtests": env.int("PAID_DAILY_BACKTESTS", default=None),
        "scans": env.int("PAID_DAILY_SCANS", default=None),
    },
}
