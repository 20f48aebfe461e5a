from django.urls import path

from apps.deployments import views

urlpatterns = [
    path("deployments", views.DeploymentListView.as_view()),
    path("deployments/summary", views.DeploymentSummaryView.as_view()),
    path("deployments/<uuid:deployment_id>", views.DeploymentDetailView.as_view()),
    path("deployments/<uuid:deployment_id>/pause", views.DeploymentPauseView.as_view()),
    path("deployments/<uuid:deployment_id>/resume", views.DeploymentResumeView.as_view()),
    path("deployments/<uuid:deployment_id>/stop", views.DeploymentStopView.as_view()),
    path("deployments/<uuid:deployment_id>/signals", views.DeploymentSignalListView.as_view()),
    path("deployments/<uuid:deployment_id>/trades", views.DeploymentTradeListView.as_view()),
    path("strategies/<uuid:strategy_id>/deployment-options", views.DeploymentOptionsView.as_view()),
    path("bots/<int:bot_id>", views.BotExplanationView.as_view()),
    path("signals/<uuid:signal_id>", views.SignalDetailView.as_view()),
    path("signals/<uuid:signal_id>/read", views.SignalReadView.as_view()),
    path("signals/<uuid:signal_id>/execute", views.SignalExecutionView.as_view()),
    path("deployment-positions/<uuid:position_id>/exit", views.PositionExitView.as_view()),
    path("deployment-positions/<uuid:position_id>/stop-loss", views.StopLossView.as_view()),
    path("risk-limits", views.RiskOverviewView.as_view()),
    path("risk-limits/<slug:deployment_type>", views.RiskLimitsView.as_view()),
]
