import pytest
from django.utils import timezone

from apps.common.tests.concurrency import run_concurrently
from apps.market.events import split_applied
from apps.market.tests.builders import create_future, create_instrument, set_quote
from apps.orders.events import paper_position_closed
from apps.orders.models import Order, PaperPosition
from apps.orders.paper import close_paper_position
from apps.orders.tests.builders import create_paper_position
from engine.markets import HoldingMode, Side

DAY_SECONDS = 86_400


@pytest.fixture
def instrument(db):
    return create_instrument()


def post_exit(api_client, position):
    return api_client.post(f"/portfolio/paper/{position.id}/exit")


@pytest.mark.django_db(transaction=True)
def test_concurrent_exits_close_a_position_once(user, instrument, record_events):
    create_paper_position(user, instrument)
    events = record_events(paper_position_closed)

    positions = run_concurrently(lambda: close_paper_position(PaperPosition.objects.get(), price=1010), 3)

    assert {position.exit_order for position in positions} == {Order.objects.get(is_exit=True)}
    assert len(events) == 1


def test_repeated_exit_of_monday_leaves_the_position_of_tuesday_open(user, instrument, time_machine):
    monday_position = create_paper_position(user, instrument)
    close_paper_position(monday_position, price=1010)
    time_machine.shift(DAY_SECONDS)
    tuesday_position = create_paper_position(user, instrument)

    close_paper_position(monday_position, price=1020)

    assert PaperPosition.objects.get(closed_at__isnull=True) == tuesday_position
    assert monday_position.exit_price == 1010


@pytest.mark.parametrize(("holding_seconds", "expected_charges"), [(60, 200.62), (DAY_SECONDS, 946.76)])
def test_round_trip_is_net_of_charges(user, instrument, time_machine, holding_seconds, expected_charges):
    position = create_paper_position(user, instrument, quantity=400, product=HoldingMode.OVERNIGHT)
    time_machine.shift(holding_seconds)

    close_paper_position(position, price=1100)

    assert position.realised_pnl == pytest.approx(40_000 - expected_charges)


def test_short_future_uses_the_contract_multiplier(user):
    position = create_paper_position(user, create_future(), side=Side.SELL, quantity=2, price=6000)

    assert close_paper_position(position, price=5950).gross_pnl == 1000


def test_open_position_is_valued_net_of_the_charges_of_both_sides(api_client, user, instrument):
    create_paper_position(user, instrument, quantity=400)
    set_quote(instrument, 1100)

    [position] = api_client.get("/portfolio/paper").data["positions"]

    assert (position["quantity"], position["charges"], position["pnl"]) == (400, 200.62, 39_799.38)


def test_positions_in_one_instrument_stay_apart(api_client, user, instrument):
    first_position = create_paper_position(user, instrument)
    create_paper_position(user, instrument, side=Side.SELL, quantity=3)

    close_paper_position(first_position, price=1010)

    assert [position["quantity"] for position in api_client.get("/portfolio/paper").data["positions"]] == [-3]


def test_realised_pnl_is_totalled_for_today_and_for_all_time(api_client, user, instrument, time_machine):
    close_paper_position(create_paper_position(user, instrument, quantity=400), price=1100)
    time_machine.shift(DAY_SECONDS)

    portfolio = api_client.get("/portfolio/paper").data

    assert (portfolio["realised_pnl_today"], portfolio["realised_pnl_total"]) == (0, 39_799.38)


def test_manual_exit_fills_at_the_live_price_without_a_broker_call(trader, api_client, user, record_events):
    position = create_paper_position(user, trader.instrument)
    events = record_events(paper_position_closed)

    assert post_exit(api_client, position).data["exit_price"] == 500
    assert events[0]["position"].exit_order.source == "manual"
    assert trader.sandbox.requests == []


def test_manual_exit_needs_a_live_price(api_client, user, instrument):
    assert post_exit(api_client, create_paper_position(user, instrument)).data["code"] == "price_stale"


def test_position_of_another_user_is_neither_listed_nor_closed(api_client, other_user, instrument):
    position = create_paper_position(other_user, instrument)

    assert api_client.get("/portfolio/paper").data["positions"] == []
    assert post_exit(api_client, position).status_code == 404


def test_split_rescales_only_open_positions_from_before_it(user, instrument, time_machine):
    open_position = create_paper_position(user, instrument)
    close_paper_position(create_paper_position(user, instrument), price=1000)
    time_machine.shift(DAY_SECONDS)
    create_paper_position(user, instrument, price=200)

    split_applied.send(None, instrument=instrument, price_ratio=0.2, before_timestamp=int(timezone.now().timestamp()))

    rescaled_position = PaperPosition.objects.exclude(quantity=5).get()
    assert rescaled_position == open_position
    assert (rescaled_position.quantity, rescaled_position.entry_price) == (25, 200)
