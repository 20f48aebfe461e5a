from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.requests import get_request_user
from apps.common.pagination import NewestFirstPagination
from apps.common.validation import validate_input
from apps.strategies import services
from apps.strategies.models import Strategy
from apps.strategies.preview import preview_strategy
from apps.strategies.selectors import get_strategy, get_template, list_categories
from apps.strategies.serializers.library import StrategyTemplateSerializer, TemplateCategorySerializer
from apps.strategies.serializers.preview import PreviewStrategySerializer, StrategyPreviewSerializer
from apps.strategies.serializers.strategies import SaveStrategySerializer, StrategySerializer


class LastUpdatedFirstPagination(NewestFirstPagination):
    ordering = "-updated_at"


class StrategyListView(ListAPIView):
    serializer_class = StrategySerializer
    pagination_class = LastUpdatedFirstPagination

    def get_queryset(self) -> QuerySet[Strategy]:
        return get_request_user(self.request).strategies.all()

    @extend_schema(request=SaveStrategySerializer, responses={201: StrategySerializer})
    def post(self, request: Request) -> Response:
        fields = validate_input(SaveStrategySerializer, request.data)
        return respond_created(services.create_strategy(get_request_user(request), fields))


class StrategyView(APIView):
    @extend_schema(responses=StrategySerializer)
    def get(self, request: Request, strategy_id: UUID) -> Response:
        return Response(StrategySerializer(get_strategy(get_request_user(request), strategy_id)).data)

    @extend_schema(request=SaveStrategySerializer, responses=StrategySerializer)
    def put(self, request: Request, strategy_id: UUID) -> Response:
        """Replace the strategy. Its backtests and deployments keep their own copies."""
        fields = validate_input(SaveStrategySerializer, request.data)
        strategy = services.update_strategy(user=get_request_user(request), strategy_id=strategy_id, fields=fields)
        return Response(StrategySerializer(strategy).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, strategy_id: UUID) -> Response:
        services.delete_strategy(get_request_user(request), strategy_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class StrategyDuplicateView(APIView):
    @extend_schema(request=None, responses={201: StrategySerializer})
    def post(self, request: Request, strategy_id: UUID) -> Response:
        return respond_created(services.duplicate_strategy(get_request_user(request), strategy_id))


class StrategyPreviewView(APIView):
    @extend_schema(request=PreviewStrategySerializer, responses=StrategyPreviewSerializer)
    def post(self, request: Request) -> Response:
        """Compute quantities at the last prices, and square-off times, for unsaved settings."""
        preview = preview_strategy(validate_input(PreviewStrategySerializer, request.data))
        return Response(StrategyPreviewSerializer(preview).data)


class LibraryView(APIView):
    @extend_schema(responses=TemplateCategorySerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(TemplateCategorySerializer(list_categories(), many=True).data)


class TemplateView(APIView):
    @extend_schema(responses=StrategyTemplateSerializer)
    def get(self, request: Request, template_id: str) -> Response:
        return Response(StrategyTemplateSerializer(get_template(template_id)).data)


class TemplateUseView(APIView):
    @extend_schema(request=None, responses={201: StrategySerializer})
    def post(self, request: Request, template_id: str) -> Response:
        """Copy the template to the user's strategies as a draft."""
        return respond_created(services.copy_template(get_request_user(request), get_template(template_id)))


def respond_created(strategy: Strategy) -> Response:
    return Response(StrategySerializer(strategy).data, status=status.HTTP_201_CREATED)
