"""Kite Connect v3: form bodies, `error_type` errors, and a separate host for its web pages."""

import csv
import hashlib
import io
import re
import secrets
from urllib.parse import parse_qsl

from starlette.applications import Starlette
from starlette.requests import Request
from starlette.responses import JSONResponse, RedirectResponse, Response
from starlette.routing import Route

from dev.sandbox.brokers import kite_rows, wire
from dev.sandbox.brokers.accounts import Account, Refusal, RefusalError
from dev.sandbox.brokers.broker import SandboxBroker, raise_scripted_refusal
from dev.sandbox.brokers.environment import API_KEY, API_SECRET
from dev.sandbox.brokers.pages import AUTHORISATION_FORM, handle_login, render_page, show_redirect_page
from dev.sandbox.brokers.wire import build_response
from engine.markets import HoldingMode

ORDER_RATE_LIMITS = {1: 10, 60: 400, 86_400: 5_000}
DEFAULT_RATE_LIMITS = {1: 10}
AUTHORISATION_PATH = "/connect/portfolio/authorise/holdings/{api_key}/{request_id}"

ERRORS = {
    Refusal.INVALID_INPUT: (400, "InputException", "Invalid input."),
    Refusal.INVALID_LOGIN: (403, "TokenException", "Token is invalid or has expired."),
    Refusal.TOKEN_EXPIRED: (403, "TokenException", "Incorrect `api_key` or `access_token`."),
    Refusal.UNKNOWN_ORDER: (400, "InputException", "Couldn't find that `order_id`."),
    Refusal.ORDER_FINISHED: (400, "OrderException", "The order cannot be cancelled as it is no longer open."),
    Refusal.HOLDINGS_NOT_AUTHORISED: (428, "InputException", "The quantity needs authorisation at depository."),
    Refusal.GATEWAY_TIMEOUT: (504, "NetworkException", "Gateway timed out."),
    Refusal.TIMED_OUT_MESSAGE: (400, "InputException", "Order request timed out. Please check the order book."),
    Refusal.IP_NOT_REGISTERED: (403, "PermissionException", "IP (127.0.0.1) is not allowed to place orders."),
    Refusal.APP_NOT_APPROVED: (403, "PermissionException", "The user is not enabled for the app."),
    Refusal.SEGMENT_DISABLED: (400, "InputException", "This segment is not activated for your account."),
    Refusal.OUTSIDE_SERVICE_HOURS: (503, "NetworkException", "Funds are unavailable during maintenance."),
    Refusal.RATE_LIMITED: (429, "NetworkException", "Too many requests"),
    Refusal.UNAVAILABLE: (503, "NetworkException", "Service unavailable."),
}


async def build_error_response(request: Request, error: Exception) -> Response:
    assert isinstance(error, RefusalError)
    status_code, error_type, message = ERRORS[error.refusal]
    body = {"status": "error", "message": str(error) or message, "data": None, "error_type": error_type}
    return JSONResponse(body, status_code)


class KiteSandbox:
    def __init__(self, broker: SandboxBroker) -> None:
        self._broker = broker
        self._accounts_by_authorisation_id: dict[str, Account] = {}

    def create_api_app(self) -> Starlette:
        routes = [
            Route("/session/token", self.create_session, methods=["POST"]),
            Route("/session/token", self.delete_session, methods=["DELETE"]),
            Route("/user/profile", self.get_profile),
            Route("/user/margins", self.get_margins),
            Route("/orders", self.list_orders),
            Route("/orders/regular", self.place_order, methods=["POST"]),
            Route("/orders/regular/{order_id}", self.cancel_order, methods=["DELETE"]),
            Route("/portfolio/positions", self.list_positions),
            Route("/portfolio/holdings", self.list_holdings),
            Route("/portfolio/holdings/authorise", self.start_authorisation, methods=["POST"]),
            Route("/instruments/{exchange}", self.list_instruments),
        ]
        return Starlette(routes=routes, exception_handlers={RefusalError: build_error_response})

    def create_web_app(self) -> Starlette:
        routes = [
            Route("/connect/login", self.log_in, methods=["GET", "POST"]),
            Route(AUTHORISATION_PATH, self.authorise_holdings, methods=["GET", "POST"]),
            Route(f"{AUTHORISATION_PATH}/finish", show_redirect_page),
        ]
        return Starlette(routes=routes, exception_handlers={RefusalError: build_error_response})

    async def log_in(self, request: Request) -> Response:
        wire.require_valid_input(request.query_params.get("api_key") == API_KEY, "Invalid `api_key`.")
        redirect_params = dict(parse_qsl(request.query_params.get("redirect_params", "")))
        query = {"action": "login", "status": "success", **redirect_params}
        return await handle_login(request, self._broker, "request_token", query)

    async def create_session(self, request: Request) -> Response:
        form = await request.form()
        code = str(form.get("request_token"))
        expected_checksum = hashlib.sha256(f"{API_KEY}{code}{API_SECRET}".encode()).hexdigest()
        if form.get("api_key") != API_KEY or form.get("checksum") != expected_checksum:
            raise RefusalError(Refusal.INVALID_LOGIN, "Invalid `checksum`.")
        account = self._broker.consume_login_code(code)
        session = {
            "api_key": API_KEY,
            "access_token": self._broker.issue_token(account),
            "refresh_token": "",
            "login_time": wire.format_timestamp(self._broker.market.clock()),
        }
        return build_response(kite_rows.format_profile(account) | session)

    async def delete_session(self, request: Request) -> Response:
        self._broker.authenticate(request.query_params.get("access_token", "")).expire_token()
        return build_response(True)

    async def get_profile(self, request: Request) -> Response:
        return build_response(kite_rows.format_profile(self._authenticate(request)))

    async def get_margins(self, request: Request) -> Response:
        account = self._authenticate(request)
        raise_scripted_refusal(account, Refusal.OUTSIDE_SERVICE_HOURS)
        return build_response(kite_rows.format_margins(account))

    async def list_orders(self, request: Request) -> Response:
        account = self._authenticate(request)
        return build_response([kite_rows.format_order(account, order) for order in self._broker.list_orders(account)])

    async def place_order(self, request: Request) -> Response:
        account = self._authenticate(request)
        form = {name: str(value) for name, value in (await request.form()).items()}
        with wire.refuse_malformed_input():
            instrument = self._broker.get_instrument(form["tradingsymbol"])
            wire.require_valid_input(form["exchange"] == instrument.exchange, "Invalid `exchange`.")
            products = {kite_rows.format_product(instrument, product): product for product in HoldingMode}
            order = wire.read_order(form, instrument, products[form["product"]])
            is_protected = order.price or float(form.get("market_protection", 0))
        wire.require_valid_input(is_protected, "Market orders without market protection are not allowed via API.")
        wire.require_valid_input(re.fullmatch("[A-Za-z0-9]{0,20}", order.tag or ""), "Invalid `tag`.")
        return build_response({"order_id": await self._broker.place_order(account, order)})

    async def cancel_order(self, request: Request) -> Response:
        order_id = self._broker.cancel_order(self._authenticate(request), request.path_params["order_id"])
        return build_response({"order_id": order_id})

    async def list_positions(self, request: Request) -> Response:
        positions = self._authenticate(request).positions.values()
        rows = [kite_rows.format_position(position, self._broker.market) for position in positions]
        return build_response({"net": rows, "day": [row for row in rows if not row["overnight_quantity"]]})

    async def list_holdings(self, request: Request) -> Response:
        return build_response(kite_rows.format_holdings(self._authenticate(request), self._broker.market))

    async def start_authorisation(self, request: Request) -> Response:
        request_id = secrets.token_hex(16)
        self._accounts_by_authorisation_id[request_id] = self._authenticate(request)
        return build_response({"request_id": request_id})

    async def authorise_holdings(self, request: Request) -> Response:
        with wire.refuse_malformed_input():
            account = self._accounts_by_authorisation_id[request.path_params["request_id"]]
        if request.method == "GET":
            return render_page("Authorise your sale", AUTHORISATION_FORM)
        account.requires_holdings_authorisation = False
        return RedirectResponse(f"{request.url.path}/finish?status=success", status_code=303)

    async def list_instruments(self, request: Request) -> Response:
        output = io.StringIO()
        writer = csv.DictWriter(output, kite_rows.INSTRUMENT_COLUMNS)
        writer.writeheader()
        writer.writerows(
            kite_rows.format_instrument(instrument)
            for instrument in self._broker.market.list_instruments()
            if instrument.exchange == request.path_params["exchange"]
        )
        return Response(output.getvalue(), headers={"Content-Type": "text/csv"})

    def _authenticate(self, request: Request) -> Account:
        wire.require_valid_input(request.headers.get("X-Kite-Version") == "3", "Invalid `X-Kite-Version`.")
        account = self._broker.authenticate(request.headers.get("Authorization", "").partition(f"token {API_KEY}:")[2])
        if "/orders/regular" in request.url.path:
            self._broker.count_call(account, "orders", ORDER_RATE_LIMITS)
        else:
            self._broker.count_call(account, request.url.path, DEFAULT_RATE_LIMITS)
        return account
