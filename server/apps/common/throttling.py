from django.conf import settings
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle

from apps.common.redis import get_redis_client


class FixedWindowThrottle(SimpleRateThrottle):
    """Counts requests with an atomic Redis increment; DRF's own counter loses concurrent requests.

    A subclass names the setting that holds its rate, and overrides `get_identity` to count by something other than
    the client's IP address.
    """

    rate_setting_name: str
    duration: int
    num_requests: int

    def get_rate(self) -> str:
        return getattr(settings, self.rate_setting_name)

    def get_identity(self, request: Request) -> str:
        return str(self.get_ident(request))

    def allow_request(self, request: Request, view: object) -> bool:
        key = f"throttle:{type(self).__name__}:{self.get_identity(request)}"
        pipeline = get_redis_client().pipeline()
        pipeline.incr(key)
        pipeline.expire(key, self.duration, nx=True)
        pipeline.ttl(key)
        request_count, _, self.remaining_seconds = pipeline.execute()
        return request_count <= self.num_requests

    def wait(self) -> float:
        return self.remaining_seconds
