from django.urls import path

from apps.orders import views

urlpatterns = [
    path("orders", views.OrderListView.as_view()),
    path("orders/preview", views.OrderPreviewView.as_view()),
    path("orders/summary", views.OrderBookSummaryView.as_view()),
    path("orders/<uuid:order_id>", views.OrderDetailView.as_view()),
    path("orders/<uuid:order_id>/cancel", views.OrderCancellationView.as_view()),
    path("funds", views.FundsView.as_view()),
    path("portfolio", views.PortfolioView.as_view()),
    path("portfolio/paper", views.PaperPortfolioView.as_view()),
    path("portfolio/paper/<uuid:position_id>/exit", views.PaperExitView.as_view()),
]
