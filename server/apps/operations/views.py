from django.contrib import admin
from django.http import HttpRequest, HttpResponse, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from apps.common.exception_handler import build_status_error
from apps.common.throttling import count_request, get_address_identity
from apps.common.views import PublicAPIView
from apps.operations.health import HealthReport, build_health_report
from apps.operations.serializers import HealthReportSerializer

REPORT_RESPONSES = {200: HealthReportSerializer, 503: HealthReportSerializer}


def build_report_response(report: HealthReport, *, is_passing: bool) -> Response:
    status_code = status.HTTP_200_OK if is_passing else status.HTTP_503_SERVICE_UNAVAILABLE
    return Response(HealthReportSerializer(report).data, status_code)


class LivenessView(PublicAPIView):
    throttle_classes = []

    @extend_schema(responses={200: None})
    def get(self, request: Request) -> Response:
        """For a process supervisor: succeeds while this process serves requests."""
        return Response()


class ReadinessView(PublicAPIView):
    # A 429, or a second wait for an unresponsive Redis, would make the load balancer remove every process.
    throttle_classes = []

    @extend_schema(responses=REPORT_RESPONSES)
    def get(self, request: Request) -> Response:
        """For a load balancer: fails only without PostgreSQL, because traders can cancel orders without the rest."""
        report = build_health_report()
        return build_report_response(report, is_passing=report.is_database_reachable)


class HealthView(PublicAPIView):
    @extend_schema(responses=REPORT_RESPONSES)
    def get(self, request: Request) -> Response:
        """For monitoring: fails if PostgreSQL or Redis is down, the feed is stale or a queue is delayed."""
        report = build_health_report()
        return build_report_response(report, is_passing=report.is_healthy)


def throttle_admin_login(request: HttpRequest) -> HttpResponse:
    identity = get_address_identity(request.META["REMOTE_ADDR"])
    if request.method == "POST" and count_request("ADMIN_LOGIN_RATE", identity):
        return HttpResponse("Too many login attempts. Try again later.", status=status.HTTP_429_TOO_MANY_REQUESTS)
    return admin.site.login(request)


def render_error(request: HttpRequest, exception: Exception | None = None, *, status_code: int) -> JsonResponse:
    """Respond in the API's error shape to an error that DRF does not handle, such as an unknown path."""
    return JsonResponse(build_status_error(status_code), status=status_code)
