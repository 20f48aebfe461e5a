from django.urls import path

from apps.operations import views

urlpatterns = [
    path("health", views.HealthView.as_view()),
    path("health/live", views.LivenessView.as_view()),
    path("health/ready", views.ReadinessView.as_view()),
]
