from django.urls import path

from apps.backtests import views

urlpatterns = [
    path("backtests", views.BacktestListView.as_view()),
    path("backtests/<uuid:backtest_id>", views.BacktestDetailView.as_view()),
    path("backtests/<uuid:backtest_id>/retry", views.BacktestRetryView.as_view()),
    path("backtest-rows/<uuid:row_id>", views.InstrumentReportView.as_view()),
    path("backtest-rows/<uuid:row_id>/trades", views.TradeListView.as_view()),
    path("backtest-rows/<uuid:row_id>/trades/<int:number>", views.TradeReportView.as_view()),
    path("strategies/<uuid:strategy_id>/backtest-options", views.BacktestOptionsView.as_view()),
]
