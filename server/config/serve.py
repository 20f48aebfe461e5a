"""Serves the API and the WebSocket with uvicorn."""

import argparse
from typing import Any

import uvicorn
from django.conf import settings

# Lets an order that is being sent to a broker finish.
SHUTDOWN_TIMEOUT_SECONDS = 30
# Longer than a proxy's usual 60 s, so that the proxy never reuses a connection that this server is closing.
KEEP_ALIVE_TIMEOUT_SECONDS = 75


def get_uvicorn_options() -> dict[str, Any]:
    return {
        "app": "config.asgi:application",
        "access_log": False,
        "forwarded_allow_ips": settings.TRUSTED_PROXIES,
        "lifespan": "off",
        "log_config": settings.LOGGING,
        "server_header": False,
        "timeout_graceful_shutdown": SHUTDOWN_TIMEOUT_SECONDS,
        "timeout_keep_alive": KEEP_ALIVE_TIMEOUT_SECONDS,
        "ws_max_size": settings.MAX_WEBSOCKET_MESSAGE_BYTES,
    }


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m config.serve", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--workers", type=int, default=1, help="the number of processes")
    return parser.parse_args()


if __name__ == "__main__":
    uvicorn.run(**vars(parse_arguments()), **get_uvicorn_options())
