"""Upstox's market data endpoints."""

import gzip
import json
import secrets
from datetime import date, timedelta
from http import HTTPStatus

from starlette.requests import Request
from starlette.responses import Response
from starlette.routing import BaseRoute, Route, WebSocketRoute
from starlette.websockets import WebSocket

from dev.sandbox.brokers.upstox import format_error
from dev.sandbox.brokers.wire import build_response
from dev.sandbox.market.environment import INSTRUMENTS_PATH, MARKET_DATA_TOKEN
from dev.sandbox.market.faults import HttpFault, MarketFaults, StreamFault
from dev.sandbox.market.history import simulate_daily_history, simulate_minute_history
from dev.sandbox.market.instruments import SimulatedInstrument
from dev.sandbox.market.payloads import render_candles, render_holidays, render_master_row, render_timing
from dev.sandbox.market.simulation import SimulatedMarket
from dev.sandbox.market.upstox_stream import StreamConnection
from engine.markets import Exchange
from engine.resampling import resample_candles
from engine.timeframes import Timeframe

TIMEFRAME_BY_UNIT = {"minutes": Timeframe.MINUTE_1, "days": Timeframe.DAY_1}
MAX_SPAN_BY_TIMEFRAME = {Timeframe.MINUTE_1: timedelta(days=31), Timeframe.DAY_1: timedelta(days=3_653)}
ERROR_BY_FAULT = {
    HttpFault.TOKEN_EXPIRED: (HTTPStatus.UNAUTHORIZED, "UDAPI100050", "Invalid token used to access API"),
    HttpFault.RATE_LIMITED: (HTTPStatus.TOO_MANY_REQUESTS, "UDAPI10005", "Too Many Request Sent"),
    HttpFault.SERVER_ERROR: (HTTPStatus.INTERNAL_SERVER_ERROR, "UDAPI100500", "Something went wrong"),
}


class UpstoxError(Exception):
    """Its arguments are the HTTP status, Upstox's error code and the message."""


async def build_error_response(request: Request, error: Exception) -> Response:
    return format_error(*error.args)


class UpstoxMarketApi:
    def __init__(self, market: SimulatedMarket, faults: MarketFaults) -> None:
        self._market = market
        self._faults = faults
        self._stream_codes: set[str] = set()

    def get_routes(self) -> list[BaseRoute]:
        return [
            Route(INSTRUMENTS_PATH, self.get_master),
            Route("/v2/market/holidays", self.get_holidays),
            Route("/v2/market/timings/{date}", self.get_timings),
            Route("/v3/historical-candle/intraday/{key}/{unit}/{interval}", self.get_intraday_candles),
            Route("/v3/historical-candle/{key}/{unit}/{interval}/{to_date}/{from_date}", self.get_past_candles),
            Route("/v3/feed/market-data-feed/authorize", self.authorize_stream),
            WebSocketRoute("/feeds", self.serve_stream, name="market_stream"),
        ]

    async def get_master(self, request: Request) -> Response:
        rows = [render_master_row(instrument) for instrument in self._market.list_instruments()]
        return Response(gzip.compress(json.dumps(rows).encode()), media_type="application/gzip")

    async def get_holidays(self, request: Request) -> Response:
        self._raise_fault()
        return build_response(render_holidays(self._market))

    async def get_timings(self, request: Request) -> Response:
        self._raise_fault()
        day = _parse_date(request.path_params["date"])
        sessions = {exchange: self._market.get_calendar(exchange).get_session(day) for exchange in Exchange}
        return build_response([render_timing(exchange, session) for exchange, session in sessions.items() if session])

    async def get_intraday_candles(self, request: Request) -> Response:
        instrument, timeframe = self._parse_candle_request(request)
        today, calendar = self._market.get_today(), self._market.get_calendar(instrument.exchange)
        candles = simulate_minute_history(instrument, calendar, today, today)
        candles = self._market.apply_scripted_prices(
            instrument, candles[candles.timestamp + 60 <= self._market.clock()]
        )
        return build_response(render_candles(resample_candles(candles, timeframe, calendar)))

    async def get_past_candles(self, request: Request) -> Response:
        instrument, timeframe = self._parse_candle_request(request)
        from_day, to_day = _parse_date(request.path_params["from_date"]), _parse_date(request.path_params["to_date"])
        if to_day < from_day:
            raise UpstoxError(HTTPStatus.BAD_REQUEST, "UDAPI1015", "to_date must not be before from_date")
        if to_day - from_day > MAX_SPAN_BY_TIMEFRAME[timeframe]:
            raise UpstoxError(HTTPStatus.BAD_REQUEST, "UDAPI1148", "Invalid date range")

        calendar = self._market.get_calendar(instrument.exchange)
        last_day = min(to_day, self._market.get_today() - timedelta(days=1))
        if timeframe is Timeframe.DAY_1:
            return build_response(render_candles(simulate_daily_history(instrument, calendar, from_day, last_day)))
        candles = simulate_minute_history(instrument, calendar, from_day, last_day)
        return build_response(render_candles(self._market.apply_scripted_prices(instrument, candles)))

    async def authorize_stream(self, request: Request) -> Response:
        self._authenticate_request(request)
        code = secrets.token_urlsafe()
        self._stream_codes.add(code)
        url = request.url_for("market_stream").include_query_params(code=code)
        return build_response({"authorized_redirect_uri": str(url)})

    async def serve_stream(self, websocket: WebSocket) -> None:
        code = websocket.query_params.get("code", "")
        is_authorized = code in self._stream_codes
        self._stream_codes.discard(code)
        if not is_authorized or self._faults.stream is StreamFault.DISCONNECTED:
            await websocket.close()
            return
        await StreamConnection(websocket, self._market, self._faults).serve()

    def _raise_fault(self) -> None:
        if self._faults.http:
            raise UpstoxError(*ERROR_BY_FAULT[self._faults.http])

    def _authenticate_request(self, request: Request) -> None:
        self._raise_fault()
        if request.headers.get("Authorization") != f"Bearer {MARKET_DATA_TOKEN}":
            raise UpstoxError(*ERROR_BY_FAULT[HttpFault.TOKEN_EXPIRED])

    def _parse_candle_request(self, request: Request) -> tuple[SimulatedInstrument, Timeframe]:
        self._authenticate_request(request)
        instrument = self._market.find_by_upstox_key(request.path_params["key"])
        if instrument is None:
            raise UpstoxError(HTTPStatus.BAD_REQUEST, "UDAPI100011", "Invalid Instrument key")
        if request.path_params["unit"] not in TIMEFRAME_BY_UNIT:
            raise UpstoxError(HTTPStatus.BAD_REQUEST, "UDAPI1146", "Invalid unit")
        if request.path_params["interval"] != "1":
            raise UpstoxError(HTTPStatus.BAD_REQUEST, "UDAPI1147", "Invalid interval")
        return instrument, TIMEFRAME_BY_UNIT[request.path_params["unit"]]


def _parse_date(text: str) -> date:
    try:
        return date.fromisoformat(text)
    except ValueError as error:
        raise UpstoxError(HTTPStatus.BAD_REQUEST, "UDAPI1015", "Date should be in valid format: yyyy-mm-dd") from error
