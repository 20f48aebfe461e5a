from collections import defaultdict
from itertools import chain

import pytest
from django.forms import model_to_dict

from apps.accounts.models import Plan
from apps.accounts.tests.builders import create_user
from apps.deployments.models import Deployment
from apps.deployments.tests.builders import MONDAY, create_deployment
from apps.deployments.tests.replay import Replay, generate_minute_candles
from apps.market.calendars import get_calendar
from apps.market.tests.builders import create_instruments
from apps.strategies.library.installation import read_categories
from apps.strategies.models import DEFINITION_FIELD_NAMES, StrategyTemplate
from engine.backtest.instrument import backtest_instrument
from engine.backtest.signals import ContractHistory
from engine.backtest.tests.builders import build_market
from engine.ist import to_datetime, to_timestamp
from engine.levels import ExitReason
from engine.markets import Exchange, Side
from engine.resampling import resample_candles
from engine.rules import parse_strategy_rules
from engine.sessions import get_candle_period
from engine.timeframes import Timeframe

MIN_INSTRUMENT_COUNT = 6
MAX_SEED_COUNT = 500
DAILY_HISTORY_SESSION_COUNT = 300
MINUTE_HISTORY_SESSION_COUNT = 20
REPLAYED_SESSION_COUNTS = {"1m": 1, "3m": 1, "5m": 1, "10m": 1, "15m": 2, "30m": 3, "1h": 6, "1D": 30}


def group_template_ids():
    """Templates of one time frame and side share a replay, because the order of the ticks depends on both."""
    groups = defaultdict(list)
    for category in read_categories():
        for template in category["templates"]:
            groups[Timeframe(template["timeframe"]), Side(template.get("side", "buy"))].append(template["id"])
    return [pytest.param(*key, template_ids, id="-".join(key)) for key, template_ids in groups.items()]


def list_backtest_trades(template, history, calendar):
    market = build_market(calendar.overrides)
    trades = backtest_instrument(parse_strategy_rules(model_to_dict(template)), [history], market).trades
    names = ["entry_timestamp", "exit_timestamp", "entry_price", "exit_price", "quantity", "gross_pnl", "charges"]
    return [
        {name: trade[name].item() for name in names} | {"exit_reason": ExitReason(trade["exit_reason"]).key}
        for trade in trades
        if trade["exit_reason"] != ExitReason.RANGE_END
    ]


def list_paper_trades(deployment, instrument, calendar):
    timeframe = Timeframe(deployment.snapshot["timeframe"])
    positions = deployment.positions.filter(instrument=instrument).exclude(closed_at=None).order_by("created_at")
    return [
        {
            "entry_timestamp": get_candle_period(position.created_at.timestamp(), timeframe, calendar)[0],
            "exit_timestamp": get_candle_period(position.closed_at.timestamp(), timeframe, calendar)[0],
            "exit_reason": position.exit_reason,
            **{
                name: pytest.approx(getattr(position.paper_position, name), rel=1e-9)
                for name in ("entry_price", "exit_price", "quantity", "gross_pnl", "charges")
            },
        }
        for position in positions.select_related("paper_position")
    ]


def select_series(templates, sessions, calendar):
    """Return (1m candles, backtest trades by template id) for enough seeds that every template trades."""
    timeframe = Timeframe(templates[0].timeframe)
    selected_series, untraded_ids = [], {template.id for template in templates}
    for seed in range(MAX_SEED_COUNT):
        minutes = generate_minute_candles(seed, sessions.values())
        recent_minutes = minutes[minutes.timestamp >= sessions[-MINUTE_HISTORY_SESSION_COUNT].open_timestamp]
        candles = {
            timeframe: resample_candles(recent_minutes, timeframe, calendar),
            Timeframe.DAY_1: resample_candles(minutes, Timeframe.DAY_1, calendar),
        }
        history = ContractHistory(candles, to_timestamp(MONDAY))
        trades = {template.id: list_backtest_trades(template, history, calendar) for template in templates}
        if seed < MIN_INSTRUMENT_COUNT or any(trades[template_id] for template_id in untraded_ids):
            selected_series.append((minutes, trades))
            untraded_ids = {template_id for template_id in untraded_ids if not trades[template_id]}
        if len(selected_series) >= MIN_INSTRUMENT_COUNT and not untraded_ids:
            return selected_series
    raise AssertionError(f"No seed gives a trade for {untraded_ids}")


@pytest.mark.parametrize(("timeframe", "side", "template_ids"), group_template_ids())
def test_paper_deployments_make_the_trades_of_their_backtests(
    db, time_machine, settings, timeframe, side, template_ids
):
    settings.MAX_ACTIVE_DEPLOYMENTS = len(template_ids)
    user = create_user(plan=Plan.PAID)
    templates = [StrategyTemplate.objects.get(id=template_id) for template_id in template_ids]
    calendar = get_calendar(Exchange.NSE)
    session_offsets = range(-DAILY_HISTORY_SESSION_COUNT, REPLAYED_SESSION_COUNTS[timeframe])
    sessions = {offset: calendar.get_session(calendar.add_trading_days(MONDAY, offset)) for offset in session_offsets}
    end_timestamp = sessions[session_offsets[-1]].close_timestamp
    series = select_series(templates, sessions, calendar)

    replay = Replay(time_machine, calendar, minutes_by_instrument={})
    expected_trades, levels_by_candle = {}, defaultdict(set)
    for instrument, (minutes, trades_by_id) in zip(create_instruments(len(series)), series, strict=True):
        replay.minutes_by_instrument[instrument], expected_trades[instrument] = minutes, trades_by_id
        for trade in chain(*trades_by_id.values()):
            levels_by_candle[instrument, trade["exit_timestamp"]].add(trade["exit_price"])
    replay.store_history(to_timestamp(MONDAY), sessions[-MINUTE_HISTORY_SESSION_COUNT].open_timestamp)

    # After the open, because a backtest ignores the conditions on the last candle before its range.
    timestamp = sessions[0].open_timestamp + 1
    time_machine.move_to(timestamp, tick=False)
    instruments = {"instruments": [instrument.symbol for instrument in expected_trades]}
    deployments = {
        template.id: create_deployment(user, **model_to_dict(template, DEFINITION_FIELD_NAMES) | instruments)
        for template in templates
    }
    Deployment.objects.update(expires_at=to_datetime(end_timestamp))
    while timestamp < end_timestamp:
        timestamp = replay.play_candle(timestamp, timeframe, side.sign, levels_by_candle)

    for instrument, trades_by_id in expected_trades.items():
        for template_id, trades in trades_by_id.items():
            assert list_paper_trades(deployments[template_id], instrument, calendar) == trades, template_id
