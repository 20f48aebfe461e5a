from apps.common.errors import ApplicationError


class BacktestNotFailedError(ApplicationError):
    default_code = "backtest_not_failed"
    default_detail = "Only a failed backtest can be retried."


class TooManyBacktestsError(ApplicationError):
    default_code = "too_many_backtests"
    default_detail = "You have too many backtests waiting. Start this one when some of them have finished."
