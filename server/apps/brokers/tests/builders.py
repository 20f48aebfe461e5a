from datetime import UTC, datetime
from uuid import uuid4

from apps.brokers.encryption import encrypt_token
from apps.brokers.models import BrokerLink
from engine.markets import Broker

DISTANT_EXPIRY = datetime(2100, 1, 1, tzinfo=UTC)


def create_link(user, broker=Broker.ZERODHA, access_token="access-token", **fields):
    defaults = {"broker_user_id": uuid4().hex, "token_expires_at": DISTANT_EXPIRY}
    return BrokerLink.objects.create(
        user=user, broker=broker, encrypted_access_token=encrypt_token(access_token), **defaults | fields
    )
