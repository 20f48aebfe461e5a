"""Limits on incoming requests. Redis holds the counts, so all processes share them."""

import ipaddress
import logging

import limits
from django.conf import settings
from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from apps.common.redis import get_redis_client

logger = logging.getLogger(__name__)

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def count_request(rate_setting_name: str, identity: str) -> int:
    """Count one request of `identity`. Return the seconds to wait if it exceeds the setting's rate, and otherwise 0.

    The increment is atomic; DRF's own counter loses concurrent requests.
    """
    rate = limits.parse(getattr(settings, rate_setting_name))
    key = f"throttle:{rate_setting_name}:{identity}"
    pipeline = get_redis_client().pipeline()
    pipeline.incr(key)
    pipeline.expire(key, rate.get_expiry(), nx=True)
    pipeline.ttl(key)
    request_count, _, remaining_seconds = pipeline.execute()
    return max(remaining_seconds, 1) if request_count > rate.amount else 0


def count_request_fail_open(rate_setting_name: str, identity: str) -> int:
    """Like `count_request`, but allows the request while Redis is down, so that a trader can still cancel an order."""
    try:
        return count_request(rate_setting_name, identity)
    except RedisError as error:
        logger.warning("%s is not enforced: %r", rate_setting_name, error)
        return 0


def get_address_identity(client_address: str) -> str:
    """Return an IPv4 address, or the network of an IPv6 address, within which a subscriber can choose any address."""
    if ":" not in client_address:
        return client_address
    interface = ipaddress.IPv6Interface((client_address, IPV6_SUBSCRIBER_PREFIX_LENGTH))
    return str(interface.ipv4_mapped or interface.network)


class FixedWindowThrottle(BaseThrottle):
    """A subclass names the setting that holds its rate, and overrides `get_identity` unless it counts by IP address."""

    rate_setting_name: str
    wait_seconds = 0

    def get_identity(self, request: Request) -> str:
        return get_address_identity(request.META["REMOTE_ADDR"])

    def allow_request(self, request: Request, view: object) -> bool:
        self.wait_seconds = count_request(self.rate_setting_name, self.get_identity(request))
        return self.wait_seconds == 0

    def wait(self) -> float:
        return self.wait_seconds


class DefaultThrottle(FixedWindowThrottle):
    """Applies to every view that declares no stricter throttle."""

    def allow_request(self, request: Request, view: object) -> bool:
        if request.user.is_authenticated:
            self.wait_seconds = count_request_fail_open("USER_REQUEST_RATE", str(request.user.pk))
        else:
            self.wait_seconds = count_request_fail_open("ANONYMOUS_REQUEST_RATE", self.get_identity(request))
        return self.wait_seconds == 0
