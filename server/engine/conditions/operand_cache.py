from collections.abc import Mapping
from functools import cache

import numpy as np

from engine.arrays import FloatArray, IntArray
from engine.calendar import TradingCalendar
from engine.candles import Candles
from engine.conditions.model import Operand
from engine.conditions.parsing import build_operand
from engine.indicators import INDICATORS, Inputs
from engine.indicators.series import select_values, shift_values
from engine.resampling import resample_candles
from engine.sessions import index_sessions
from engine.timeframes import Timeframe

NO_CANDLES = Candles.from_rows([])


class OperandCache:
    """Computes operands on one instrument's candles, each distinct indicator once."""

    def __init__(
        self, candles_by_timeframe: Mapping[Timeframe, Candles], timeframe: Timeframe, calendar: TradingCalendar
    ) -> None:
        self._base_candles = candles_by_timeframe[timeframe]
        self._calendar = calendar
        self._candles = {key: candles for key, candles in candles_by_timeframe.items() if len(candles)}
        self._values: dict[tuple[Operand, Timeframe], FloatArray] = {}
        self._outputs: dict[tuple[object, ...], dict[str, FloatArray]] = {}
        self._inputs: dict[tuple[Operand | None, Timeframe, bool], Inputs] = {}
        self._completed_indexes: dict[tuple[Timeframe, Timeframe], IntArray] = {}

    def get_values(self, operand: Operand, timeframe: Timeframe) -> FloatArray:
        """Return the value of `operand` at the close of each `timeframe` candle."""
        values = self._values.get((operand, timeframe))
        if values is None:
            values = self._values[operand, timeframe] = self._compute_values(operand, timeframe)
        return values

    def _compute_values(self, operand: Operand, timeframe: Timeframe) -> FloatArray:
        own_timeframe = operand.timeframe or timeframe
        values = shift_values(self._get_outputs(operand, own_timeframe)[operand.output], operand.offset)
        if operand.scale_factor != 1:
            values = values * operand.scale_factor
        if own_timeframe == timeframe:
            return values
        return select_values(values, self._get_completed_indexes(timeframe, own_timeframe))

    def _get_outputs(self, operand: Operand, timeframe: Timeframe) -> dict[str, FloatArray]:
        key = (operand.key, operand.params, operand.source, timeframe)
        if key not in self._outputs:
            indicator = operand.indicator
            result = indicator.compute(self._get_inputs(operand, timeframe), **dict(operand.params))
            arrays = result if isinstance(result, tuple) else (result,)
            self._outputs[key] = {output.key: array for output, array in zip(indicator.outputs, arrays, strict=True)}
        return self._outputs[key]

    def _get_inputs(self, operand: Operand, timeframe: Timeframe) -> Inputs:
        source = operand.source or get_default_source(operand.key)
        needs_daily_candles = operand.indicator.daily_warm_up > 0
        key = (source, timeframe, needs_daily_candles)
        if key not in self._inputs:
            candles = self._get_candles(timeframe)
            self._inputs[key] = Inputs(
                candles=candles,
                source=self.get_values(source, timeframe) if source else candles.close,
                daily_candles=self._get_candles(Timeframe.DAY_1) if needs_daily_candles else NO_CANDLES,
                timeframe=timeframe,
                calendar=self._calendar,
            )
        return self._inputs[key]

    def _get_candles(self, timeframe: Timeframe) -> Candles:
        if timeframe not in self._candles:
            self._candles[timeframe] = resample_candles(self._base_candles, timeframe, self._calendar)
        return self._candles[timeframe]

    def _get_completed_indexes(self, timeframe: Timeframe, longer_timeframe: Timeframe) -> IntArray:
        """Return the index of the last complete `longer_timeframe` candle, or -1, at each `timeframe` close."""
        key = (timeframe, longer_timeframe)
        if key not in self._completed_indexes:
            starts = self._get_candles(timeframe).timestamp
            ends = starts + timeframe.seconds
            sessions = index_sessions(starts, self._calendar)
            session_closes = sessions.repeat_per_candle(sessions.close_timestamps)
            # A session's last candle also completes the longer candle that contains it, however short that one is.
            is_last_of_session = (starts < session_closes) & (session_closes <= ends)
            latest_starts = np.where(is_last_of_session, starts, ends - longer_timeframe.seconds)
            longer_starts = self._get_candles(longer_timeframe).timestamp
            self._completed_indexes[key] = np.searchsorted(longer_starts, latest_starts, side="right") - 1
        return self._completed_indexes[key]


@cache
def get_default_source(indicator_key: str) -> Operand | None:
    source_key = INDICATORS[indicator_key].default_source
    return build_operand(source_key) if source_key else None
