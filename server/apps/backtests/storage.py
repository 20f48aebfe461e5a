"""A row's trades and curves, as one NumPy archive in Django's default storage."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from io import BytesIO
from uuid import UUID

import numpy as np
from django.core.files.storage import default_storage

from engine.backtest.equity import Curve, EquityCurve
from engine.backtest.instrument import InstrumentResult
from engine.backtest.trades import Trades


def get_file_name(row_id: UUID) -> str:
    return f"backtests/{row_id.hex[:2]}/{row_id.hex}.npz"


def save_result(row_id: UUID, result: InstrumentResult) -> None:
    archive = BytesIO()
    np.savez(
        archive,
        trades=result.trades,
        equity_timestamps=result.equity.timestamps,
        equity_values=result.equity.values,
        drawdown_pcts=result.equity.drawdown_pcts,
        daily_timestamps=result.daily_pnl.timestamps,
        daily_pnls=result.daily_pnl.values,
    )
    # An interrupted attempt may have left a file, and the storage would then choose another name.
    delete_result(row_id)
    default_storage.save(get_file_name(row_id), archive)


def delete_result(row_id: UUID) -> None:
    default_storage.delete(get_file_name(row_id))


def load_trades(row_id: UUID) -> Trades:
    with open_archive(row_id) as archive:
        return archive["trades"]


def load_equity(row_id: UUID) -> EquityCurve:
    with open_archive(row_id) as archive:
        return EquityCurve(archive["equity_timestamps"], archive["equity_values"], archive["drawdown_pcts"])


def load_daily_pnl(row_id: UUID) -> Curve:
    with open_archive(row_id) as archive:
        return Curve(archive["daily_timestamps"], archive["daily_pnls"])


@contextmanager
def open_archive(row_id: UUID) -> Iterator[Mapping[str, np.ndarray]]:
    with default_storage.open(get_file_name(row_id)) as file, np.load(file) as archive:
        yield archive
