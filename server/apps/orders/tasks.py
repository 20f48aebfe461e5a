import logging

from celery import shared_task
from django.core.cache import cache
from django.db.models import Exists, OuterRef

from apps.brokers.models import BrokerLink
from apps.common.errors import ApplicationError
from apps.orders.models import Order
from apps.orders.reconciliation import expire_orders, reconcile_link_orders
from apps.orders.selectors import build_polling_filter

logger = logging.getLogger(__name__)

LOCK_TIMEOUT_SECONDS = 15


@shared_task
def schedule_reconciliation() -> None:
    """Queue one order book read for each broker account that has working or missing orders."""
    expire_orders()
    polled_orders = Order.objects.filter(build_polling_filter(), user=OuterRef("user"), broker=OuterRef("broker"))
    for link in BrokerLink.objects.filter(Exists(polled_orders)):
        if link.is_active:
            reconcile_orders.delay(str(link.id))


@shared_task(expires=LOCK_TIMEOUT_SECONDS)
def reconcile_orders(link_id: str) -> None:
    link = BrokerLink.objects.filter(id=link_id).first()
    # The lock keeps one slow account from occupying every worker. Correctness does not depend on it.
    lock_key = f"orders:reconciliation:{link_id}"
    if link is None or not cache.add(lock_key, True, LOCK_TIMEOUT_SECONDS):
        return
    try:
        reconcile_link_orders(link)
    except ApplicationError as error:
        logger.warning("Order book read failed for link_id=%s: %s", link_id, error.default_code)
    finally:
        cache.delete(lock_key)
