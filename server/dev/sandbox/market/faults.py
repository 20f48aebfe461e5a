from dataclasses import dataclass
from enum import StrEnum


class StreamFault(StrEnum):
    DISCONNECTED = "disconnected"
    SILENT = "silent"


class HttpFault(StrEnum):
    TOKEN_EXPIRED = "token_expired"
    RATE_LIMITED = "rate_limited"
    SERVER_ERROR = "server_error"


@dataclass
class MarketFaults:
    """The faults that are in force until a test clears them."""

    stream: StreamFault | None = None
    http: HttpFault | None = None
