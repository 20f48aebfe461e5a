import hashlib
import os
from datetime import timedelta

from config.settings.environment import SERVER_DIRECTORY, env


def hash_compiled_sources() -> str:
    sources = (path.read_bytes() for path in sorted((SERVER_DIRECTORY / "engine").rglob("*.py")))
    return hashlib.sha256(b"".join(source for source in sources if b"from numba" in source)).hexdigest()[:16]


# numba invalidates a cached function only when its own file changes, not when a function that it inlines does.
os.environ.setdefault("NUMBA_CACHE_DIR", str(SERVER_DIRECTORY / "var" / "numba" / hash_compiled_sources()))

# How long before each exchange's close an intraday position is squared off, ahead of the brokers' own square-off.
SQUARE_OFF_CUTOFF_MINUTES = {
    "NSE": env.int("NSE_SQUARE_OFF_CUTOFF_MINUTES", default=25),
    "CDS": env.int("CDS_SQUARE_OFF_CUTOFF_MINUTES", default=35),
    "MCX": env.int("MCX_SQUARE_OFF_CUTOFF_MINUTES", default=70),
}

# The number of idle worker processes that one backtest can start.
BACKTEST_PARALLELISM = env.int("BACKTEST_PARALLELISM", default=4)
BACKTEST_TIMEOUT = timedelta(minutes=15)
MAX_UNFINISHED_BACKTESTS_PER_USER = 100

BACKTESTS_BEAT_SCHEDULE: dict[str, dict[str, object]] = {
    "recover-backtests": {"task": "apps.backtests.tasks.recover_backtests", "schedule": 15, "options": {"expires": 15}},
}
