from django.urls import path

from apps.notifications import views

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/read-all", views.InboxReadView.as_view()),
    path("notifications/settings", views.AlertSettingsView.as_view()),
    path("notifications/summary", views.InboxSummaryView.as_view()),
    path("notifications/<uuid:notification_id>/read", views.NotificationReadView.as_view()),
]
