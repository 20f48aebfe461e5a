import json
import logging
import time
from collections.abc import Callable
from http import HTTPStatus

from asgiref.typing import ASGIReceiveCallable, ASGIReceiveEvent, ASGISendCallable, HTTPScope
from django.conf import settings
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest, HttpResponse
from django.utils.functional import SimpleLazyObject

from apps.common.exception_handler import build_status_error

logger = logging.getLogger(__name__)

Handler = Callable[[HttpRequest], HttpResponse]


def log_requests(get_response: Handler) -> Handler:
    """Django middleware that logs one line for each request, without its query string, headers or body."""

    def log_request(request: HttpRequest) -> HttpResponse:
        start_time = time.monotonic()
        response = get_response(request)
        fields = {
            "method": request.method,
            "path": request.path,
            "status_code": response.status_code,
            "duration_ms": round(1000 * (time.monotonic() - start_time)),
            "client_address": request.META.get("REMOTE_ADDR"),
            # DRF replaces the lazy user when it authenticates. Evaluating the lazy one would query the database.
            "user_id": None if isinstance(request.user, SimpleLazyObject) else request.user.pk,
        }
        logger.info("%s %s returned %d", request.method, request.path, response.status_code, extra=fields)
        return response

    return log_request


def disable_caching(get_response: Handler) -> Handler:
    """Django middleware that defaults to `Cache-Control: no-store`. Phones write other responses to a disk cache."""

    def add_cache_control(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response

    return add_cache_control


class BodySizeLimitMiddleware:
    """ASGI middleware that refuses an oversized body while it arrives. Django first writes all of it to disk."""

    def __init__(self, application: ASGIHandler) -> None:
        self.application = application

    async def __call__(self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable) -> None:
        byte_count = 0

        async def receive_within_limit() -> ASGIReceiveEvent:
            nonlocal byte_count
            message = await receive()
            if message["type"] == "http.request":
                byte_count += len(message.get("body", b""))
            if byte_count <= settings.DATA_UPLOAD_MAX_MEMORY_SIZE:
                return message
            await send_error(send, HTTPStatus.REQUEST_ENTITY_TOO_LARGE)
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)


async def send_error(send: ASGISendCallable, status_code: int) -> None:
    body = json.dumps(build_status_error(status_code)).encode()
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": status_code, "headers": headers, "trailers": False})
    await send({"type": "http.response.body", "body": body, "more_body": False})
