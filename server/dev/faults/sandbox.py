"""The sandbox, with accounts and scripted prices that survive a restart."""

import pickle
import signal

import uvicorn

from dev.environment import SANDBOX_PORT, STATE_DIRECTORY
from dev.sandbox.app import create_app
from dev.sandbox.brokers.app import create_brokers
from dev.sandbox.market.simulation import SimulatedMarket

STATE_PATH = STATE_DIRECTORY / "sandbox.pickle"


def main() -> None:
    if STATE_PATH.exists():
        market, brokers = pickle.loads(STATE_PATH.read_bytes())
    else:
        market = SimulatedMarket()
        brokers = create_brokers(market)
    # uvicorn raises the signal again after its shutdown, which would end the process before it saves.
    signal.signal(signal.SIGTERM, signal.SIG_IGN)
    uvicorn.run(create_app(market, brokers), port=SANDBOX_PORT, log_level="warning", timeout_graceful_shutdown=1)
    STATE_PATH.write_bytes(pickle.dumps((market, brokers)))


if __name__ == "__main__":
    main()
