import gc
import os
from typing import Any

from celery import Celery
from celery.signals import setup_logging, worker_process_init

GC_ALLOCATION_THRESHOLD = 50_000

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("niyam")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


@setup_logging.connect
def keep_django_logging(**_: Any) -> None:
    """Celery replaces the handlers of the LOGGING setting unless this signal has a receiver."""


@worker_process_init.connect
def tune_garbage_collector(**_: Any) -> None:
    """With the defaults, one batch of bots triggers several scans of every object that the imports created."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
