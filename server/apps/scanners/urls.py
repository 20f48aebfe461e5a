from django.urls import path

from apps.scanners import views

urlpatterns = [
    path("scanners", views.ScannerListView.as_view()),
    path("scanners/<uuid:scanner_id>", views.ScannerView.as_view()),
    path("scanners/<uuid:scanner_id>/runs", views.ScanRunListView.as_view()),
    path("scanners/<uuid:scanner_id>/live", views.ScannerLiveView.as_view()),
    path("scanners/<uuid:scanner_id>/live-forecast", views.LiveForecastView.as_view()),
    path("scan-runs/<uuid:run_id>", views.ScanRunView.as_view()),
    path("scanner-templates", views.ScannerTemplateListView.as_view()),
    path("universes", views.UniverseListView.as_view()),
    path("saved-lists", views.SavedListCreateView.as_view()),
    path("saved-lists/parse", views.ParseSymbolsView.as_view()),
    path("saved-lists/<uuid:list_id>", views.SavedListView.as_view()),
]
