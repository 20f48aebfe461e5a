import pytest
from channels.db import database_sync_to_async

from apps.common.redis import get_redis_client
from apps.common.websocket import send_user_message, send_user_messages
from apps.realtime.consumers import CLOSE_CODE_UNAVAILABLE
from apps.realtime.messages import PongMessage
from apps.realtime.redis_subscription import HEALTH_CHECK_SECONDS
from apps.realtime.tests.sockets import receive_close_code

pytestmark = pytest.mark.django_db(transaction=True)


def disconnect_redis_subscribers():
    redis = get_redis_client()
    database_index = redis.client_info()["db"]
    for client in redis.client_list("pubsub"):
        if int(client["db"]) == database_index:
            redis.client_kill(client["addr"])


async def test_user_receives_their_messages(socket, user):
    await database_sync_to_async(send_user_message)(user.id, PongMessage({}))

    assert await socket.receive_json_from(timeout=5) == {"type": "pong"}


async def test_user_does_not_receive_messages_for_another_user(socket, other_user):
    await database_sync_to_async(send_user_message)(other_user.id, PongMessage({}))

    assert await socket.receive_nothing()


async def test_burst_of_messages_arrives_whole(socket, user):
    await database_sync_to_async(send_user_messages)([(user.id, PongMessage({}))] * 1000)

    assert [await socket.receive_json_from(timeout=5) for _ in range(1000)] == [{"type": "pong"}] * 1000


async def test_idle_connection_stays_open(socket):
    assert await socket.receive_nothing(timeout=HEALTH_CHECK_SECONDS + 1)


async def test_lost_redis_subscription_closes_the_connection(socket):
    disconnect_redis_subscribers()

    assert await receive_close_code(socket) == CLOSE_CODE_UNAVAILABLE
