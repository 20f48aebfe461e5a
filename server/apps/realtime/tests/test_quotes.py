import asyncio
import time
from datetime import time as time_of_day

import pytest
from channels.db import database_sync_to_async

from apps.common.redis import get_redis_client
from apps.market.quotes import get_quotes_channel
from apps.market.tests.builders import create_dynamic_contract, create_future, create_instrument, set_quote
from apps.realtime.consumers import CLOSE_CODE_BAD_MESSAGE
from apps.realtime.messages import MAX_SUBSCRIBED_SYMBOL_COUNT, QuotesMessage
from apps.realtime.tests.sockets import receive_close_code
from dev.sandbox.market.tests.fixtures import START_TIME, TODAY
from engine.ist import to_timestamp

pytestmark = pytest.mark.django_db(transaction=True)

publish_price = database_sync_to_async(set_quote)


@pytest.fixture(autouse=True)
def open_market(time_machine, monkeypatch):
    time_machine.move_to(START_TIME, tick=True)
    monkeypatch.setattr("apps.realtime.quote_hub.STATUS_POLL_INTERVAL_SECONDS", 0.1)


@pytest.fixture
def equities(open_market):
    equities = [create_instrument("M&M"), create_instrument("BAJAJ-AUTO")]
    for equity in equities:
        set_quote(equity, 100)
    return equities


@pytest.fixture
def contract(open_market):
    create_dynamic_contract("CRUDEOILM")
    contract = create_future("CRUDEOILM")
    set_quote(contract, 6_000)
    return contract


async def wait_for_redis_subscribers(expected_count):
    async with asyncio.timeout(5):
        while get_redis_client().pubsub_numsub(get_quotes_channel())[0][1] != expected_count:
            await asyncio.sleep(0.01)


async def receive_quotes(socket, field="last_price"):
    message = await socket.receive_json_from(timeout=5)
    assert QuotesMessage(data=message).is_valid()
    return {quote["symbol"]: quote[field] for quote in message["quotes"]}


async def subscribe_symbols(socket, *symbols):
    await socket.send_json_to({"type": "subscribe_quotes", "symbols": symbols})
    await wait_for_redis_subscribers(1)
    return await receive_quotes(socket)


async def test_subscription_starts_with_the_current_prices_of_known_symbols(socket, equities):
    assert await subscribe_symbols(socket, "M&M", "BAJAJ-AUTO", "UNKNOWN") == {"M&M": 100, "BAJAJ-AUTO": 100}


async def test_only_the_latest_subscription_is_served(socket, equities):
    await subscribe_symbols(socket, "M&M")
    await subscribe_symbols(socket, "BAJAJ-AUTO")

    for equity in equities:
        await publish_price(equity, 101)

    assert await receive_quotes(socket) == {"BAJAJ-AUTO": 101}


async def test_dynamic_symbol_follows_its_current_contract(socket, contract):
    await subscribe_symbols(socket, "CRUDEOILM-FUT")

    await publish_price(contract, 6_001)

    assert await receive_quotes(socket) == {"CRUDEOILM-FUT": 6_001}


async def test_rapid_ticks_arrive_as_at_most_four_messages_a_second(socket, equities):
    await subscribe_symbols(socket, "M&M")
    start_time = time.monotonic()

    for price in range(101, 131):
        await publish_price(equities[0], price)
        await asyncio.sleep(0.01)
    message_count = 1
    while await receive_quotes(socket) != {"M&M": 130}:
        message_count += 1

    assert message_count <= 1 + 4 * (time.monotonic() - start_time)


@pytest.mark.parametrize(("clock_time", "state"), [(time_of_day(10, 1), "stale"), (time_of_day(15, 30), "closed")])
async def test_change_of_market_state_is_sent_without_a_tick(socket, equities, time_machine, clock_time, state):
    await subscribe_symbols(socket, "M&M")

    time_machine.move_to(to_timestamp(TODAY, clock_time))

    assert await receive_quotes(socket, "state") == {"M&M": state}


async def test_too_many_symbols_close_the_connection(socket):
    symbols = [f"STOCK{index}" for index in range(MAX_SUBSCRIBED_SYMBOL_COUNT + 1)]

    await socket.send_json_to({"type": "subscribe_quotes", "symbols": symbols})

    assert await receive_close_code(socket) == CLOSE_CODE_BAD_MESSAGE


async def test_last_disconnection_ends_the_redis_subscription(socket, equities):
    await subscribe_symbols(socket, "M&M")

    await socket.disconnect()

    await wait_for_redis_subscribers(0)
