from typing import Any

from django.db import transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver

from apps.backtests.models import BacktestRow
from apps.backtests.storage import delete_result


@receiver(post_delete, sender=BacktestRow)
def delete_row_file(instance: BacktestRow, **_: Any) -> None:
    # Django clears the id before the transaction commits.
    row_id = instance.id
    transaction.on_commit(lambda: delete_result(row_id), robust=True)
