MARKET_DATA_VARIABLES: dict[str, str] = {}
