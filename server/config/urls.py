from functools import partial

from django.contrib import admin
from django.urls import include, path

from apps.operations.views import render_error, throttle_admin_login

handler400 = partial(render_error, status_code=400)
handler404 = partial(render_error, status_code=404)
handler500 = partial(render_error, status_code=500)

urlpatterns = [
    path("admin/login/", throttle_admin_login),
    path("admin/", admin.site.urls),
    path("", include("apps.accounts.urls")),
    path("", include("apps.backtests.urls")),
    path("", include("apps.brokers.urls")),
    path("", include("apps.conditions.urls")),
    path("", include("apps.deployments.urls")),
    path("", include("apps.market.urls")),
    path("", include("apps.notifications.urls")),
    path("", include("apps.operations.urls")),
    path("", include("apps.orders.urls")),
    path("", include("apps.plans.urls")),
    path("", include("apps.profiles.urls")),
    path("", include("apps.referrals.urls")),
    path("", include("apps.scanners.urls")),
    path("", include("apps.strategies.urls")),
    path("", include("apps.technicals.urls")),
]
