from collections.abc import Collection
from datetime import date, timedelta

import numpy as np
from django.utils import timezone

from apps.market.calendars import get_calendar
from apps.market.candles.reading import load_candle_range
from apps.market.candles.series import merge_candles
from apps.market.candles.writing import store_candles
from apps.market.errors import CandleDataError
from apps.market.models import Instrument
from engine.candles import Candles
from engine.ist import to_date, to_datetime
from engine.resampling import resample_candles
from engine.timeframes import Timeframe

MAX_GAP_RATIO = 0.4
GAP_WINDOW = timedelta(weeks=1)


def import_candles(
    instrument: Instrument, timeframe: Timeframe, candles: Candles, *, confirmed_move_dates: Collection[date] = ()
) -> None:
    """Store the ascending `candles` of a vendor's file, or raise `CandleDataError` and store none."""
    if candles.timestamp[-1] > timezone.now().timestamp():
        raise CandleDataError(f"the candle of {to_datetime(candles.timestamp[-1]).isoformat()} is in the future")
    refuse_unconfirmed_gaps(instrument, candles, confirmed_move_dates)
    store_candles(instrument, timeframe, candles)


def refuse_unconfirmed_gaps(instrument: Instrument, candles: Candles, confirmed_move_dates: Collection[date]) -> None:
    """Refuse a probable unadjusted split, inside `candles` or between them and the stored sessions next to them."""
    imported_days = resample_candles(candles, Timeframe.DAY_1, get_calendar(instrument.exchange))
    stored_days = load_candle_range(
        instrument,
        start_date=to_date(candles.timestamp[0]) - GAP_WINDOW,
        end_date=to_date(candles.timestamp[-1]) + GAP_WINDOW,
        warm_up_counts={Timeframe.DAY_1: 0},
    )[Timeframe.DAY_1]
    days = merge_candles(stored_days, imported_days)

    is_imported = np.isin(days.timestamp, imported_days.timestamp)
    is_gap = (
        (is_imported[:-1] | is_imported[1:])
        & (np.diff(days.timestamp) < GAP_WINDOW.total_seconds())
        & (np.abs(days.open[1:] - days.close[:-1]) > MAX_GAP_RATIO * days.close[:-1])
    )
    for index in np.flatnonzero(is_gap):
        day = to_date(days.timestamp[index + 1])
        if day not in confirmed_move_dates:
            raise CandleDataError(
                f"{day} opens at {days.open[index + 1]} after a close of {days.close[index]}, which looks like an "
                f"unadjusted split; adjust the earlier prices, or pass --confirm-move {day} if the move is real"
            )
