"""What the Builder's unsaved settings amount to today."""

import datetime
from collections.abc import Mapping, Sequence
from typing import Any, NamedTuple

from django.conf import settings
from django.utils import timezone

from apps.market.models import Instrument
from apps.market.quotes import Quote, get_quotes
from engine.calendar import get_regular_session
from engine.ist import to_datetime
from engine.markets import Exchange, HoldingMode
from engine.sizing import SizingMode, SizingRules, compute_quantity, create_sizing_rules
from engine.timeframes import Timeframe
from engine.timing import compute_session_limits, create_timing_rules

MAX_NAMED_SYMBOL_COUNT = 3


class QuantityPreview(NamedTuple):
    instrument: Instrument
    last_price: float | None = None
    quantity: int | None = None
    position_value: float | None = None


class SquareOffPreview(NamedTuple):
    exchange: Exchange
    time: datetime.time


class StrategyPreview(NamedTuple):
    quantities: list[QuantityPreview]
    zero_quantity_warning: str | None
    square_offs: list[SquareOffPreview]


def preview_strategy(fields: Mapping[str, Any]) -> StrategyPreview:
    """`fields` is the validated data of `PreviewStrategySerializer`."""
    sizing_rules = create_sizing_rules(
        mode=SizingMode(fields["sizing"]),
        quantity=fields["quantity"],
        capital=fields["capital"],
        sizing_value=fields["sizing_value"],
        stop_loss_pct=fields["stop_loss_pct"],
    )
    quotes = get_quotes(fields["instruments"])
    quantities = [
        preview_quantity(sizing_rules, instrument, quotes.get(instrument.symbol))
        for instrument in fields["instruments"]
    ]
    return StrategyPreview(quantities, describe_zero_quantities(quantities), preview_square_offs(fields))


def preview_quantity(sizing_rules: SizingRules, instrument: Instrument, quote: Quote | None) -> QuantityPreview:
    if quote is None:
        return QuantityPreview(instrument)
    price = quote.last_price
    quantity = compute_quantity(sizing_rules, price, instrument.contract_multiplier)
    return QuantityPreview(instrument, price, quantity, quantity * price * instrument.contract_multiplier)


def describe_zero_quantities(quantities: Sequence[QuantityPreview]) -> str | None:
    symbols = [preview.instrument.symbol for preview in quantities if preview.quantity == 0]
    if not symbols:
        return None
    names = ", ".join(symbols[:MAX_NAMED_SYMBOL_COUNT])
    if len(symbols) > MAX_NAMED_SYMBOL_COUNT:
        names += f" and {len(symbols) - MAX_NAMED_SYMBOL_COUNT} more"
    return f"The quantity is 0 for {names}, so those trades would be skipped. Raise the capital or the percentage."


def preview_square_offs(fields: Mapping[str, Any]) -> list[SquareOffPreview]:
    """Return the end of the square-off candle in a regular session of each exchange; NSE if there is no instrument."""
    if fields["holding_mode"] == HoldingMode.OVERNIGHT:
        return []
    previews = []
    for exchange in sorted({instrument.exchange for instrument in fields["instruments"]} or {Exchange.NSE}):
        timing_rules = create_timing_rules(
            timeframe=Timeframe(fields["timeframe"]),
            holding_mode=HoldingMode.INTRADAY,
            cutoff_minutes=settings.SQUARE_OFF_CUTOFF_MINUTES[exchange],
            square_off_time=fields["square_off_time"],
        )
        limits = compute_session_limits(timing_rules, *get_regular_session(exchange, timezone.localdate()))
        previews.append(SquareOffPreview(exchange, to_datetime(limits.square_off_timestamp).time()))
    return previews
