from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from engine.arrays import BoolArray, FloatArray, IntArray


class Candle(NamedTuple):
    timestamp: int
    open: float
    high: float
    low: float
    close: float
    volume: float


@dataclass(frozen=True, slots=True, eq=False)
class Candles:
    """Candles of one instrument and time frame as columns, oldest first.

    `timestamp` is the candle's start in Unix seconds; a 1D candle starts at midnight IST.
    """

    timestamp: IntArray
    open: FloatArray
    high: FloatArray
    low: FloatArray
    close: FloatArray
    volume: FloatArray

    @classmethod
    def from_rows(cls, rows: Iterable[Sequence[float]]) -> "Candles":
        """Build columns from rows in the field order of `Candle`."""
        timestamp, *values = np.array(list(rows), dtype=np.float64).reshape(-1, len(Candle._fields)).T.copy()
        return cls(timestamp.astype(np.int64), *values)

    @property
    def columns(self) -> tuple[np.ndarray, ...]:
        return (self.timestamp, self.open, self.high, self.low, self.close, self.volume)

    def __len__(self) -> int:
        return len(self.timestamp)

    def __getitem__(self, selection: slice | IntArray | BoolArray) -> "Candles":
        return Candles(*(column[selection] for column in self.columns))

    def to_rows(self) -> list[Candle]:
        return [Candle(*row) for row in zip(*(column.tolist() for column in self.columns), strict=True)]


def concatenate_candles(parts: Sequence[Candles]) -> Candles:
    if not parts:
        return Candles.from_rows([])
    return Candles(*(np.concatenate(columns) for columns in zip(*(part.columns for part in parts), strict=True)))
