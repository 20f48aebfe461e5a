"""The records that make up a catalogue entry."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any, TypeVar

from engine.arrays import FloatArray
from engine.indicators.warm_up import get_window_warm_up

MAX_PERIOD = 500

ComputeFunction = Callable[..., FloatArray | tuple[FloatArray, ...]]
ComputeFunctionT = TypeVar("ComputeFunctionT", bound=ComputeFunction)


class Plot(StrEnum):
    """How a chart draws an output. `NONE` marks an output whose scale differs from the indicator's other outputs."""

    LINE = "line"
    HISTOGRAM = "histogram"
    DOTS = "dots"
    NONE = "none"


@dataclass(frozen=True, slots=True)
class Output:
    key: str
    label: str
    plot: Plot = Plot.LINE


VALUE_OUTPUT = Output("value", "Value")
HISTOGRAM_OUTPUTS = (Output("value", "Value", Plot.HISTOGRAM),)
SIGNAL_OUTPUTS = (VALUE_OUTPUT, Output("signal", "Signal"))
BAND_OUTPUTS = (Output("upper", "Upper"), Output("middle", "Middle"), Output("lower", "Lower"))
OHLC_OUTPUTS = (Output("open", "Open"), Output("high", "High"), Output("low", "Low"), Output("close", "Close"))


@dataclass(frozen=True, slots=True)
class Parameter:
    name: str
    label: str
    default: float
    minimum: float
    maximum: float
    is_integer: bool = False


def define_period(default: int, name: str = "period", label: str | None = None, minimum: int = 1) -> Parameter:
    """Declare a parameter that counts candles. `label` defaults to `name` in sentence case."""
    return Parameter(name, label or name.replace("_", " ").capitalize(), default, minimum, MAX_PERIOD, is_integer=True)


def define_multiplier(default: float, name: str = "factor", label: str = "Multiplier") -> Parameter:
    return Parameter(name, label, default, minimum=0.1, maximum=20)


@dataclass(frozen=True, slots=True, kw_only=True)
class Indicator:
    """One catalogue entry. `key`, parameter names and output keys are stored in strategies and must never change."""

    key: str
    name: str
    description: str
    # Called with `Inputs` and the parameters by name. Returns one array for each of `outputs`.
    compute: ComputeFunction
    # Called with the parameters by name. Returns the number of earlier candles that one value depends on.
    warm_up: Callable[..., int] = get_window_warm_up
    # The number of earlier 1D candles that `compute` reads from `Inputs.daily_candles`.
    daily_warm_up: int = 0
    abbreviation: str | None = None
    parameters: Sequence[Parameter] = ()
    outputs: Sequence[Output] = (VALUE_OUTPUT,)
    # The key of the indicator that fills `Inputs.source` by default, or None if this one takes no source.
    default_source: str | None = None
    # Thresholds that traders commonly compare with. The first is the condition editor's default.
    levels: Sequence[float] = ()
    # Whether the values are prices, which a chart draws over the candles instead of in a pane.
    is_overlay: bool = False
    # Whether the value is 1 on a candle that completes a pattern and 0 on any other.
    is_pattern: bool = False
    # Whether the level depends on the first candle of the history.
    is_cumulative: bool = False
    # Whether the result is a weighted mean of the source, and thus comparable with a cumulative source.
    is_average: bool = False
    # Whether a value depends on every earlier candle of its session.
    needs_session: bool = False
    is_intraday_only: bool = False

    @property
    def short_name(self) -> str:
        return self.abbreviation or self.name


@dataclass(frozen=True, slots=True)
class Category:
    name: str
    indicators: list[Indicator] = field(default_factory=list)

    def register(self, **fields: Any) -> Callable[[ComputeFunctionT], ComputeFunctionT]:
        """Return a decorator that adds an `Indicator` with `fields` and the decorated function as `compute`."""

        def add_indicator(compute: ComputeFunctionT) -> ComputeFunctionT:
            self.indicators.append(Indicator(compute=compute, **fields))
            return compute

        return add_indicator
