"""The checks of Save that go beyond the rules format. Each raises a `ValidationError` that names a field."""

from collections.abc import Sequence

from django.conf import settings
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from apps.market.models import Instrument
from engine.calendar import get_regular_session
from engine.conditions import Condition, ConditionGroup
from engine.ist import to_datetime
from engine.markets import Exchange, HoldingMode, Side
from engine.rules import StrategyRules
from engine.sizing import SizingMode
from engine.timing import compute_session_limits, is_entry_allowed


def validate_basic_mode(rules: StrategyRules) -> None:
    """Refuse a setting that would apply although the basic Builder does not show it."""
    advanced_settings = [
        rules.entry.conditions[1:],
        not all(isinstance(item, Condition) for item in rules.entry.conditions),
        rules.exit.conditions,
        rules.sizing is not SizingMode.FIXED_QUANTITY,
        rules.trailing_stop_pct,
        rules.max_trades_per_day,
        rules.entry_start_time,
        rules.entry_end_time,
        rules.square_off_time,
    ]
    if any(advanced_settings):
        raise ValidationError({"mode": "These settings need Advanced mode."})


def validate_runnable(rules: StrategyRules, instruments: Sequence[Instrument]) -> None:
    if not instruments:
        raise ValidationError({"instruments": "Add at least one instrument."})
    validate_nested_groups("entry", rules.entry)
    validate_nested_groups("exit", rules.exit)
    if rules.holding_mode is HoldingMode.OVERNIGHT:
        validate_overnight(rules, instruments)
    for exchange in sorted({instrument.exchange for instrument in instruments}):
        validate_entry_times(rules, exchange)


def validate_nested_groups(field_name: str, group: ConditionGroup) -> None:
    for index, item in enumerate(group.conditions):
        if isinstance(item, ConditionGroup) and not item.conditions:
            raise ValidationError({f"{field_name}.conditions.{index}": "Add a condition to this group, or remove it."})


def validate_overnight(rules: StrategyRules, instruments: Sequence[Instrument]) -> None:
    if rules.square_off_time:
        raise ValidationError({"square_off_time": "Only an intraday strategy has a square-off time."})
    if rules.side is Side.SELL and not all(instrument.is_future for instrument in instruments):
        message = "The exchange does not allow selling a stock short overnight. Trade intraday, or use futures."
        raise ValidationError({"holding_mode": message})


def validate_entry_times(rules: StrategyRules, exchange: Exchange) -> None:
    """Refuse times that leave no candle of a regular session on which an entry could fill."""
    session = get_regular_session(exchange, timezone.localdate())
    timing = rules.create_timing_rules(settings.SQUARE_OFF_CUTOFF_MINUTES[exchange])
    limits = compute_session_limits(timing, *session)
    end_timestamp = min(session.close_timestamp, limits.square_off_timestamp)
    fill_timestamps = range(session.open_timestamp, end_timestamp, timing.candle_seconds)
    if any(is_entry_allowed(timing, limits, fill, fill == session.open_timestamp, 0) for fill in fill_timestamps):
        return

    if timing.is_intraday and len(fill_timestamps) < 2:
        raise ValidationError({"square_off_time": f"This square-off leaves no time to enter a trade on {exchange}."})
    first_fill, last_fill = fill_timestamps[1 if timing.is_intraday else 0], fill_timestamps[-1]
    message = (
        f"No trade can start between these times. On {exchange}, entries fill as a {rules.timeframe} candle opens: "
        f"first at {to_datetime(first_fill):%H:%M}, last at {to_datetime(last_fill):%H:%M}."
    )
    raise ValidationError({"entry_start_time" if rules.entry_start_time else "entry_end_time": message})
