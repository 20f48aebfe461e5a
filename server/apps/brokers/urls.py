from django.urls import path

from apps.brokers import views

urlpatterns = [
    path("auth/broker", views.SignInView.as_view()),
    path("auth/broker/start", views.SignInStartView.as_view()),
    path("brokers", views.BrokerListView.as_view()),
    path("broker-links", views.LinkCreateView.as_view()),
    path("broker-links/start", views.LinkStartView.as_view()),
    path("broker-links/<str:broker>", views.LinkDeleteView.as_view()),
    path("broker-links/<str:broker>/holdings-authorisation", views.HoldingsAuthorisationView.as_view()),
]
