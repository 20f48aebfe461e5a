"""Sends requests through uvicorn's middleware, configured as `config.serve` does."""

import httpx
import pytest
import uvicorn
from django.core.handlers.asgi import ASGIHandler

from config.serve import get_uvicorn_options

PROXY_ADDRESS = "192.0.2.1"
CLIENT_ADDRESS = "203.0.113.7"


@pytest.fixture(autouse=True)
def configure_proxy(settings, caplog):
    settings.TRUSTED_PROXIES = [PROXY_ADDRESS]
    settings.SECURE_SSL_REDIRECT = True
    caplog.set_level("INFO", "apps.operations.middleware")


async def send_request(path, *, peer_address, headers=None):
    config = uvicorn.Config(**get_uvicorn_options() | {"app": ASGIHandler(), "log_config": None})
    config.load()
    transport = httpx.ASGITransport(config.loaded_app, client=(peer_address, 50_000))
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        return await client.get(path, headers=headers)


async def test_client_address_is_the_one_that_the_trusted_proxy_appended(caplog):
    headers = {"X-Forwarded-For": f"198.51.100.1, {CLIENT_ADDRESS}"}

    await send_request("/health/live", peer_address=PROXY_ADDRESS, headers=headers)

    assert caplog.records[-1].client_address == CLIENT_ADDRESS


async def test_client_cannot_choose_its_own_address(caplog):
    await send_request("/health/live", peer_address=CLIENT_ADDRESS, headers={"X-Forwarded-For": "198.51.100.1"})

    assert caplog.records[-1].client_address == CLIENT_ADDRESS


async def test_request_that_reached_the_proxy_over_https_is_served():
    response = await send_request("/strategies", peer_address=PROXY_ADDRESS, headers={"X-Forwarded-Proto": "https"})

    assert response.json()["code"] == "not_authenticated"


async def test_client_cannot_claim_https():
    response = await send_request("/strategies", peer_address=CLIENT_ADDRESS, headers={"X-Forwarded-Proto": "https"})

    assert response.headers["Location"] == "https://testserver/strategies"
