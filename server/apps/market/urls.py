from django.urls import path

from apps.market import views

urlpatterns = [
    path("instruments", views.InstrumentSearchView.as_view()),
    path("instrument-groups", views.InstrumentGroupListView.as_view()),
    path("instrument-groups/members", views.GroupMemberListView.as_view()),
]
