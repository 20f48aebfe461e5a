from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.validation import validate_input
from apps.market.selectors import get_group_members, list_groups, search_instruments
from apps.market.serializers import (
    GroupNameSerializer,
    InstrumentGroupSerializer,
    InstrumentSearchSerializer,
    InstrumentSerializer,
)


class InstrumentSearchView(APIView):
    @extend_schema(parameters=[InstrumentSearchSerializer], responses=InstrumentSerializer(many=True))
    def get(self, request: Request) -> Response:
        instruments = search_instruments(**validate_input(InstrumentSearchSerializer, request.query_params))
        return Response(InstrumentSerializer(instruments, many=True).data)


class InstrumentGroupListView(APIView):
    @extend_schema(responses=InstrumentGroupSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(InstrumentGroupSerializer(list_groups(), many=True).data)


class GroupMemberListView(APIView):
    @extend_schema(parameters=[GroupNameSerializer], responses=InstrumentSerializer(many=True))
    def get(self, request: Request) -> Response:
        members = get_group_members(**validate_input(GroupNameSerializer, request.query_params))
        return Response(InstrumentSerializer(members, many=True).data)
