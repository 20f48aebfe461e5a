from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from django.conf import settings

from apps.accounts.models import User
from apps.brokers.errors import BrokerNotLinkedError, BrokerSegmentDisabledError
from apps.brokers.models import BrokerLink, get_broker_name
from engine.markets import Broker, Segment

SEGMENT_NAMES = {Segment.EQUITY: "equity", Segment.CURRENCY_FUTURE: "currency", Segment.COMMODITY_FUTURE: "commodity"}


@dataclass(frozen=True)
class PartnerBroker:
    broker: Broker
    segments: list[Segment]
    link: BrokerLink | None


def list_partner_brokers(user: User) -> list[PartnerBroker]:
    link_by_broker = {link.broker: link for link in list_links(user)}
    return [PartnerBroker(broker, get_enabled_segments(broker), link_by_broker.get(broker)) for broker in Broker]


def list_links(user: User) -> list[BrokerLink]:
    """Return the links of `user`, active or expired, in the order in which they were created."""
    return list(BrokerLink.objects.filter(user=user).order_by("created_at"))


def get_link(user: User, broker: str) -> BrokerLink:
    link = BrokerLink.objects.filter(user=user, broker=broker).first()
    if link is None:
        raise BrokerNotLinkedError(f"Link your {get_broker_name(broker)} account to trade.")
    return link


def require_any_link(user: User) -> None:
    if not BrokerLink.objects.filter(user=user).exists():
        raise BrokerNotLinkedError


def get_charges_broker(user: User) -> Broker:
    return get_charges_brokers([user.id])[user.id]


def get_charges_brokers(user_ids: Collection[UUID]) -> dict[UUID, Broker]:
    """Return the broker whose rates apply to each user's simulated trades: the first linked, else Zerodha."""
    rows = BrokerLink.objects.filter(user__in=list(user_ids)).order_by("-created_at").values_list("user", "broker")
    return dict.fromkeys(user_ids, Broker.ZERODHA) | {user_id: Broker(broker) for user_id, broker in rows}


def get_enabled_segments(broker: str) -> list[Segment]:
    return settings.BROKER_SEGMENTS[Broker(broker)]


def require_enabled_segment(broker: str, segment: str) -> None:
    if segment not in get_enabled_segments(broker):
        name = get_broker_name(broker)
        raise BrokerSegmentDisabledError(
            f"{name} does not accept {SEGMENT_NAMES[Segment(segment)]} orders from Niyam. "
            f"Use another broker or the {name} app."
        )
