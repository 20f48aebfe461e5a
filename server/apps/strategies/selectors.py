from uuid import UUID

from django.db.models import Prefetch, QuerySet
from django.shortcuts import get_object_or_404

from apps.accounts.models import User
from apps.strategies.models import Strategy, StrategyTemplate, TemplateCategory


def get_strategy(user: User, strategy_id: UUID, *, lock: bool = False) -> Strategy:
    """Raises Http404 unless `user` owns the strategy. `lock` blocks its deletion until the transaction ends."""
    strategies = user.strategies.select_for_update() if lock else user.strategies.all()
    return get_object_or_404(strategies, id=strategy_id)


def list_published_templates() -> QuerySet[StrategyTemplate]:
    return StrategyTemplate.objects.filter(is_published=True)


def get_template(template_id: str) -> StrategyTemplate:
    return get_object_or_404(list_published_templates(), id=template_id)


def list_categories() -> QuerySet[TemplateCategory]:
    """Return the categories that have published templates, with only those in `templates`."""
    templates = list_published_templates()
    categories = TemplateCategory.objects.filter(id__in=templates.values("category_id"))
    return categories.prefetch_related(Prefetch("templates", templates))
