from rest_framework.permissions import AllowAny
from rest_framework.views import APIView


class PublicAPIView(APIView):
    """An endpoint that needs no session, and ignores an expired one."""

    authentication_classes = []
    permission_classes = [AllowAny]
