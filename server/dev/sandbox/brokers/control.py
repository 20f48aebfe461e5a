"""HTTP endpoints with which end-to-end tests script and inspect an account."""

from starlette.applications import Starlette
from starlette.requests import Request
from starlette.responses import JSONResponse, PlainTextResponse, Response
from starlette.routing import Route

from dev.sandbox.brokers import wire
from dev.sandbox.brokers.accounts import Account, Holding, Outcome, Refusal, RefusalError
from dev.sandbox.brokers.broker import SandboxBroker
from dev.sandbox.brokers.matching import update_account
from engine.markets import Broker, HoldingMode
from integrations.http import JsonObject


def script_account(broker: SandboxBroker, account: Account, script: JsonObject) -> None:
    for name, value in script.items():
        match name:
            case "funds" | "late_order_delay_seconds" | "requires_holdings_authorisation" | "is_next_order_book_stale":
                setattr(account, name, value)
            case "outcomes":
                account.outcomes = [Outcome(outcome) for outcome in value]
            case "refusal":
                account.refusal = Refusal(value) if value else None
            case "expire_token" if value:
                account.expire_token()
            case "release_orders" if value:
                account.release_orders()
            case "holdings":
                for row in value:
                    add_holding(broker, account, **row)
            case "positions":
                for row in value:
                    add_position(broker, account, **row)
            case _:
                raise ValueError(f"{name}={value!r} is not a script instruction")


def add_holding(
    broker: SandboxBroker, account: Account, symbol: str, quantity: int, average_price: float, exchange: str = "NSE"
) -> None:
    account.holdings[symbol] = Holding(broker.get_instrument(symbol), quantity, average_price, exchange)


def add_position(
    broker: SandboxBroker, account: Account, symbol: str, quantity: int, average_price: float, product: str = "intraday"
) -> None:
    account.add_fill(broker.get_instrument(symbol), HoldingMode(product), quantity, average_price)


async def build_error_response(request: Request, error: Exception) -> Response:
    return PlainTextResponse(str(error), status_code=400)


def create_control_app(brokers: dict[Broker, SandboxBroker]) -> Starlette:
    async def control_account(request: Request) -> Response:
        with wire.refuse_malformed_input():
            broker = brokers[request.path_params["broker"]]
            account = broker.get_account(request.path_params["user_id"].upper())
            if request.method == "POST":
                script_account(broker, account, dict(await request.json()))
        update_account(account, broker.market)
        orders = [
            {
                **wire.format_order(account, order),
                "symbol": order.instrument.symbol,
                "product": order.product,
                "status": order.status,
            }
            for order in account.orders
        ]
        return JSONResponse({"orders": orders})

    return Starlette(
        routes=[Route("/{broker}/{user_id}", control_account, methods=["GET", "POST"])],
        exception_handlers={RefusalError: build_error_response},
    )
