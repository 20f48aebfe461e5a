"""Creates broker clients. Reading uses the server's copy of a token; trading requires the phone's copy."""

from functools import cache

import httpx
from django.conf import settings
from django.utils.crypto import constant_time_compare

from apps.brokers.encryption import decrypt_token
from apps.brokers.errors import BrokerTokenExpiredError
from apps.brokers.models import BrokerLink, get_broker_name
from apps.brokers.refusals import build_expiry_error, mark_link_expired
from apps.common.rate_limits import get_rate_limiter
from engine.markets import Broker
from integrations.broker import AppCredentials, BrokerClient, BrokerGateway, BrokerReader
from integrations.http import create_http_client
from integrations.kite.gateway import KiteGateway
from integrations.upstox.gateway import UpstoxGateway

# Long enough for a per-second window to reopen. An order is refused rather than sent later at another price.
RATE_LIMIT_WAIT_SECONDS = 1.5


@cache
def get_http_client() -> httpx.Client:
    return create_http_client()


def get_gateway(broker: str) -> BrokerGateway:
    if Broker(broker) is Broker.ZERODHA:
        return KiteGateway(
            http_client=get_http_client(),
            rate_limiter=get_rate_limiter(RATE_LIMIT_WAIT_SECONDS),
            credentials=AppCredentials(
                api_key=settings.KITE_API_KEY,
                api_secret=settings.KITE_API_SECRET,
                redirect_url=settings.KITE_REDIRECT_URL,
            ),
            api_url=settings.KITE_API_URL,
            web_url=settings.KITE_WEB_URL,
        )
    return UpstoxGateway(
        http_client=get_http_client(),
        rate_limiter=get_rate_limiter(RATE_LIMIT_WAIT_SECONDS),
        credentials=AppCredentials(
            api_key=settings.UPSTOX_API_KEY,
            api_secret=settings.UPSTOX_API_SECRET,
            redirect_url=settings.UPSTOX_REDIRECT_URL,
        ),
        api_url=settings.UPSTOX_API_URL,
        order_api_url=settings.UPSTOX_ORDER_API_URL,
    )


def get_reader(link: BrokerLink) -> BrokerReader:
    return _create_client(link, _get_stored_token(link))


def get_trading_client(link: BrokerLink, presented_token: str) -> BrokerClient:
    """Return a client that can place and cancel orders, if `presented_token` is the current token of `link`.

    A mismatch leaves the link active, because another phone holds the current token.
    """
    if not constant_time_compare(presented_token, _get_stored_token(link)):
        raise BrokerTokenExpiredError(f"Log in to {get_broker_name(link.broker)} on this phone to trade.")
    return _create_client(link, presented_token)


def revoke_token(link: BrokerLink) -> None:
    access_token = decrypt_token(link.encrypted_access_token)
    if access_token is not None:
        _create_client(link, access_token).log_out()


def _get_stored_token(link: BrokerLink) -> str:
    access_token = decrypt_token(link.encrypted_access_token) if link.is_active else None
    if access_token is None:
        mark_link_expired(link)
        raise build_expiry_error(link.broker)
    return access_token


def _create_client(link: BrokerLink, access_token: str) -> BrokerClient:
    return get_gateway(link.broker).create_client(account_id=link.broker_user_id, access_token=access_token)
