from django.urls import path

from apps.profiles import tutorial, views

urlpatterns = [
    path("profile", views.ProfileView.as_view()),
    path("profile/email", views.ProfileEmailView.as_view()),
    path("profile/usage", views.UsageView.as_view()),
    path("tutorial", tutorial.render_player),
    path("tutorial/video.mp4", tutorial.serve_video, name="tutorial-video"),
]
