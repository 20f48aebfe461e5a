from datetime import UTC, date, datetime, time, timedelta

import numpy as np
import pytest

from apps.market.calendars import get_calendar
from apps.market.candles.reading import (
    get_last_timestamps,
    get_stored_date_range,
    load_candle_range,
    load_latest_candles,
)
from apps.market.candles.tasks import pack_closed_days
from apps.market.candles.writing import DERIVED_TIMEFRAMES, append_minute_candles, apply_split, store_candles
from apps.market.errors import CandleDataError
from apps.market.events import split_applied
from apps.market.models import RecentCandle
from apps.market.tests.builders import (
    build_daily_candles,
    build_minute_candles,
    create_calendar_day,
    create_dynamic_contract,
    create_future,
    create_instrument,
    create_instruments,
)
from engine.candles import Candle, Candles, concatenate_candles
from engine.ist import IST, to_datetime, to_timestamp
from engine.markets import Exchange, Segment
from engine.resampling import resample_candles
from engine.timeframes import Timeframe

MINUTE, DAY = Timeframe.MINUTE_1, Timeframe.DAY_1
TODAY = date(2024, 6, 13)
YESTERDAY = date(2024, 6, 12)


@pytest.fixture(autouse=True)
def freeze_after_close(time_machine):
    time_machine.move_to(datetime.combine(TODAY, time(16), IST), tick=False)


@pytest.fixture
def instrument(db):
    return create_instrument()


def load_candles(instrument, timeframe, count=10_000, as_of=None):
    return load_latest_candles([instrument], {timeframe: count}, as_of=as_of)[instrument.symbol][timeframe]


def store_sessions(instrument, day_count):
    """Store a random walk over the `day_count` days that end today."""
    closes = (100_000 + np.random.default_rng(1).integers(-20, 21, day_count * 375).cumsum()) / 100
    days = [TODAY - timedelta(days=offset) for offset in reversed(range(day_count))]
    candles = concatenate_candles(list(map(build_minute_candles, days, closes.reshape(day_count, 375))))
    store_candles(instrument, MINUTE, candles)
    return candles


def test_candles_round_trip_exactly(instrument):
    expected = store_sessions(instrument, 3)

    assert load_candles(instrument, MINUTE).to_rows() == expected.to_rows()


def test_currency_prices_keep_four_decimals(db):
    contract = create_future("USDINR", segment=Segment.CURRENCY_FUTURE)

    store_candles(contract, MINUTE, build_minute_candles(YESTERDAY, [83.4525]))

    assert load_candles(contract, MINUTE).close.tolist() == [83.4525]


def test_volume_can_exceed_32_bits(instrument):
    store_candles(instrument, DAY, Candles.from_rows([(to_timestamp(YESTERDAY), 1, 1, 1, 1, 9_254_630_214)]))

    assert load_candles(instrument, DAY).volume.tolist() == [9_254_630_214]


@pytest.mark.parametrize("price", [30_000_000, 0.001, np.nan])
def test_a_price_that_cannot_be_stored_refuses_all_candles(instrument, price):
    candles = concatenate_candles([build_minute_candles(YESTERDAY, [10]), build_minute_candles(TODAY, [price])])

    with pytest.raises(CandleDataError, match="outside the range"):
        store_candles(instrument, MINUTE, candles)

    assert len(load_candles(instrument, MINUTE)) == 0


@pytest.mark.parametrize("day", [YESTERDAY, TODAY])
def test_a_merge_overwrites_only_its_own_timestamps(instrument, day):
    store_candles(instrument, MINUTE, build_minute_candles(day, [10, 11, 12]))

    store_candles(instrument, MINUTE, build_minute_candles(day, [20], time(9, 16)))

    assert load_candles(instrument, MINUTE).close.tolist() == [10, 20, 12]
    assert load_candles(instrument, Timeframe.HOUR_1).high.tolist() == [20]


@pytest.mark.parametrize("timeframe", DERIVED_TIMEFRAMES)
def test_derived_candles_equal_resampled_minutes(instrument, timeframe):
    expected = resample_candles(store_sessions(instrument, 10), timeframe, get_calendar(Exchange.NSE))

    assert load_candles(instrument, timeframe).to_rows() == expected.to_rows()


def test_at_0600_utc_today_has_27_closed_5m_candles(instrument, time_machine):
    time_machine.move_to(datetime.combine(TODAY, time(6), UTC), tick=False)
    store_candles(instrument, MINUTE, build_minute_candles(TODAY, [100] * 135))

    candles = load_candles(instrument, Timeframe.MINUTE_5)

    assert len(candles) == 27
    assert to_datetime(candles.timestamp[-1]).time() == time(11, 25)


@pytest.mark.parametrize("day", [YESTERDAY, TODAY])
@pytest.mark.parametrize(("as_of_time", "expected_count"), [(time(10, 14), 0), (time(15, 29), 6), (time(15, 30), 7)])
def test_only_closed_candles_are_loaded(instrument, day, as_of_time, expected_count):
    store_candles(instrument, MINUTE, build_minute_candles(day, [100] * 375))

    assert len(load_candles(instrument, Timeframe.HOUR_1, as_of=to_timestamp(day, as_of_time))) == expected_count


@pytest.mark.parametrize("count", [1, 375, 376, 1600])
def test_the_latest_candles_span_blocks(instrument, count):
    expected = store_sessions(instrument, 8)[-count:]

    assert load_candles(instrument, MINUTE, count).to_rows() == expected.to_rows()


def test_the_latest_candles_reach_across_a_gap_in_history(instrument):
    store_candles(instrument, MINUTE, build_minute_candles(date(2020, 1, 1), [1, 2, 3]))
    store_candles(instrument, MINUTE, build_minute_candles(YESTERDAY, [4]))

    assert load_candles(instrument, MINUTE, 3).close.tolist() == [2, 3, 4]


def test_a_batch_keeps_each_instruments_own_history(db):
    first, second, empty = instruments = create_instruments(3)
    store_candles(first, DAY, build_daily_candles(date(2019, 1, 4), [1, 2, 3]))
    store_candles(second, DAY, build_daily_candles(YESTERDAY, [4, 5, 6]))

    candles = load_latest_candles(instruments, {DAY: 2})

    closes = {symbol: by_timeframe[DAY].close.tolist() for symbol, by_timeframe in candles.items()}
    assert closes == {first.symbol: [2, 3], second.symbol: [5, 6], empty.symbol: []}


def test_a_range_starts_with_its_warm_up(instrument):
    candles = store_sessions(instrument, 6)

    loaded = load_candle_range(
        instrument, start_date=YESTERDAY, end_date=YESTERDAY, warm_up_counts={MINUTE: 400, DAY: 2}
    )

    assert loaded[MINUTE].to_rows() == candles[4 * 375 - 400 : 5 * 375].to_rows()
    assert len(loaded[DAY]) == 3


def test_a_dynamic_contract_has_the_candles_of_its_current_contract(db):
    store_candles(create_future(), DAY, build_daily_candles(YESTERDAY, [6000]))

    assert load_candles(create_dynamic_contract(), DAY).close.tolist() == [6000]


def test_a_dynamic_contract_without_contracts_has_no_candles(db):
    assert len(load_candles(create_dynamic_contract(), DAY)) == 0


def test_appending_a_minute_twice_stores_it_once(instrument):
    candle = Candle(to_timestamp(TODAY, time(9, 15)), 10, 12, 9, 11, 0)

    append_minute_candles([(instrument, candle)])
    append_minute_candles([(instrument, candle._replace(close=12))])

    assert load_candles(instrument, MINUTE).to_rows() == [candle._replace(close=12)]


def test_a_late_minute_joins_its_packed_day(instrument):
    store_candles(instrument, MINUTE, build_minute_candles(YESTERDAY, [10]))

    append_minute_candles([(instrument, Candle(to_timestamp(YESTERDAY, time(9, 16)), 11, 11, 11, 11, 5))])

    assert load_candles(instrument, Timeframe.MINUTE_5).to_rows()[0][1:] == (10, 11, 10, 11, 105)


def test_packing_changes_no_candle(instrument, time_machine):
    store_sessions(instrument, 2)
    expected = load_candles(instrument, Timeframe.MINUTE_10).to_rows()
    time_machine.shift(timedelta(days=1))

    pack_closed_days()

    assert not RecentCandle.objects.exists()
    assert load_candles(instrument, Timeframe.MINUTE_10).to_rows() == expected


def test_todays_daily_candle_waits_for_the_official_one(instrument):
    store_candles(instrument, MINUTE, build_minute_candles(TODAY, [100] * 375))
    assert len(load_candles(instrument, DAY)) == 0

    store_candles(instrument, DAY, build_daily_candles(TODAY, [101]))

    assert load_candles(instrument, DAY).close.tolist() == [101]


def test_minutes_never_overwrite_an_official_daily_candle(instrument):
    store_candles(instrument, DAY, build_daily_candles(YESTERDAY, [101]))

    store_candles(instrument, MINUTE, build_minute_candles(YESTERDAY, [100]))

    assert load_candles(instrument, DAY).close.tolist() == [101]


def test_a_derived_daily_candle_follows_its_minutes(instrument):
    store_candles(instrument, MINUTE, build_minute_candles(YESTERDAY, [100]))

    store_candles(instrument, MINUTE, build_minute_candles(YESTERDAY, [105], time(15, 29)))

    assert load_candles(instrument, DAY).close.tolist() == [105]


@pytest.mark.parametrize("timeframe", list(Timeframe))
def test_a_split_rescales_the_earlier_candles(instrument, timeframe):
    store_candles(instrument, MINUTE, build_minute_candles(date(2024, 6, 11), [1000]))
    store_candles(instrument, MINUTE, build_minute_candles(YESTERDAY, [201]))

    apply_split(instrument, price_ratio=0.2, before_timestamp=to_timestamp(YESTERDAY))

    candles = load_candles(instrument, timeframe)
    assert (candles.close.tolist(), candles.volume.tolist()) == ([200, 201], [500, 100])


def test_a_split_is_undone_if_a_receiver_fails(instrument, request):
    def raise_error(**_):
        raise RuntimeError

    store_candles(instrument, DAY, build_daily_candles(YESTERDAY, [1000]))
    split_applied.connect(raise_error)
    request.addfinalizer(lambda: split_applied.disconnect(raise_error))

    with pytest.raises(RuntimeError):
        apply_split(instrument, price_ratio=0.5, before_timestamp=to_timestamp(TODAY))

    assert load_candles(instrument, DAY).close.tolist() == [1000]


def test_a_calendar_change_anchors_the_days_candles_again(instrument, django_capture_on_commit_callbacks):
    def get_start_times():
        return [to_datetime(timestamp).time() for timestamp in load_candles(instrument, Timeframe.HOUR_1).timestamp]

    store_candles(instrument, MINUTE, build_minute_candles(YESTERDAY, [100] * 60, time(18)))

    with django_capture_on_commit_callbacks(execute=True):
        calendar_day = create_calendar_day(YESTERDAY, time(18), time(19))
    assert get_start_times() == [time(18)]

    with django_capture_on_commit_callbacks(execute=True):
        calendar_day.delete()
    assert get_start_times() == [time(17, 15), time(18, 15)]


def test_the_last_timestamp_includes_todays_rows(instrument):
    candles = store_sessions(instrument, 2)

    assert get_last_timestamps([instrument], MINUTE) == {"RELIANCE": candles.timestamp[-1]}


def test_the_stored_date_range_of_a_dynamic_contract_spans_its_contracts(db):
    store_candles(create_future(expiry=date(2024, 5, 20)), MINUTE, build_minute_candles(date(2024, 5, 2), [10]))
    store_candles(create_future(), MINUTE, build_minute_candles(YESTERDAY, [10]))

    assert get_stored_date_range([create_dynamic_contract()], Timeframe.HOUR_1) == (date(2024, 5, 2), YESTERDAY)
