from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.validation import validate_input
from apps.market.futures import resolve_contract
from apps.market.selectors import search_instruments
from apps.technicals.charts import load_focus_page, load_latest_page, load_page
from apps.technicals.serializers import (
    CandlePageSerializer,
    CandlesQuerySerializer,
    OverviewQuerySerializer,
    OverviewRowSerializer,
    TechnicalsQuerySerializer,
    TechnicalsSerializer,
)
from apps.technicals.summaries import get_overview, get_technicals


class TechnicalsView(APIView):
    @extend_schema(parameters=[TechnicalsQuerySerializer], responses=TechnicalsSerializer)
    def get(self, request: Request) -> Response:
        query = validate_input(TechnicalsQuerySerializer, request.query_params)
        return Response(TechnicalsSerializer(get_technicals(query["symbol"], query["tf"])).data)


class OverviewView(APIView):
    @extend_schema(parameters=[OverviewQuerySerializer], responses=OverviewRowSerializer(many=True))
    def get(self, request: Request) -> Response:
        query = validate_input(OverviewQuerySerializer, request.query_params)
        instruments = search_instruments(segment=query["segment"], is_undated=True)
        return Response(OverviewRowSerializer(get_overview(instruments), many=True).data)


class CandlesView(APIView):
    @extend_schema(parameters=[CandlesQuerySerializer], responses=CandlePageSerializer)
    def get(self, request: Request) -> Response:
        query = validate_input(CandlesQuerySerializer, request.query_params)
        instrument, timeframe, operands = query["symbol"], query["tf"], query["indicators"]
        if "before" in query:
            page = load_page(resolve_contract(instrument), timeframe, operands, before=query["before"])
        elif "focus_start" in query:
            page = load_focus_page(
                instrument, timeframe, operands, focus_start=query["focus_start"], focus_end=query["focus_end"]
            )
        else:
            page = load_latest_page(instrument, timeframe, operands)
        return Response(CandlePageSerializer(page).data)
