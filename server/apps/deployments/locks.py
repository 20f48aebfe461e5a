"""Rows are always locked in this order: candle cursor or strategy, user, order or paper position, position, bot."""

from collections.abc import Iterable
from uuid import UUID

from apps.accounts.models import User


def lock_users(user_ids: Iterable[UUID]) -> dict[UUID, User]:
    """Serialise the changes to these users' deployments, signals and limits until the transaction ends."""
    users = User.objects.select_for_update(no_key=True).filter(id__in=set(user_ids)).order_by("id")
    return {user.id: user for user in users}
