from typing import Any

from django.dispatch import receiver

from apps.brokers.events import link_deleting
from apps.brokers.models import BrokerLink
from apps.market.events import split_applied
from apps.market.models import Instrument
from apps.orders.errors import WorkingOrdersError
from apps.orders.paper import rescale_paper_positions
from apps.orders.selectors import select_working_orders
from engine.ist import to_datetime


@receiver(split_applied)
def handle_split(instrument: Instrument, price_ratio: float, before_timestamp: int, **_: Any) -> None:
    rescale_paper_positions(instrument, price_ratio=price_ratio, opened_before=to_datetime(before_timestamp))


@receiver(link_deleting)
def check_no_working_orders(link: BrokerLink, **_: Any) -> None:
    if select_working_orders(link).exists():
        raise WorkingOrdersError
