from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.validation import validate_input
from apps.conditions.catalogue_serializers import IndicatorCatalogueSerializer
from apps.conditions.selectors import describe_draft, get_catalogue
from apps.conditions.serializers import ConditionDescriptionSerializer, DraftConditionSerializer
from engine.conditions import parse_condition
from engine.timeframes import Timeframe


class IndicatorCatalogueView(APIView):
    @extend_schema(responses=IndicatorCatalogueSerializer)
    def get(self, request: Request) -> Response:
        return Response(IndicatorCatalogueSerializer(get_catalogue()).data)


class DescribeConditionView(APIView):
    @extend_schema(request=DraftConditionSerializer, responses=ConditionDescriptionSerializer)
    def post(self, request: Request) -> Response:
        draft = validate_input(DraftConditionSerializer, request.data)
        description = describe_draft(parse_condition(draft["condition"]), Timeframe(draft["timeframe"]))
        return Response(ConditionDescriptionSerializer(description).data)
