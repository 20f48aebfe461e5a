"""A strategy's trading rules, apart from its name and instruments."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import time
from typing import Any

from engine.conditions import ConditionGroup, Operand, get_warm_up_counts, list_operands, parse_group
from engine.levels import LevelRules
from engine.markets import HoldingMode, Side
from engine.sizing import SizingMode, SizingRules, create_sizing_rules
from engine.timeframes import Timeframe
from engine.timing import TimingRules, create_timing_rules


@dataclass(frozen=True, slots=True, kw_only=True)
class StrategyRules:
    side: Side
    timeframe: Timeframe
    holding_mode: HoldingMode
    entry: ConditionGroup
    exit: ConditionGroup
    stop_loss_pct: float
    target_pct: float
    sizing: SizingMode
    quantity: int
    capital: float
    sizing_value: float | None = None
    trailing_stop_pct: float | None = None
    max_trades_per_day: int | None = None
    entry_start_time: time | None = None
    entry_end_time: time | None = None
    square_off_time: time | None = None

    @property
    def operands(self) -> list[Operand]:
        return list_operands(self.entry, self.exit)

    @property
    def warm_up_counts(self) -> dict[Timeframe, int]:
        return get_warm_up_counts(self.operands, self.timeframe)

    @property
    def level_rules(self) -> LevelRules:
        return LevelRules(self.side.sign, self.stop_loss_pct, self.target_pct, self.trailing_stop_pct or 0.0)

    @property
    def sizing_rules(self) -> SizingRules:
        return create_sizing_rules(
            mode=self.sizing,
            quantity=self.quantity,
            capital=self.capital,
            sizing_value=self.sizing_value,
            stop_loss_pct=self.stop_loss_pct,
        )

    def create_timing_rules(self, cutoff_minutes: int) -> TimingRules:
        return create_timing_rules(
            timeframe=self.timeframe,
            holding_mode=self.holding_mode,
            cutoff_minutes=cutoff_minutes,
            square_off_time=self.square_off_time,
            entry_start_time=self.entry_start_time,
            entry_end_time=self.entry_end_time,
            max_trades_per_day=self.max_trades_per_day,
        )


def parse_strategy_rules(data: Mapping[str, Any]) -> StrategyRules:
    """Convert the JSON format, whose ranges the caller has validated. Times may be "HH:MM" strings or `time`s."""
    return StrategyRules(
        side=Side(data["side"]),
        timeframe=Timeframe(data["timeframe"]),
        holding_mode=HoldingMode(data["holding_mode"]),
        entry=parse_group(data["entry"]),
        exit=parse_group(data["exit"]) if data.get("exit") else ConditionGroup(),
        stop_loss_pct=float(data["stop_loss_pct"]),
        target_pct=float(data["target_pct"]),
        sizing=SizingMode(data["sizing"]),
        quantity=data.get("quantity") or 0,
        capital=float(data["capital"]),
        sizing_value=parse_optional_float(data.get("sizing_value")),
        trailing_stop_pct=parse_optional_float(data.get("trailing_stop_pct")),
        max_trades_per_day=data.get("max_trades_per_day"),
        entry_start_time=parse_optional_time(data.get("entry_start_time")),
        entry_end_time=parse_optional_time(data.get("entry_end_time")),
        square_off_time=parse_optional_time(data.get("square_off_time")),
    )


def parse_optional_float(value: float | None) -> float | None:
    return None if value is None else float(value)


def parse_optional_time(value: str | time | None) -> time | None:
    return time.fromisoformat(value) if isinstance(value, str) else value
