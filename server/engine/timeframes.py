from enum import StrEnum


class Timeframe(StrEnum):
    MINUTE_1 = "1m"
    MINUTE_3 = "3m"
    MINUTE_5 = "5m"
    MINUTE_10 = "10m"
    MINUTE_15 = "15m"
    MINUTE_30 = "30m"
    HOUR_1 = "1h"
    DAY_1 = "1D"

    @property
    def seconds(self) -> int:
        """The nominal duration. A session's last candle, and every 1D candle, ends at the session's close."""
        return MINUTES_BY_TIMEFRAME[self] * 60

    @property
    def is_intraday(self) -> bool:
        return self is not Timeframe.DAY_1


MINUTES_BY_TIMEFRAME = {
    Timeframe.MINUTE_1: 1,
    Timeframe.MINUTE_3: 3,
    Timeframe.MINUTE_5: 5,
    Timeframe.MINUTE_10: 10,
    Timeframe.MINUTE_15: 15,
    Timeframe.MINUTE_30: 30,
    Timeframe.HOUR_1: 60,
    Timeframe.DAY_1: 24 * 60,
}
