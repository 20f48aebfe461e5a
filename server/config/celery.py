import gc
import os
from typing import Any

from celery import Celery
from celery.signals import setup_logging, task_postrun, worker_process_init
from django.db import close_old_connections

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


@worker_process_init.connect
def release_connections_after_tasks(**_: Any) -> None:
    """Return each task's connection to the pool, which replaces it if PostgreSQL has restarted."""
    task_postrun.connect(close_old_connections)
