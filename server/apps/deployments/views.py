from uuid import UUID

from django.db.models import QuerySet
from django.http import Http404
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.generics import GenericAPIView, ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.requests import get_request_user
from apps.brokers.requests import BROKER_TOKEN_PARAMETER, get_presented_token
from apps.common.validation import validate_input
from apps.deployments import execution, explanations, lifecycle, reports, risk, selectors
from apps.deployments.alerts import get_signal_link_path
from apps.deployments.choices import DeploymentType
from apps.deployments.models import Deployment, Position, Signal
from apps.deployments.serializers.deployments import (
    BotExplanationSerializer,
    DeploymentDetailSerializer,
    DeploymentFilterSerializer,
    DeploymentOptionsSerializer,
    DeploymentSerializer,
    DeploymentSummarySerializer,
    DeploySerializer,
)
from apps.deployments.serializers.positions import DeploymentPositionSerializer, StopLossInputSerializer
from apps.deployments.serializers.risk import RiskLimitsSerializer, RiskOverviewSerializer
from apps.deployments.serializers.signals import SignalDetailSerializer, SignalSerializer
from apps.notifications.services import mark_link_read
from apps.orders.serializers.orders import OrderSerializer
from apps.orders.serializers.requests import OrderDraftSerializer


class DeploymentListView(GenericAPIView):
    queryset = Deployment.objects.none()

    @extend_schema(parameters=[DeploymentFilterSerializer], responses=DeploymentSerializer(many=True))
    def get(self, request: Request) -> Response:
        """`is_monitoring` selects the active and paused deployments, and the expired ones with an open position."""
        filters = validate_input(DeploymentFilterSerializer, request.query_params)
        page = self.paginate_queryset(selectors.select_deployments(get_request_user(request), **filters)) or []
        return self.get_paginated_response(DeploymentSerializer(reports.build_deployment_reports(page), many=True).data)

    @extend_schema(request=DeploySerializer, responses={201: DeploymentDetailSerializer})
    def post(self, request: Request) -> Response:
        parameters = validate_input(DeploySerializer, request.data)
        deployment = lifecycle.deploy_strategy(user=get_request_user(request), **parameters)
        return respond_with_detail(deployment, status.HTTP_201_CREATED)


class DeploymentSummaryView(APIView):
    @extend_schema(responses=DeploymentSummarySerializer)
    def get(self, request: Request) -> Response:
        return Response(DeploymentSummarySerializer(selectors.get_summary(get_request_user(request))).data)


class DeploymentOptionsView(APIView):
    @extend_schema(responses=DeploymentOptionsSerializer)
    def get(self, request: Request, strategy_id: UUID) -> Response:
        """The expiry times and contracts that a deployment would have now."""
        options = selectors.get_deployment_options(get_request_user(request), strategy_id)
        return Response(DeploymentOptionsSerializer(options).data)


class DeploymentDetailView(APIView):
    @extend_schema(responses=DeploymentDetailSerializer)
    def get(self, request: Request, deployment_id: UUID) -> Response:
        return respond_with_detail(selectors.get_deployment(get_request_user(request), deployment_id))


class DeploymentPauseView(APIView):
    @extend_schema(request=None, responses=DeploymentDetailSerializer)
    def post(self, request: Request, deployment_id: UUID) -> Response:
        """Block entries. Exit alerts continue."""
        return respond_with_detail(lifecycle.pause_deployment(get_request_user(request), deployment_id))


class DeploymentResumeView(APIView):
    @extend_schema(request=None, responses=DeploymentDetailSerializer)
    def post(self, request: Request, deployment_id: UUID) -> Response:
        return respond_with_detail(lifecycle.resume_deployment(get_request_user(request), deployment_id))


class DeploymentStopView(APIView):
    @extend_schema(request=None, responses=DeploymentDetailSerializer)
    def post(self, request: Request, deployment_id: UUID) -> Response:
        """End all alerts. Open positions stay open."""
        return respond_with_detail(lifecycle.stop_deployment(get_request_user(request), deployment_id))


class DeploymentSignalListView(ListAPIView):
    queryset = Signal.objects.none()
    serializer_class = SignalSerializer

    def get_queryset(self) -> QuerySet[Signal]:
        deployment = selectors.get_deployment(get_request_user(self.request), self.kwargs["deployment_id"])
        return deployment.signals.select_related("instrument", "order", "position")


class DeploymentTradeListView(GenericAPIView):
    queryset = Position.objects.none()

    @extend_schema(responses=DeploymentPositionSerializer(many=True))
    def get(self, request: Request, deployment_id: UUID) -> Response:
        """The closed positions, newest first."""
        deployment = selectors.get_deployment(get_request_user(request), deployment_id)
        positions = deployment.positions.exclude(closed_at=None).select_related("instrument", "entry_order")
        page = reports.build_position_reports(self.paginate_queryset(positions) or [])
        return self.get_paginated_response(DeploymentPositionSerializer(page, many=True).data)


class BotExplanationView(APIView):
    @extend_schema(responses=BotExplanationSerializer)
    def get(self, request: Request, bot_id: int) -> Response:
        """Each condition's values on the last checked candle, and why there is no alert."""
        bot = selectors.get_bot(get_request_user(request), bot_id)
        return Response(BotExplanationSerializer(explanations.explain_bot(bot)).data)


class SignalDetailView(APIView):
    @extend_schema(responses=SignalDetailSerializer)
    def get(self, request: Request, signal_id: UUID) -> Response:
        signal = selectors.get_signal(get_request_user(request), signal_id)
        return Response(SignalDetailSerializer(reports.build_signal_detail(signal)).data)


class SignalReadView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, signal_id: UUID) -> Response:
        """Mark the notifications that open this signal as read."""
        user = get_request_user(request)
        mark_link_read(user=user, link_path=get_signal_link_path(selectors.get_signal(user, signal_id).id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class SignalExecutionView(APIView):
    @extend_schema(request=OrderDraftSerializer, responses={201: OrderSerializer}, parameters=[BROKER_TOKEN_PARAMETER])
    def post(self, request: Request, signal_id: UUID) -> Response:
        """Place the alert's order, as `POST /orders` does. The symbol, side and product must be the alert's."""
        order = execution.execute_signal(
            user=get_request_user(request),
            signal_id=signal_id,
            draft=validate_input(OrderDraftSerializer, request.data),
            access_token=get_presented_token(request),
        )
        return Response(OrderSerializer(order).data, status.HTTP_201_CREATED)


class PositionExitView(APIView):
    @extend_schema(request=OrderDraftSerializer, responses={201: OrderSerializer}, parameters=[BROKER_TOKEN_PARAMETER])
    def post(self, request: Request, position_id: UUID) -> Response:
        """Place an exit, as `POST /orders` does, for at most the open quantity of this position."""
        order = execution.exit_position(
            user=get_request_user(request),
            position_id=position_id,
            draft=validate_input(OrderDraftSerializer, request.data),
            access_token=get_presented_token(request),
        )
        return Response(OrderSerializer(order).data, status.HTTP_201_CREATED)


class StopLossView(APIView):
    @extend_schema(
        request=StopLossInputSerializer, responses={201: OrderSerializer}, parameters=[BROKER_TOKEN_PARAMETER]
    )
    def post(self, request: Request, position_id: UUID) -> Response:
        """Place a stop-loss order at the broker, for the open quantity at the position's current stop."""
        order = execution.place_stop_loss(
            user=get_request_user(request),
            position_id=position_id,
            access_token=get_presented_token(request),
            **validate_input(StopLossInputSerializer, request.data),
        )
        return Response(OrderSerializer(order).data, status.HTTP_201_CREATED)


class RiskOverviewView(APIView):
    @extend_schema(responses=RiskOverviewSerializer)
    def get(self, request: Request) -> Response:
        return Response(RiskOverviewSerializer(risk.get_risk_overview(get_request_user(request))).data)


class RiskLimitsView(APIView):
    @extend_schema(
        parameters=[OpenApiParameter("deployment_type", str, OpenApiParameter.PATH, enum=DeploymentType.values)],
        request=RiskLimitsSerializer,
        responses=RiskOverviewSerializer,
    )
    def put(self, request: Request, deployment_type: str) -> Response:
        if deployment_type not in DeploymentType.values:
            raise Http404
        user = get_request_user(request)
        risk.save_risk_limits(user, deployment_type, validate_input(RiskLimitsSerializer, request.data))
        return Response(RiskOverviewSerializer(risk.get_risk_overview(user)).data)


def respond_with_detail(deployment: Deployment, status_code: int = status.HTTP_200_OK) -> Response:
    return Response(DeploymentDetailSerializer(explanations.build_deployment_detail(deployment)).data, status_code)
