from dev.environment import IS_MARKET_SIMULATED, SANDBOX_URL

MARKET_DATA_TOKEN = "sandbox-market-data-token"
INSTRUMENTS_PATH = "/market-quote/instruments/exchange/complete.json.gz"


def get_market_data_variables(sandbox_url: str) -> dict[str, str]:
    return {
        "UPSTOX_INSTRUMENTS_URL": f"{sandbox_url}/market/upstox{INSTRUMENTS_PATH}",
        "UPSTOX_MARKET_DATA_TOKEN": MARKET_DATA_TOKEN,
        "UPSTOX_MARKET_DATA_URL": f"{sandbox_url}/market/upstox",
    }


MARKET_DATA_VARIABLES = {
    "MARKET_DATA_SOURCE": "dev.seed.isolation.create_isolated_source",
    **(get_market_data_variables(SANDBOX_URL) if IS_MARKET_SIMULATED else {}),
}
