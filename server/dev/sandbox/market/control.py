"""Endpoints through which tests script the simulated market."""

from http import HTTPStatus
from typing import Any

from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from dev.sandbox.market.faults import HttpFault, MarketFaults, StreamFault
from dev.sandbox.market.instruments import SimulatedInstrument
from dev.sandbox.market.simulation import SimulatedMarket

MAX_SCRIPT_LENGTH = 3_600
MAX_PRICE = 1_000_000


class MarketControl:
    def __init__(self, market: SimulatedMarket, faults: MarketFaults) -> None:
        self._market = market
        self._faults = faults

    def get_routes(self) -> list[Route]:
        return [
            Route("/prices/{symbol}", self.get_price),
            Route("/prices/{symbol}", self.script_prices, methods=["PUT"]),
            Route("/prices/{symbol}", self.release_price, methods=["DELETE"]),
            Route("/faults", self.set_faults, methods=["PUT"]),
            Route("/reset", self.reset_market, methods=["POST"]),
        ]

    async def get_price(self, request: Request) -> Response:
        trade = self._market.get_trade(self._get_instrument(request), int(self._market.clock()))
        return JSONResponse(trade._asdict())

    async def script_prices(self, request: Request) -> Response:
        instrument = self._get_instrument(request)
        match await _read_json(request):
            case {"prices": [*prices]} if 0 < len(prices) <= MAX_SCRIPT_LENGTH and all(map(_is_price, prices)):
                self._market.script_prices(instrument.symbol, *prices)
                return Response(status_code=HTTPStatus.NO_CONTENT)
        raise HTTPException(
            HTTPStatus.BAD_REQUEST, f"prices must be 1 to {MAX_SCRIPT_LENGTH} numbers between 0 and {MAX_PRICE}"
        )

    async def release_price(self, request: Request) -> Response:
        self._market.script_prices(self._get_instrument(request).symbol, None)
        return Response(status_code=HTTPStatus.NO_CONTENT)

    async def set_faults(self, request: Request) -> Response:
        body = await _read_json(request)
        if not isinstance(body, dict) or body.keys() - {"stream", "http"}:
            raise HTTPException(HTTPStatus.BAD_REQUEST, "The body must be an object with the keys stream and http only")
        try:
            stream_fault = StreamFault(body["stream"]) if "stream" in body else None
            http_fault = HttpFault(body["http"]) if "http" in body else None
        except ValueError as error:
            raise HTTPException(HTTPStatus.BAD_REQUEST, str(error)) from error
        self._faults.stream, self._faults.http = stream_fault, http_fault
        return Response(status_code=HTTPStatus.NO_CONTENT)

    async def reset_market(self, request: Request) -> Response:
        self._faults.stream = self._faults.http = None
        self._market.release_prices()
        return Response(status_code=HTTPStatus.NO_CONTENT)

    def _get_instrument(self, request: Request) -> SimulatedInstrument:
        symbol = request.path_params["symbol"]
        instrument = self._market.find_by_symbol(symbol)
        if instrument is None:
            raise HTTPException(HTTPStatus.NOT_FOUND, f"symbol {symbol!r} is not listed")
        return instrument


async def _read_json(request: Request) -> Any:
    try:
        return await request.json()
    except ValueError as error:
        raise HTTPException(HTTPStatus.BAD_REQUEST, f"The body is not JSON: {error}") from error


def _is_price(value: object) -> bool:
    return isinstance(value, int | float) and 0 < value < MAX_PRICE
