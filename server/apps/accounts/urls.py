from django.urls import path

from apps.accounts import views

urlpatterns = [
    path("auth/email/request", views.EmailCodeRequestView.as_view()),
    path("auth/email/verify", views.EmailCodeVerifyView.as_view()),
    path("auth/refresh", views.TokenRefreshView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
]
