from collections.abc import Iterator
from contextlib import contextmanager

from apps.brokers.clients import get_trading_client
from apps.brokers.errors import BrokerNotLinkedError
from apps.brokers.models import BrokerLink
from apps.brokers.refusals import translate_broker_errors
from apps.brokers.selectors import get_link
from apps.orders.models import Order
from integrations.broker import BrokerClient


def get_order_link(order: Order) -> BrokerLink:
    """Return the link to the broker account that holds `order`, and never one to another account."""
    link = get_link(order.user, order.broker)
    if link.broker_user_id != order.broker_user_id:
        raise BrokerNotLinkedError(f"This order belongs to account {order.broker_user_id}. Link that account first.")
    return link


@contextmanager
def open_trading_client(order: Order, access_token: str) -> Iterator[BrokerClient]:
    """Yield a client for the account of `order`. An `IntegrationError` leaves the block as an `ApplicationError`."""
    link = get_order_link(order)
    with translate_broker_errors(link):
        yield get_trading_client(link, access_token)
