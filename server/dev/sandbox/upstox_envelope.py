"""Upstox's success and error envelopes."""

from starlette.requests import Request
from starlette.responses import JSONResponse, Response


class UpstoxError(Exception):
    def __init__(self, status_code: int, error_code: str, message: str) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.error_code = error_code


def render_success(data: object) -> Response:
    return JSONResponse({"status": "success", "data": data})


async def render_error(request: Request, error: Exception) -> Response:
    """The Starlette exception handler of `UpstoxError`."""
    assert isinstance(error, UpstoxError)
    problem = {"error_code": error.error_code, "errorCode": error.error_code, "message": str(error)}
    return JSONResponse({"status": "error", "errors": [problem]}, error.status_code)
