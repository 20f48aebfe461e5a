from signal import SIGKILL, SIGQUIT, SIGSTOP, SIGTERM, Signals
from typing import NamedTuple


class Fault(NamedTuple):
    """SIGSTOP freezes the process, whose connections then hang. Any other signal ends it."""

    process_name: str
    signal: Signals


FAULTS = {
    # PostgreSQL's immediate shutdown, which needs crash recovery. SIGKILL would leave its backends running.
    "postgres": Fault("postgres", SIGQUIT),
    "redis": Fault("redis", SIGKILL),
    "redis-frozen": Fault("redis", SIGSTOP),
    "api": Fault("api", SIGKILL),
    "live-worker": Fault("live", SIGKILL),
    "backtest-worker": Fault("backtests", SIGKILL),
    "beat": Fault("beat", SIGKILL),
    "feed": Fault("feed", SIGKILL),
    # Lets the sandbox save its accounts, because a real broker keeps them through an outage.
    "sandbox": Fault("sandbox", SIGTERM),
    "sandbox-frozen": Fault("sandbox", SIGSTOP),
}
