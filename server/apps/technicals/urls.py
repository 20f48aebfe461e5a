from django.urls import path

from apps.technicals import views

urlpatterns = [
    path("candles", views.CandlesView.as_view()),
    path("technicals", views.TechnicalsView.as_view()),
    path("technicals/overview", views.OverviewView.as_view()),
]
