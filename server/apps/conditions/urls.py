from django.urls import path

from apps.conditions.views import DescribeConditionView, IndicatorCatalogueView

urlpatterns = [
    path("indicators", IndicatorCatalogueView.as_view()),
    path("conditions/describe", DescribeConditionView.as_view()),
]
