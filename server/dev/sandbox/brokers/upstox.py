"""Upstox: JSON bodies, `UDAPI` error codes, and a separate host for placing and cancelling orders."""

from starlette.applications import Starlette
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from dev.sandbox.brokers import upstox_rows, wire
from dev.sandbox.brokers.accounts import Account, Refusal, RefusalError
from dev.sandbox.brokers.broker import RateLimits, SandboxBroker, raise_scripted_refusal
from dev.sandbox.brokers.environment import API_KEY, API_SECRET, REDIRECT_URL
from dev.sandbox.brokers.pages import handle_login
from dev.sandbox.brokers.wire import build_response
from engine.markets import Exchange

ORDER_RATE_LIMITS = {1: 10, 60: 500, 1_800: 2_000}
DEFAULT_RATE_LIMITS = {1: 50, 60: 500, 1_800: 2_000}
MAX_TAG_LENGTH = 40
FIELDS_REQUIRED_WHEN_ZERO = ("price", "trigger_price", "disclosed_quantity", "is_amo", "validity")

ERRORS = {
    Refusal.INVALID_INPUT: (400, "UDAPI100036", "Invalid input"),
    Refusal.INVALID_LOGIN: (400, "UDAPI100057", "Invalid Auth code"),
    Refusal.TOKEN_EXPIRED: (401, "UDAPI100050", "Invalid token used to access API"),
    Refusal.UNKNOWN_ORDER: (400, "UDAPI100010", "Order not found"),
    Refusal.ORDER_FINISHED: (400, "UDAPI100040", "A cancelled, rejected or completed order cannot be cancelled"),
    Refusal.HOLDINGS_NOT_AUTHORISED: (400, "UDAPI100036", "Authorize this sale with your CDSL TPIN"),
    Refusal.GATEWAY_TIMEOUT: (504, "UDAPI100500", "Gateway timed out"),
    Refusal.TIMED_OUT_MESSAGE: (400, "UDAPI100036", "Order request timed out"),
    Refusal.IP_NOT_REGISTERED: (403, "UDAPI1154", "Access to this API is blocked due to static IP restrictions"),
    Refusal.APP_NOT_APPROVED: (403, "UDAPI100049", "Access to this API is restricted. Use Uplink Business"),
    Refusal.SEGMENT_DISABLED: (400, "UDAPI1161", "API orders are temporarily disabled for this exchange"),
    Refusal.OUTSIDE_SERVICE_HOURS: (423, "UDAPI100072", "The Funds service is available from 5:30 AM to 12:00 AM"),
    Refusal.RATE_LIMITED: (429, "UDAPI10005", "Too Many Request Sent"),
    Refusal.UNAVAILABLE: (503, "UDAPI100500", "Something went wrong"),
}


def format_error(status_code: int, code: str, message: str) -> Response:
    error = {"errorCode": code, "message": message}
    # The live service sends this error with the deprecated camelCase key only.
    if code != "UDAPI1161":
        error["error_code"] = code
    return JSONResponse({"status": "error", "errors": [error]}, status_code)


async def build_error_response(request: Request, error: Exception) -> Response:
    assert isinstance(error, RefusalError)
    status_code, code, message = ERRORS[error.refusal]
    return format_error(status_code, code, str(error) or message)


class UpstoxSandbox:
    def __init__(self, broker: SandboxBroker) -> None:
        self._broker = broker

    def create_api_app(self) -> Starlette:
        routes = [
            Route("/v2/login/authorization/dialog", self.log_in, methods=["GET", "POST"]),
            Route("/v2/login/authorization/token", self.create_session, methods=["POST"]),
            Route("/v2/logout", self.delete_session, methods=["DELETE"]),
            Route("/v2/user/profile", self.get_profile),
            Route("/v2/user/get-funds-and-margin", self.get_funds),
            Route("/v2/order/retrieve-all", self.list_orders),
            Route("/v2/portfolio/short-term-positions", self.list_positions),
            Route("/v2/portfolio/long-term-holdings", self.list_holdings),
        ]
        return Starlette(routes=routes, exception_handlers={RefusalError: build_error_response})

    def create_order_app(self) -> Starlette:
        routes = [
            Route("/v3/order/place", self.place_order, methods=["POST"]),
            Route("/v3/order/cancel", self.cancel_order, methods=["DELETE"]),
        ]
        return Starlette(routes=routes, exception_handlers={RefusalError: build_error_response})

    async def log_in(self, request: Request) -> Response:
        query = request.query_params
        expected_query = {"client_id": API_KEY, "redirect_uri": REDIRECT_URL, "response_type": "code"}
        if any(query.get(name) != value for name, value in expected_query.items()):
            return format_error(401, "UDAPI100068", "Check your 'client_id' and 'redirect_uri'")
        return await handle_login(request, self._broker, "code", {"state": query.get("state", "")})

    async def create_session(self, request: Request) -> Response:
        form = await request.form()
        # A failed attempt consumes the code too.
        account = self._broker.consume_login_code(str(form.get("code")))
        wire.require_valid_input(form.get("grant_type") == "authorization_code", "Invalid 'grant_type'")
        if (form.get("client_id"), form.get("client_secret")) != (API_KEY, API_SECRET):
            return format_error(401, "UDAPI100069", "Check your 'client_id' and 'client_secret'")
        if form.get("redirect_uri") != REDIRECT_URL:
            return format_error(401, "UDAPI100070", "The 'redirect_uri' is invalid")
        return JSONResponse({**upstox_rows.format_profile(account), "access_token": self._broker.issue_token(account)})

    async def delete_session(self, request: Request) -> Response:
        self._authenticate(request).expire_token()
        return build_response(True)

    async def get_profile(self, request: Request) -> Response:
        return build_response(upstox_rows.format_profile(self._authenticate(request)))

    async def get_funds(self, request: Request) -> Response:
        account = self._authenticate(request)
        raise_scripted_refusal(account, Refusal.OUTSIDE_SERVICE_HOURS)
        return build_response(upstox_rows.format_funds(account))

    async def list_orders(self, request: Request) -> Response:
        account = self._authenticate(request)
        return build_response([upstox_rows.format_order(account, order) for order in self._broker.list_orders(account)])

    async def place_order(self, request: Request) -> Response:
        account = self._authenticate(request, ORDER_RATE_LIMITS)
        with wire.refuse_malformed_input():
            body = await request.json()
            for name in FIELDS_REQUIRED_WHEN_ZERO:
                wire.require_valid_input(name in body, f"'{name}' is required")
            instrument = self._broker.market.find_by_upstox_key(body["instrument_token"])
            if instrument is None:
                return format_error(400, "UDAPI100011", "Invalid Instrument key")
            order = wire.read_order(body, instrument, upstox_rows.PRODUCTS[body["product"]])
        wire.require_valid_input(len(order.tag or "") <= MAX_TAG_LENGTH, "Invalid 'tag'")
        if instrument.exchange is Exchange.MCX:
            raise RefusalError(Refusal.SEGMENT_DISABLED, "MCX API orders are temporarily disabled.")
        return build_response({"order_ids": [await self._broker.place_order(account, order)]})

    async def cancel_order(self, request: Request) -> Response:
        account = self._authenticate(request, ORDER_RATE_LIMITS)
        order_id = self._broker.cancel_order(account, request.query_params.get("order_id", ""))
        return build_response({"order_id": order_id})

    async def list_positions(self, request: Request) -> Response:
        positions = self._authenticate(request).positions.values()
        return build_response([upstox_rows.format_position(position, self._broker.market) for position in positions])

    async def list_holdings(self, request: Request) -> Response:
        return build_response(upstox_rows.format_holdings(self._authenticate(request), self._broker.market))

    def _authenticate(self, request: Request, limits: RateLimits = DEFAULT_RATE_LIMITS) -> Account:
        account = self._broker.authenticate(request.headers.get("Authorization", "").partition("Bearer ")[2])
        self._broker.count_call(account, request.url.path, limits)
        return account
