import os
from typing import Any

from celery import Celery
from celery.signals import setup_logging, task_postrun, worker_init, worker_process_init
from django.db import close_old_connections

from config.memory import tune_memory_management

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("niyam")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


@setup_logging.connect
def keep_django_logging(**_: Any) -> None:
    """Celery replaces the handlers of the LOGGING setting unless this signal has a receiver."""


@worker_init.connect
def prepare_worker(**_: Any) -> None:
    """Runs before the pool forks, so every worker process inherits the compiled code."""
    # Imported here, because the settings choose numba's cache directory.
    from engine.compilation import compile_engine

    compile_engine()


@worker_process_init.connect
def prepare_worker_process(**_: Any) -> None:
    tune_memory_management()


@worker_process_init.connect
def release_connections_after_tasks(**_: Any) -> None:
    """Return each task's connection to the pool, which replaces it if PostgreSQL has restarted."""
    task_postrun.connect(close_old_connections)
