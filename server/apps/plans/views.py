from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.requests import get_request_user
from apps.plans.serializers import PlanSerializer
from apps.plans.services import get_plan_status


class PlanView(APIView):
    @extend_schema(responses=PlanSerializer)
    def get(self, request: Request) -> Response:
        """Return the plan in force now."""
        return Response(PlanSerializer(get_plan_status(get_request_user(request))).data)
