import gzip
import json
import zlib
from collections.abc import Callable, Collection
from contextlib import AbstractContextManager
from datetime import date, timedelta
from functools import partial
from operator import itemgetter
from typing import Any, NamedTuple
from urllib.parse import quote

import httpx

from engine.candles import Candles, concatenate_candles
from engine.markets import Broker
from engine.timeframes import Timeframe
from integrations.errors import TemporaryError
from integrations.http import PARSE_ERRORS, Result
from integrations.market_data import Listing, ScheduledDay, TickStream
from integrations.upstox.market_parsing import parse_candles, parse_holidays, parse_listings, parse_sessions
from integrations.upstox.market_stream import open_tick_stream
from integrations.upstox.transport import UpstoxTransport


class Interval(NamedTuple):
    path: str
    first_available_day: date
    max_span: timedelta


INTERVAL_BY_TIMEFRAME = {
    Timeframe.MINUTE_1: Interval("minutes/1", date(2022, 1, 1), timedelta(days=28)),
    Timeframe.DAY_1: Interval("days/1", date(2000, 1, 1), timedelta(days=3_650)),
}


class UpstoxMarketData:
    """Upstox as a `MarketDataSource`."""

    broker = Broker.UPSTOX
    max_subscription_count = 2_000

    def __init__(self, transport: UpstoxTransport, *, api_url: str, instruments_url: str) -> None:
        self._transport = transport
        self._api_url = api_url
        self._instruments_url = instruments_url

    def fetch_listings(self) -> list[Listing]:
        # The master is a static file on another host, which must not receive the token.
        try:
            response = self._transport.http_client.get(self._instruments_url).raise_for_status()
            return parse_listings(json.loads(gzip.decompress(response.content)))
        except (httpx.HTTPError, EOFError, gzip.BadGzipFile, zlib.error, *PARSE_ERRORS) as error:
            raise TemporaryError(f"Reading {self._instruments_url} raised {error!r}") from error

    def fetch_holidays(self) -> list[ScheduledDay]:
        return self._fetch_data("/v2/market/holidays", endpoint="holidays", parse_data=parse_holidays)

    def fetch_sessions(self, day: date) -> list[ScheduledDay]:
        path = f"/v2/market/timings/{day}"
        return self._fetch_data(path, endpoint="timings", parse_data=partial(parse_sessions, day))

    def fetch_past_candles(self, key: str, timeframe: Timeframe, first_day: date, last_day: date) -> Candles:
        interval = INTERVAL_BY_TIMEFRAME[timeframe]
        parts = []
        from_day = max(first_day, interval.first_available_day)
        while from_day <= last_day:
            to_day = min(from_day + interval.max_span - timedelta(days=1), last_day)
            path = f"/v3/historical-candle/{quote(key)}/{interval.path}/{to_day}/{from_day}"
            parts.append(self._fetch_data(path, endpoint="candles", parse_data=parse_candles))
            from_day += interval.max_span
        return concatenate_candles(parts)

    def fetch_intraday_candles(self, key: str, timeframe: Timeframe) -> Candles:
        path = f"/v3/historical-candle/intraday/{quote(key)}/{INTERVAL_BY_TIMEFRAME[timeframe].path}"
        return self._fetch_data(path, endpoint="intraday-candles", parse_data=parse_candles)

    def open_stream(self, keys: Collection[str]) -> AbstractContextManager[TickStream]:
        path = "/v3/feed/market-data-feed/authorize"
        authorized_url = self._fetch_data(path, endpoint="stream", parse_data=itemgetter("authorized_redirect_uri"))
        return open_tick_stream(authorized_url, keys)

    def _fetch_data(self, path: str, *, endpoint: str, parse_data: Callable[[Any], Result]) -> Result:
        return self._transport.send("GET", self._api_url + path, endpoint=endpoint, parse_data=parse_data)
