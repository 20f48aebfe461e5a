from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.requests import get_request_user
from apps.common.validation import validate_input
from apps.referrals.selectors import get_referral_summary
from apps.referrals.serializers import ReferralCodeSerializer, ReferralSummarySerializer
from apps.referrals.services import enter_referral_code


class ReferralsView(APIView):
    @extend_schema(responses=ReferralSummarySerializer)
    def get(self, request: Request) -> Response:
        """Return the user's referral code and counts."""
        return Response(ReferralSummarySerializer(get_referral_summary(get_request_user(request))).data)

    @extend_schema(request=ReferralCodeSerializer, responses=ReferralSummarySerializer)
    def post(self, request: Request) -> Response:
        """Enter the code of the user's referrer."""
        enter_referral_code(get_request_user(request), **validate_input(ReferralCodeSerializer, request.data))
        return self.get(request)
