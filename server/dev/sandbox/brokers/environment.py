BROKER_VARIABLES: dict[str, str] = {}
