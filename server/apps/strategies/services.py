"""Changes to strategies. `fields` is the validated data of `SaveStrategySerializer`."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction
from django.forms import model_to_dict

from apps.accounts.models import User
from apps.market.models import Instrument
from apps.plans.services import require_active_plan
from apps.strategies.events import strategy_deleting
from apps.strategies.models import DEFINITION_FIELD_NAMES, MAX_NAME_LENGTH, Strategy, StrategyTemplate
from apps.strategies.selectors import get_strategy

COPY_SUFFIX = " (copy)"


def create_strategy(user: User, fields: Mapping[str, Any]) -> Strategy:
    require_active_plan(user)
    return user.strategies.create(**fields)


@transaction.atomic
def update_strategy(*, user: User, strategy_id: UUID, fields: Mapping[str, Any]) -> Strategy:
    require_active_plan(user)
    strategy = get_strategy(user, strategy_id, lock=True)
    for name, value in fields.items():
        setattr(strategy, name, value)
    strategy.save()
    return strategy


def duplicate_strategy(user: User, strategy_id: UUID) -> Strategy:
    original = get_strategy(user, strategy_id)
    fields = model_to_dict(original, DEFINITION_FIELD_NAMES) | {
        "name": original.name[: MAX_NAME_LENGTH - len(COPY_SUFFIX)] + COPY_SUFFIX,
        "source_template_id": original.source_template_id,
        "is_draft": original.is_draft,
    }
    return create_strategy(user, fields)


def copy_template(user: User, template: StrategyTemplate) -> Strategy:
    """Create a draft from `template`, with those of its instruments that are listed on this server."""
    instruments = Instrument.objects.filter(is_active=True).in_bulk(template.instruments, field_name="symbol")
    fields = model_to_dict(template, DEFINITION_FIELD_NAMES) | {
        "instruments": [symbol for symbol in template.instruments if symbol in instruments],
        "source_template": template,
        "is_draft": True,
    }
    return create_strategy(user, fields)


@transaction.atomic
def delete_strategy(user: User, strategy_id: UUID) -> None:
    strategy = get_strategy(user, strategy_id, lock=True)
    strategy_deleting.send(sender=Strategy, strategy=strategy)
    strategy.delete()
