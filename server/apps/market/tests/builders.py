from datetime import date, time
from decimal import Decimal

import numpy as np
from django.utils import timezone

from apps.market.futures import format_future_name, format_future_symbol
from apps.market.models import BrokerInstrument, CalendarDay, Instrument
from apps.market.quotes import Quote, publish_quotes, record_feed_heartbeat
from engine.candles import Candles
from engine.ist import to_timestamp
from engine.markets import Broker, Exchange, Segment


def create_instrument(symbol="RELIANCE", **fields):
    return Instrument.objects.create(symbol=symbol, **{"name": f"{symbol} Ltd.", **fields})


def create_instruments(count, **fields):
    return Instrument.objects.bulk_create(
        Instrument(symbol=f"STOCK{index:03}", name=f"Stock {index} Ltd.", **fields) for index in range(count)
    )


def create_future(root="CRUDEOILM", expiry=date(2099, 1, 19), **fields):
    defaults = {
        "symbol": format_future_symbol(root, expiry, is_weekly=fields.get("is_weekly", False)),
        "name": format_future_name(root, expiry),
        "segment": Segment.COMMODITY_FUTURE,
        "tick_size": Decimal(1),
        "contract_multiplier": 10,
    }
    return create_instrument(root=root, expiry=expiry, **defaults | fields)


def create_dynamic_contract(root="CRUDEOILM", **fields):
    return create_future(root, expiry=None, is_dynamic=True, **fields)


def create_broker_instrument(instrument, broker=Broker.ZERODHA, **fields):
    token = str(instrument.id) if broker == Broker.ZERODHA else f"NSE_EQ|{instrument.symbol}"
    defaults = {"token": token, "trading_symbol": instrument.symbol}
    return BrokerInstrument.objects.create(instrument=instrument, broker=broker, **defaults | fields)


def create_calendar_day(day, open_time=None, close_time=None, exchange=Exchange.NSE):
    """Create a holiday, or a special session if the times are given."""
    times = {"open_time": open_time, "close_time": close_time}
    return CalendarDay.objects.update_or_create(exchange=exchange, date=day, defaults=times)[0]


def build_candles(timestamps, closes):
    """Build candles that each open at the previous close, with a volume of 100."""
    close = np.array(closes, dtype=np.float64)
    open_ = np.concatenate([close[:1], close[:-1]])
    volume = np.full(len(close), 100.0)
    return Candles(
        np.array(timestamps, np.int64), open_, np.maximum(open_, close), np.minimum(open_, close), close, volume
    )


def build_minute_candles(day, closes, start_time=time(9, 15)):
    return build_candles(to_timestamp(day, start_time) + 60 * np.arange(len(closes)), closes)


def build_daily_candles(last_day, closes):
    """Build one candle for each weekday up to `last_day`."""
    days = np.busday_offset(last_day, np.arange(1 - len(closes), 1), roll="backward").tolist()
    return build_candles([to_timestamp(day) for day in days], closes)


def set_quote(instrument, last_price, previous_close=None):
    """Publish a price as the feed does. It is live if the exchange is open."""
    record_feed_heartbeat([instrument.exchange])
    publish_quotes([Quote(instrument.symbol, last_price, previous_close, timezone.now().timestamp())])
