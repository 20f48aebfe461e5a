import uvicorn

from dev.environment import SANDBOX_PORT
from dev.sandbox.app import create_app
from dev.sandbox.market.simulation import SimulatedMarket

if __name__ == "__main__":
    uvicorn.run(create_app(SimulatedMarket()), host="127.0.0.1", port=SANDBOX_PORT, log_level="warning")
