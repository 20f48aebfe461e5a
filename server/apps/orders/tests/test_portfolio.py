from operator import itemgetter

from engine.markets import Broker

get_figures = itemgetter("symbol", "product", "quantity", "exit_quantity", "pnl")


def read_portfolio(api_client):
    [portfolio] = api_client.get("/portfolio").data
    return portfolio


def test_portfolio_is_empty_without_a_link(api_client):
    assert api_client.get("/portfolio").data == []


def test_short_position_has_its_pnl_and_exit_quantity(trader, api_client):
    trader.add_position(-10)
    trader.set_price(495)

    assert get_figures(read_portfolio(api_client)["positions"][0]) == ("M&M", "intraday", -10, 10, 50)


def test_future_has_its_multiplier(create_trader, api_client):
    create_trader("CRUDEOILM", price=510).add_position(2)

    [position] = read_portfolio(api_client)["positions"]

    assert (position["multiplier"], position["pnl"]) == (10, 200)


def test_closed_position_keeps_its_realised_pnl(trader, api_client):
    trader.add_position(10)
    trader.set_price(510)
    trader.post_exit()

    assert get_figures(read_portfolio(api_client)["positions"][0]) == ("M&M", "intraday", 0, 0, 100)


def test_sale_of_holdings_reduces_them_and_is_not_a_short_position(trader, api_client):
    trader.add_holding(10)
    trader.post_exit(product="overnight", quantity=4)

    portfolio = read_portfolio(api_client)

    assert get_figures(portfolio["holdings"][0]) == ("M&M", "overnight", 6, 6, 600)
    assert portfolio["positions"] == []


def test_unlisted_instrument_is_shown_without_an_exit(trader, api_client):
    trader.linked.script(positions=[{"symbol": "RELIANCE", "quantity": 1, "average_price": 1000}])

    [position] = read_portfolio(api_client)["positions"]

    assert (position["instrument"], position["quantity"], position["exit_quantity"]) == (None, 1, 0)


def test_expired_link_does_not_hide_the_other_broker(create_trader, broker_sandbox, api_client, user):
    create_trader().add_position(10)
    broker_sandbox.link_account(user, Broker.UPSTOX).script(expire_token=True)

    portfolios = {portfolio["broker"]: portfolio for portfolio in api_client.get("/portfolio").data}

    assert len(portfolios["zerodha"]["positions"]) == 1
    assert portfolios["upstox"]["is_link_expired"]


def test_broker_outage_is_not_reported_as_expiry(trader, api_client):
    trader.linked.script(refusal="unavailable")

    portfolio = read_portfolio(api_client)

    assert "not available" in portfolio["error_message"]
    assert not portfolio["is_link_expired"]
