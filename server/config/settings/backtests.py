from config.settings.environment import env

# How long before each exchange's close an intraday position is squared off, ahead of the brokers' own square-off.
SQUARE_OFF_CUTOFF_MINUTES = {
    "NSE": env.int("NSE_SQUARE_OFF_CUTOFF_MINUTES", default=25),
    "CDS": env.int("CDS_SQUARE_OFF_CUTOFF_MINUTES", default=35),
    "MCX": env.int("MCX_SQUARE_OFF_CUTOFF_MINUTES", default=70),
}

BACKTESTS_BEAT_SCHEDULE: dict[str, dict[str, object]] = {}
