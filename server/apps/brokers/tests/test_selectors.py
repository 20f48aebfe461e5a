import pytest

from apps.brokers.errors import BrokerNotLinkedError, BrokerSegmentDisabledError
from apps.brokers.selectors import get_charges_broker, get_link, require_any_link, require_enabled_segment
from apps.brokers.tests.builders import create_link
from engine.markets import Broker, Segment


def test_charges_use_zerodhas_rates_without_a_link(user):
    assert get_charges_broker(user) is Broker.ZERODHA


def test_charges_use_the_first_linked_broker(user):
    create_link(user, Broker.UPSTOX)
    create_link(user, Broker.ZERODHA)

    assert get_charges_broker(user) is Broker.UPSTOX


def test_link_of_another_user_is_not_returned(user, other_user):
    create_link(other_user)

    with pytest.raises(BrokerNotLinkedError):
        get_link(user, Broker.ZERODHA)


def test_user_without_any_link_is_refused(user):
    with pytest.raises(BrokerNotLinkedError):
        require_any_link(user)


def test_upstox_commodities_are_disabled_by_default():
    with pytest.raises(BrokerSegmentDisabledError, match="Upstox does not accept commodity orders"):
        require_enabled_segment(Broker.UPSTOX, Segment.COMMODITY_FUTURE)
