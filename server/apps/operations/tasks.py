from celery import shared_task
from django.core.management import call_command

from apps.operations.health import store_queue_probe
from apps.operations.retention import delete_old_backtests


@shared_task
def record_queue_probe(queue_name: str, sent_timestamp: float) -> None:
    store_queue_probe(queue_name, sent_timestamp)


@shared_task
def delete_old_data() -> None:
    delete_old_backtests()
    call_command("clearsessions")
