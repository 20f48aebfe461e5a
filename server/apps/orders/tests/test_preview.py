import pytest

RISK_SIZING = {"mode": "risk_pct", "capital": 100_000, "sizing_value": 1, "stop_loss_pct": 2}


def post_preview(trader, **fields):
    return trader.api_client.post("/orders/preview", trader.build_body(**fields)).data


def test_preview_has_the_value_and_charges_without_a_broker_call(create_trader):
    trader = create_trader(price=1000)

    preview = post_preview(trader, quantity=400)

    assert (preview["order_value"], preview["charges"]["total"]) == (400_000, 50.56)
    assert trader.sandbox.requests == []


def test_limit_order_is_valued_at_its_limit_price(create_trader):
    assert post_preview(create_trader(), limit_price=490)["order_value"] == 4900


@pytest.mark.parametrize(
    ("root", "price", "stop_loss_pct", "expected_quantity"),
    [("M&M", 500, 2, 100), ("CRUDEOILM", 6000, 1, 1), ("CRUDEOILM", 6000, 2, 0)],
)
def test_suggested_quantity_follows_risk_sizing(create_trader, root, price, stop_loss_pct, expected_quantity):
    preview = post_preview(create_trader(root, price=price), sizing=RISK_SIZING | {"stop_loss_pct": stop_loss_pct})

    assert preview["suggested_quantity"] == expected_quantity


def test_sizing_outside_its_range_is_refused(create_trader):
    error = post_preview(create_trader(), sizing=RISK_SIZING | {"stop_loss_pct": 0})

    assert list(error["field_errors"]) == ["sizing.stop_loss_pct"]


def test_preview_explains_a_closed_market(create_trader, time_machine):
    trader = create_trader()
    time_machine.shift(6 * 3600)

    assert "market is closed" in post_preview(trader)["refusal_message"]


def test_stale_price_refuses_an_entry_but_not_an_exit(create_trader, time_machine):
    trader = create_trader()
    time_machine.shift(600)

    assert "delayed" in post_preview(trader)["refusal_message"]
    assert post_preview(trader, side="sell", is_exit=True)["refusal_message"] is None


def test_exit_preview_reports_the_stop_that_it_would_cancel(create_trader):
    trader = create_trader()
    trader.place_stop_loss(trader.place_order())

    assert post_preview(trader, side="sell", is_exit=True)["cancels_stop_loss"]


def test_funds_come_from_the_broker(trader, api_client):
    trader.linked.script(funds=25_000)

    funds = api_client.get("/funds", {"broker": trader.linked.link.broker, "segment": "equity"}).data

    assert funds == {"available": 25_000, "used": 0}
