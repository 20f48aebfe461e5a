from apps.common.errors import ApplicationError


class NoCurrentContractError(ApplicationError):
    default_code = "no_current_contract"
    default_detail = "This future has no contract that is open for new positions."


class CandleDataError(ValueError):
    """Candles or a data file were refused, and nothing of them was stored. The message is for an operator."""
