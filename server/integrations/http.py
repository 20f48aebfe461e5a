"""Sends one HTTP request and decides whether a failure leaves its outcome unknown. Nothing here retries."""

import logging
from collections.abc import Callable
from http import HTTPStatus
from http.cookiejar import CookieJar, DefaultCookiePolicy
from typing import Any, TypeVar

import httpx

from integrations.errors import IntegrationError, RateLimitedError, TemporaryError, UnknownOutcomeError

Result = TypeVar("Result")
JsonObject = dict[str, Any]

# The app abandons a request after 15 seconds.
TIMEOUT = httpx.Timeout(7, connect=3, pool=3)
# These occur before any byte of the request is sent.
CONNECTION_ERRORS = (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout)
PARSE_ERRORS = (ArithmeticError, AttributeError, LookupError, TypeError, ValueError)


def create_http_client(transport: httpx.BaseTransport | None = None) -> httpx.Client:
    logging.getLogger("httpx").addFilter(_remove_query_strings)
    # One client serves every user, so it must not keep the cookies of any of them.
    return httpx.Client(
        timeout=TIMEOUT, cookies=CookieJar(DefaultCookiePolicy(allowed_domains=[])), transport=transport
    )


def send_request(
    http_client: httpx.Client,
    request: httpx.Request,
    *,
    parse_body: Callable[[Any], Result],
    classify_error: Callable[[int, Any], IntegrationError],
    is_order_write: bool = False,
) -> Result:
    """Return `parse_body(json)` for a 2xx response, and raise `classify_error(status_code, json)` for a 4xx.

    An ambiguous failure raises `UnknownOutcomeError` if `is_order_write`, and `TemporaryError` otherwise.
    """
    try:
        return _parse_response(_send(http_client, request), parse_body, classify_error)
    except UnknownOutcomeError as error:
        if is_order_write:
            raise
        raise TemporaryError(str(error)) from error


def download_text(http_client: httpx.Client, request: httpx.Request) -> str:
    try:
        return http_client.send(request).raise_for_status().text
    except httpx.HTTPError as error:
        raise TemporaryError(f"{request.method} {request.url.path} failed: {error}") from error


def _remove_query_strings(record: logging.LogRecord) -> bool:
    """httpx logs each URL, and Kite's logout takes the access token in its query string."""
    if isinstance(record.args, tuple):
        record.args = tuple(arg.copy_with(query=None) if isinstance(arg, httpx.URL) else arg for arg in record.args)
    return True


def _send(http_client: httpx.Client, request: httpx.Request) -> httpx.Response:
    try:
        return http_client.send(request)
    except httpx.RequestError as error:
        error_class = TemporaryError if isinstance(error, CONNECTION_ERRORS) else UnknownOutcomeError
        raise error_class(f"{request.method} {request.url.path} raised {type(error).__name__}") from error


def _parse_response(
    response: httpx.Response,
    parse_body: Callable[[Any], Result],
    classify_error: Callable[[int, Any], IntegrationError],
) -> Result:
    summary = f"{response.request.method} {response.request.url.path} returned HTTP {response.status_code}"
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        raise RateLimitedError(summary)
    try:
        if response.is_success:
            return parse_body(response.json())
        if response.is_client_error and response.status_code != HTTPStatus.REQUEST_TIMEOUT:
            raise classify_error(response.status_code, response.json())
    except PARSE_ERRORS as error:
        raise UnknownOutcomeError(f"{summary} with an unparsable body") from error
    raise UnknownOutcomeError(summary)
