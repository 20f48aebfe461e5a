import struct
from datetime import date, time
from decimal import Decimal

import pytest

from engine.calendar import Session
from engine.ist import to_timestamp
from engine.markets import Exchange
from integrations.market_data import Tick
from integrations.upstox.market_parsing import parse_candles, parse_holidays, parse_listings
from integrations.upstox.market_stream import parse_ticks

DAY = date(2027, 3, 10)


def build_future_row(**fields):
    return {
        "segment": "MCX_FO",
        "instrument_type": "FUT",
        "instrument_key": "MCX_FO|4001",
        "exchange_token": "4001",
        "trading_symbol": "GOLDM FUT 10 MAR 27",
        "name": "GOLD",
        "asset_symbol": "GOLDM",
        "expiry": to_timestamp(DAY, time(23, 59, 59)) * 1000,
        "lot_size": 100,
        "qty_multiplier": 10.0,
        "tick_size": 100.0,
    } | fields


def build_holiday_row(**fields):
    row = {"date": str(DAY), "description": "Holiday", "holiday_type": "TRADING_HOLIDAY", "open_exchanges": []}
    return row | {"closed_exchanges": ["NSE", "BSE"]} | fields


def encode_nested_field(field_number, payload):
    return bytes([field_number << 3 | 2, len(payload)]) + payload


def encode_double_field(field_number, value):
    return bytes([field_number << 3 | 1]) + struct.pack("<d", value)


def encode_full_frame(price):
    """Encode a frame by Upstox's field numbers, independently of the schema under test."""
    last_trade = encode_double_field(1, price) + bytes([2 << 3, 125]) + encode_double_field(4, 99.0)
    market = encode_nested_field(1, last_trade) + encode_double_field(5, 100.2) + bytes([6 << 3, 70])
    update = encode_nested_field(2, encode_nested_field(1, market))
    return encode_nested_field(2, encode_nested_field(1, b"NSE_EQ|A") + encode_nested_field(2, update))


def test_future_is_identified_by_asset_symbol_and_ist_expiry():
    [listing] = parse_listings([build_future_row()])

    assert (listing.root, listing.expiry) == ("GOLDM", DAY)


def test_multiplier_is_not_the_lot_size():
    assert parse_listings([build_future_row()])[0].contract_multiplier == 10


def test_tick_size_is_converted_from_paise():
    [listing] = parse_listings([build_future_row(segment="NCD_FO", asset_symbol="USDINR", tick_size=0.25)])

    assert listing.tick_size == Decimal("0.0025")


@pytest.mark.parametrize(
    "fields",
    [
        {"instrument_type": "CE"},
        {"segment": "NSE_COM"},
        {"segment": "NCD_FO", "asset_symbol": "EURUSD"},
        {"segment": "NSE_EQ", "instrument_type": "GS"},
        {"qty_multiplier": None},
    ],
)
def test_unsupported_instrument_is_left_out(fields):
    assert parse_listings([build_future_row(**fields)]) == []


def test_holiday_closes_one_exchange_and_shortens_another():
    evening = Session(to_timestamp(DAY, time(17)), to_timestamp(DAY, time(23, 55)))
    timing = {"exchange": "MCX", "start_time": evening[0] * 1000, "end_time": evening[1] * 1000}

    days = parse_holidays([build_holiday_row(open_exchanges=[timing])])

    assert {day.exchange: day.session for day in days} == {Exchange.NSE: None, Exchange.MCX: evening}


def test_candles_are_sorted_oldest_first():
    rows = [["2027-03-10T09:16:00+05:30", 2, 3, 1, 2.5, 20, 0], ["2027-03-10T09:15:00+05:30", 1, 2, 1, 2, 10, 0]]
    open_timestamp = to_timestamp(DAY, time(9, 15))

    assert parse_candles({"candles": rows}).to_rows() == [
        (open_timestamp, 1, 2, 1, 2, 10),
        (open_timestamp + 60, 2, 3, 1, 2.5, 20),
    ]


def test_full_frame_gives_the_price_and_the_cumulative_volume():
    assert parse_ticks(encode_full_frame(101.5)) == [Tick("NSE_EQ|A", 101.5, 0.125, 70, 99.0)]


def test_contract_that_never_traded_gives_no_tick():
    assert parse_ticks(encode_full_frame(0)) == []
