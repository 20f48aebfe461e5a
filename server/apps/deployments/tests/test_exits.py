from datetime import date, time

import pytest

from apps.deployments.models import Position, Signal
from apps.deployments.positions import compute_deadline
from apps.deployments.tasks import check_prices, run_bots, run_housekeeping
from apps.deployments.tests.builders import (
    MONDAY,
    TUESDAY,
    Market,
    build_close_group,
    create_deployment,
    list_signals,
    post_execution,
)
from apps.market.calendars import get_calendar
from apps.market.candles.writing import apply_split, store_candles
from apps.market.events import daily_candles_stored
from apps.market.tests.builders import build_daily_candles, create_dynamic_contract, create_future, set_quote
from apps.orders.paper import exit_paper_position
from apps.strategies.tests.builders import build_rules_data
from engine.ist import to_timestamp
from engine.markets import Exchange
from engine.rules import parse_strategy_rules
from engine.timeframes import Timeframe

WEDNESDAY = date(2027, 1, 13)
MCX_LAST_MINUTE = time(23, 54)


@pytest.mark.parametrize(
    ("side", "price", "expected_reason"),
    [("buy", 196, "stop_loss"), ("buy", 208, "target"), ("sell", 204, "stop_loss"), ("sell", 192, "target")],
)
def test_tick_at_a_level_closes_a_paper_position(user, market, side, price, expected_reason):
    create_deployment(user, side=side)
    market.close_candle(200)

    market.publish_tick(201)
    market.publish_tick(price)

    assert list_signals()[1:] == [(expected_reason, price)]
    assert user.paper_positions.get().exit_price == price


def test_candle_range_catches_a_stop_that_no_tick_showed(user, market):
    create_deployment(user, max_trades_per_day=1)
    market.close_candle(200)

    market.close_candle(200, low=190)

    assert list_signals()[1:] == [("stop_loss", 196)]


def test_trailing_stop_moves_only_at_a_candle_close(user, market):
    create_deployment(user, trailing_stop_pct=1)
    market.close_candle(200)
    market.publish_tick(206)
    market.publish_tick(202)
    market.close_candle(205, high=206, low=202)

    market.publish_tick(203.9)

    assert list_signals()[1:] == [("trailing_stop", 203.9)]


def test_paper_position_squares_off_at_the_close_of_the_square_off_candle(user, market):
    create_deployment(user, square_off_time=time(10, 2))

    market.close_candles(200, 201, 202)

    assert list_signals()[1:] == [("square_off", 201)]


def test_paper_position_squares_off_at_the_last_close_without_that_candle(user, market):
    create_deployment(user)
    market.close_candles(200, 201)

    market.move_to(MONDAY, time(15, 5))
    set_quote(market.instrument, 201)
    market.announce_candles()

    assert list_signals()[1:] == [("square_off", 201)]


def test_live_square_off_is_alerted_once_even_without_a_feed(market, open_live_position):
    open_live_position()
    market.move_to(MONDAY, time(15, 5))

    check_prices()
    check_prices()

    assert list_signals()[1:] == [("square_off", 500)]


def test_live_position_is_alerted_once_for_each_reason(market, open_live_position):
    open_live_position()

    market.publish_tick(520)
    market.close_candles(521, 522)
    market.publish_tick(489)
    market.close_candles(488, 487)

    assert list_signals()[1:] == [("target", 520), ("stop_loss", 489)]


def test_second_reason_in_one_candle_notifies_without_a_second_signal(user, market, open_live_position):
    open_live_position()

    market.publish_tick(520)
    market.publish_tick(489)

    signal = Signal.objects.get(kind="exit")
    assert user.notifications.get(body__startswith="Stop-loss hit").link == f"niyam://alerts/{signal.id}"


def test_prices_before_a_live_fill_do_not_hit_its_stop(trader, market, raise_entry_alert):
    signal = raise_entry_alert()
    market.move_to(MONDAY, time(10, 1, 40))
    trader.set_price(500)
    post_execution(trader, signal)

    market.close_candle(500, low=480)

    assert list_signals()[1:] == []


def test_live_stop_trails_the_high_since_the_fill_in_a_long_candle(trader, market):
    create_deployment(trader.user, "live", timeframe="5m", trailing_stop_pct=2)
    market.close_candles(500, 500, 500, 500, 500, 519)
    market.move_to(MONDAY, time(10, 6, 30))
    trader.set_price(500)
    post_execution(trader, Signal.objects.get())

    market.close_candles(500, 515, 510, 506)

    assert Position.objects.get().stop_price == pytest.approx(515 * 0.98)


def test_stop_that_trails_past_the_close_is_not_alerted_again(market, open_live_position):
    open_live_position(trailing_stop_pct=1)
    market.close_candle(500)
    market.publish_tick(494)

    market.close_candle(494, open=500, high=510)
    market.publish_tick(494)

    assert list_signals()[1:] == [("trailing_stop", 494)]


def test_ignored_stop_is_alerted_again_after_a_new_high(market, open_live_position):
    open_live_position(trailing_stop_pct=1)
    market.close_candles(500, 494, 510)

    market.publish_tick(504)

    assert list_signals()[1:] == [("trailing_stop", 494), ("trailing_stop", 504)]


def test_exit_condition_on_the_last_candle_fills_at_the_next_first_price(user, market):
    create_deployment(user, holding_mode="overnight", exit=build_close_group("<", 200))
    market.close_candle(200)
    market.close_session(199)

    market.open_session(TUESDAY, 190)

    assert list_signals()[1:] == [("exit_condition", 190)]


def test_daily_exit_condition_waits_for_an_official_candle_that_comes_after_the_open(user, market):
    market.move_to(MONDAY, time(20))
    store_candles(market.instrument, Timeframe.DAY_1, build_daily_candles(MONDAY, [200]))
    create_deployment(user, timeframe="1D", holding_mode="overnight", exit=build_close_group("<", 200))
    market.open_session(TUESDAY, 200)
    market.close_session(199)
    market.open_session(WEDNESDAY, 198)
    market.close_candles(198, 197)

    store_candles(market.instrument, Timeframe.DAY_1, build_daily_candles(TUESDAY, [199]))
    for _ in range(2):
        daily_candles_stored.send(None, exchange=Exchange.NSE, day=TUESDAY, instrument_ids=[market.instrument.id])

    assert list_signals() == [("entry_condition", 200), ("exit_condition", 198)]


def test_position_reopened_on_tuesday_stays_open_when_tasks_run_again(user, market):
    create_deployment(user, max_trades_per_day=1)
    market.close_candles(200, 210)
    market.close_session(210)
    market.open_session(TUESDAY, 200)
    market.close_candle(200)

    for task in (run_bots, check_prices, run_housekeeping):
        task()

    assert [position.exit_price for position in user.paper_positions.order_by("created_at")] == [210, None]


def test_manual_paper_exit_counts_in_the_deployment(api_client, user, market):
    deployment = create_deployment(user)
    market.close_candles(200, 203)

    paper_position = exit_paper_position(user.paper_positions.get())

    [data] = api_client.get("/deployments").data["results"]
    assert (data["trade_count"], data["pnl"], data["open_positions"]) == (1, paper_position.realised_pnl, [])
    assert api_client.get(f"/deployments/{deployment.id}/trades").data["results"][0]["exit_price"] == 203


def test_split_rescales_the_position_and_its_levels(user, market):
    create_deployment(user, holding_mode="overnight")
    market.close_candle(400)
    market.close_session(400)
    market.move_to(TUESDAY, time(7))

    apply_split(market.instrument, price_ratio=0.5, before_timestamp=to_timestamp(TUESDAY))
    market.open_session(TUESDAY, 200)
    market.publish_tick(208)

    assert list_signals()[1:] == [("target", 208)]
    assert Position.objects.values_list("quantity", "gross_pnl").get() == (20, 160)


def test_dynamic_contract_exits_at_the_roll_and_enters_the_next_contract(user, time_machine):
    near_market = Market(time_machine, create_future(expiry=WEDNESDAY))
    far_market = Market(time_machine, create_future(expiry=date(2027, 2, 17)))
    create_deployment(user, holding_mode="overnight", instruments=[create_dynamic_contract().symbol])
    near_market.close_candle(6000)
    near_market.close_session(6010, MCX_LAST_MINUTE)
    far_market.close_session(6500, MCX_LAST_MINUTE)

    far_market.open_session(TUESDAY, 6505, time(9))

    assert list_signals() == [("entry_condition", 6000), ("contract_roll", 6010), ("entry_condition", 6505)]
    assert Position.objects.get(closed_at=None).instrument == far_market.instrument


def test_dated_contract_exits_on_its_expiry_day(user, time_machine):
    market = Market(time_machine, create_future(expiry=MONDAY))
    create_deployment(user, holding_mode="overnight", instruments=[market.instrument.symbol])
    market.close_candle(6000)

    market.close_session(6010, MCX_LAST_MINUTE)

    assert list_signals()[1:] == [("contract_expiry", 6010)]


def test_live_contract_deadline_is_the_cutoff_before_the_close(db):
    rules = parse_strategy_rules(build_rules_data(holding_mode="overnight"))
    contract = create_future(expiry=WEDNESDAY)
    calendar = get_calendar(contract.exchange)

    deadline = compute_deadline(
        rules, contract, calendar, entry_timestamp=to_timestamp(MONDAY), is_dynamic=False, is_paper=False
    )

    assert deadline == (to_timestamp(WEDNESDAY, time(22, 45)), "contract_expiry")
