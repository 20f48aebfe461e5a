from django.urls import path

from apps.referrals import views

urlpatterns = [path("referrals", views.ReferralsView.as_view())]
