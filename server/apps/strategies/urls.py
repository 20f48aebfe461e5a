from django.urls import path

from apps.strategies import views

urlpatterns = [
    path("strategies", views.StrategyListView.as_view()),
    path("strategies/preview", views.StrategyPreviewView.as_view()),
    path("strategies/<uuid:strategy_id>", views.StrategyView.as_view()),
    path("strategies/<uuid:strategy_id>/duplicate", views.StrategyDuplicateView.as_view()),
    path("library", views.LibraryView.as_view()),
    path("library/<slug:template_id>", views.TemplateView.as_view()),
    path("library/<slug:template_id>/use", views.TemplateUseView.as_view()),
]
