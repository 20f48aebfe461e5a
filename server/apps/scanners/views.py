from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.requests import get_request_user
from apps.common.validation import validate_input
from apps.scanners import saved_lists, services
from apps.scanners.forecast import forecast_live_runs
from apps.scanners.models import Scanner, ScanRun
from apps.scanners.pasted_symbols import parse_pasted_symbols
from apps.scanners.selectors import get_run, get_saved_list, get_scanner, list_templates, select_scanners
from apps.scanners.serializers.runs import ScanRunSerializer, ScanRunSummarySerializer
from apps.scanners.serializers.scanners import (
    GoLiveSerializer,
    LiveForecastSerializer,
    SaveScannerSerializer,
    ScannerFilterSerializer,
    ScannerSerializer,
    ScannerTemplateSerializer,
)
from apps.scanners.serializers.universes import (
    PastedSymbolsSerializer,
    PastedTextSerializer,
    SavedListSerializer,
    SaveListSerializer,
    UniverseOptionSerializer,
)
from apps.scanners.universes import list_universe_options


@extend_schema_view(get=extend_schema(parameters=[ScannerFilterSerializer]))
class ScannerListView(ListAPIView):
    serializer_class = ScannerSerializer

    def get_queryset(self) -> QuerySet[Scanner]:
        filters = validate_input(ScannerFilterSerializer, self.request.query_params)
        return select_scanners(get_request_user(self.request)).filter(**filters)

    @extend_schema(request=SaveScannerSerializer, responses={201: ScannerSerializer})
    def post(self, request: Request) -> Response:
        fields = validate_input(SaveScannerSerializer, request.data)
        scanner = services.define_scanner(get_request_user(request), fields)
        return respond_with_scanner(request, scanner.id, status.HTTP_201_CREATED)


class ScannerView(APIView):
    @extend_schema(responses=ScannerSerializer)
    def get(self, request: Request, scanner_id: UUID) -> Response:
        return respond_with_scanner(request, scanner_id)

    @extend_schema(request=SaveScannerSerializer, responses=ScannerSerializer)
    def put(self, request: Request, scanner_id: UUID) -> Response:
        """Replace the scanner's definition. Its earlier runs keep their own copies."""
        fields = validate_input(SaveScannerSerializer, request.data)
        services.define_scanner(get_request_user(request), fields, scanner_id)
        return respond_with_scanner(request, scanner_id)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, scanner_id: UUID) -> Response:
        services.delete_scanner(get_request_user(request), scanner_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ScannerLiveView(APIView):
    @extend_schema(request=GoLiveSerializer, responses=ScannerSerializer)
    def put(self, request: Request, scanner_id: UUID) -> Response:
        services.start_live(get_request_user(request), scanner_id, **validate_input(GoLiveSerializer, request.data))
        return respond_with_scanner(request, scanner_id)

    @extend_schema(responses={200: ScannerSerializer})
    def delete(self, request: Request, scanner_id: UUID) -> Response:
        services.stop_live(get_request_user(request), scanner_id)
        return respond_with_scanner(request, scanner_id)


class LiveForecastView(APIView):
    @extend_schema(responses=LiveForecastSerializer)
    def get(self, request: Request, scanner_id: UUID) -> Response:
        """Predict, for each interval, when the daily quota would run out if the scanner went live now."""
        forecast = forecast_live_runs(get_scanner(get_request_user(request), scanner_id))
        return Response(LiveForecastSerializer(forecast).data)


class ScanRunListView(ListAPIView):
    serializer_class = ScanRunSummarySerializer

    def get_queryset(self) -> QuerySet[ScanRun]:
        scanner = get_scanner(get_request_user(self.request), self.kwargs["scanner_id"])
        return scanner.runs.defer("conditions", "matches", "skipped_symbols")

    @extend_schema(request=None, responses={201: ScanRunSerializer})
    def post(self, request: Request, scanner_id: UUID) -> Response:
        """Scan now. Only a successful scan counts toward the daily quota."""
        run = services.run_scanner(get_request_user(request), scanner_id)
        return Response(ScanRunSerializer(run).data, status=status.HTTP_201_CREATED)


class ScanRunView(APIView):
    @extend_schema(responses=ScanRunSerializer)
    def get(self, request: Request, run_id: UUID) -> Response:
        return Response(ScanRunSerializer(get_run(get_request_user(request), run_id)).data)


class ScannerTemplateListView(APIView):
    @extend_schema(responses=ScannerTemplateSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(ScannerTemplateSerializer(list_templates(), many=True).data)


class UniverseListView(APIView):
    @extend_schema(responses=UniverseOptionSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(UniverseOptionSerializer(list_universe_options(get_request_user(request)), many=True).data)


class SavedListCreateView(APIView):
    @extend_schema(request=SaveListSerializer, responses={201: SavedListSerializer})
    def post(self, request: Request) -> Response:
        fields = validate_input(SaveListSerializer, request.data)
        saved_list = saved_lists.create_saved_list(get_request_user(request), **fields)
        return Response(SavedListSerializer(saved_list).data, status=status.HTTP_201_CREATED)


class SavedListView(APIView):
    @extend_schema(responses=SavedListSerializer)
    def get(self, request: Request, list_id: UUID) -> Response:
        return Response(SavedListSerializer(get_saved_list(get_request_user(request), list_id)).data)

    @extend_schema(request=SaveListSerializer, responses=SavedListSerializer)
    def put(self, request: Request, list_id: UUID) -> Response:
        fields = validate_input(SaveListSerializer, request.data)
        saved_list = saved_lists.update_saved_list(get_request_user(request), list_id, **fields)
        return Response(SavedListSerializer(saved_list).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, list_id: UUID) -> Response:
        saved_lists.delete_saved_list(get_request_user(request), list_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ParseSymbolsView(APIView):
    @extend_schema(request=PastedTextSerializer, responses=PastedSymbolsSerializer)
    def post(self, request: Request) -> Response:
        """Find the symbols in pasted text. Nothing is saved."""
        pasted_symbols = parse_pasted_symbols(**validate_input(PastedTextSerializer, request.data))
        return Response(PastedSymbolsSerializer(pasted_symbols).data)


def respond_with_scanner(request: Request, scanner_id: UUID, status_code: int = status.HTTP_200_OK) -> Response:
    return Response(ScannerSerializer(get_scanner(get_request_user(request), scanner_id)).data, status=status_code)
