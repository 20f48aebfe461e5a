"""The simulated market in Upstox's JSON formats."""

from datetime import time

from dev.sandbox.market.instruments import SimulatedInstrument
from dev.sandbox.market.simulation import SimulatedMarket
from engine.calendar import Session
from engine.candles import Candles
from engine.ist import to_datetime, to_timestamp
from engine.markets import Exchange
from integrations.http import JsonObject


def render_master_row(instrument: SimulatedInstrument) -> JsonObject:
    is_commodity = instrument.exchange is Exchange.MCX
    row = {
        "segment": instrument.upstox_segment,
        "name": instrument.name,
        "exchange": "MCX" if is_commodity else "NSE",
        "instrument_key": instrument.upstox_key,
        "exchange_token": str(instrument.exchange_token),
        "lot_size": instrument.multiplier if is_commodity else 1,
        "freeze_quantity": float(instrument.freeze_quantity),
        "tick_size": float(instrument.tick_size * 100),
        "qty_multiplier": float(instrument.multiplier),
    }
    if instrument.expiry is None:
        return row | {"instrument_type": "EQ", "trading_symbol": instrument.symbol, "isin": instrument.isin}
    if not is_commodity:
        row["weekly"] = False
    return row | {
        "instrument_type": "FUT",
        "trading_symbol": f"{instrument.root} FUT {instrument.expiry:%d %b %y}".upper(),
        "asset_symbol": instrument.root,
        "expiry": to_timestamp(instrument.expiry, time(23, 59, 59)) * 1000,
    }


def render_timing(exchange: Exchange, session: Session) -> JsonObject:
    return {
        "exchange": exchange,
        "start_time": session.open_timestamp * 1000,
        "end_time": session.close_timestamp * 1000,
    }


def render_holidays(market: SimulatedMarket) -> list[JsonObject]:
    return [
        {
            "date": day.isoformat(),
            "description": "Simulated all-day session",
            "holiday_type": "SPECIAL_TIMING",
            "closed_exchanges": [],
            "open_exchanges": [render_timing(exchange, session) for exchange in Exchange],
        }
        for day, session in market.get_all_day_sessions().items()
    ]


def render_candles(candles: Candles) -> JsonObject:
    """Return the rows newest first, each with an open interest of 0."""
    rows = [
        [to_datetime(timestamp).isoformat(), *prices, int(volume), 0]
        for timestamp, *prices, volume in reversed(candles.to_rows())
    ]
    return {"candles": rows}
