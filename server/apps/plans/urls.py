from django.urls import path

from apps.plans import views

urlpatterns = [path("plan", views.PlanView.as_view())]
