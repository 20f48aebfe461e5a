"""Runs the engine for one claimed row."""

import logging

from django.conf import settings

from apps.backtests.completion import complete_row, fail_backtest
from apps.backtests.models import Backtest, BacktestRow, FailureReason, RowStatus, SkipReason
from apps.backtests.reports import JsonObject, build_instrument_report
from apps.backtests.storage import save_result
from apps.common.errors import OUTAGE_ERRORS
from apps.market.calendars import get_calendar
from apps.market.candles.reading import load_candle_range
from apps.market.futures import ContractPeriod, get_contract_periods
from apps.market.models import Instrument
from apps.strategies.snapshots import parse_snapshot
from engine.backtest.instrument import MarketModel, backtest_instrument
from engine.backtest.signals import ContractHistory, NoCandlesError
from engine.backtest.trades import CostModel
from engine.calendar import TradingCalendar
from engine.ist import to_timestamp
from engine.markets import Broker, Segment
from engine.rules import StrategyRules

logger = logging.getLogger(__name__)

# A row that keeps killing its worker, for example by exhausting memory, must not be retried forever.
MAX_ATTEMPT_COUNT = 3


def process_row(row: BacktestRow) -> None:
    """Complete `row`, or fail its backtest. Only an outage propagates, so that other backtests continue."""
    if row.attempt_count > MAX_ATTEMPT_COUNT:
        logger.error("Backtest row %s did not finish in %d attempts", row.id, MAX_ATTEMPT_COUNT)
        fail_backtest(row.backtest_id, FailureReason.ERROR)
        return
    try:
        complete_row(row, compute_outcome(row.backtest, row))
    except OUTAGE_ERRORS:
        # The row is claimed again when its lease expires.
        raise
    except Exception:
        logger.exception("Backtest %s failed on symbol %s", row.backtest_id, row.symbol)
        fail_backtest(row.backtest_id, FailureReason.ERROR)


def compute_outcome(backtest: Backtest, row: BacktestRow) -> JsonObject:
    """Backtest the row's instrument, store its file, and return the row's new field values."""
    instrument = Instrument.objects.filter(symbol=row.symbol).first()
    if instrument is None:
        return build_skip_outcome(SkipReason.UNKNOWN_INSTRUMENT)

    rules = parse_snapshot(backtest.snapshot).rules
    market = build_market_model(backtest, instrument)
    periods = get_contract_periods(instrument, backtest.start_date, backtest.end_date)
    histories = [load_history(period, rules, market.calendar) for period in periods]
    try:
        result = backtest_instrument(rules, histories, market)
    except NoCandlesError:
        return build_skip_outcome(SkipReason.NO_CANDLES)
    if not result.has_enough_history:
        return build_skip_outcome(SkipReason.INSUFFICIENT_HISTORY)

    save_result(row.id, result)
    summary, breakdown = build_instrument_report(result, rules.capital)
    return {
        "status": RowStatus.DONE,
        "segment": instrument.segment,
        "summary": summary,
        "breakdown": breakdown,
        "contracts": [
            {"symbol": period.contract.symbol, "start_timestamp": to_timestamp(period.start_date)} for period in periods
        ],
    }


def build_skip_outcome(reason: SkipReason) -> JsonObject:
    return {"status": RowStatus.SKIPPED, "skip_reason": reason}


def build_market_model(backtest: Backtest, instrument: Instrument) -> MarketModel:
    return MarketModel(
        calendar=get_calendar(instrument.exchange),
        cutoff_minutes=settings.SQUARE_OFF_CUTOFF_MINUTES[instrument.exchange],
        costs=CostModel(
            segment=Segment(instrument.segment),
            contract_multiplier=instrument.contract_multiplier,
            broker=Broker(backtest.broker),
            slippage_pct=backtest.slippage_pct,
        ),
    )


def load_history(period: ContractPeriod, rules: StrategyRules, calendar: TradingCalendar) -> ContractHistory:
    candles_by_timeframe = load_candle_range(
        period.contract,
        start_date=period.start_date,
        end_date=period.end_date,
        warm_up_counts=rules.warm_up_counts,
        calendar=calendar,
    )
    return ContractHistory(candles_by_timeframe, to_timestamp(period.start_date))
