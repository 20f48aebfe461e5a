"""Prepares the database and runs every Niyam process on loopback until Ctrl-C."""

import argparse
import os
import shlex
import shutil
import socket
import sys
import threading
import time

import django
from django.conf import settings
from django.core.management import call_command
from django.db import connections
from honcho.manager import Manager

from dev.environment import API_PORT, API_URL, IS_MARKET_SIMULATED, PREVIEW_PORT, PREVIEW_URL, STATE_DIRECTORY
from dev.stack.prerequisites import connect_to_redis, prepare_postgres
from dev.stack.processes import get_commands

POLL_INTERVAL_SECONDS = 0.2


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev.stack", description=__doc__)
    parser.add_argument("--reset", action="store_true", help="empty the PostgreSQL and Redis databases first")
    parser.add_argument("--without", nargs="+", default=[], choices=get_commands(), help="processes to leave out")
    return parser.parse_args()


def prepare_storage(*, should_reset: bool) -> None:
    redis_client = connect_to_redis(settings.REDIS_URL)
    prepare_postgres(os.environ["DATABASE_URL"], should_reset=should_reset)
    if should_reset:
        redis_client.flushdb()
        shutil.rmtree(settings.EMAIL_FILE_PATH, ignore_errors=True)
    STATE_DIRECTORY.mkdir(parents=True, exist_ok=True)
    call_command("migrate", verbosity=0)
    if IS_MARKET_SIMULATED:
        call_command("seed_market")


def has_market_data_source() -> bool:
    from apps.market.sync.sources import find_source  # Models can be imported only after Django is set up.

    return find_source(max_wait_seconds=0) is not None


def wait_for_port(port: int) -> None:
    while True:
        with socket.socket() as probe:
            if probe.connect_ex(("127.0.0.1", port)) == 0:
                return
        time.sleep(POLL_INTERVAL_SECONDS)


def print_instructions_when_ready() -> None:
    wait_for_port(API_PORT)
    wait_for_port(PREVIEW_PORT)
    print(
        "\nNiyam is running. Ctrl-C stops it.\n"
        f"  Preview  {PREVIEW_URL}\n"
        f"  API      {API_URL}\n"
        "  Sign in  with any email address (its code is printed here), or with a sandbox broker account.\n",
        flush=True,
    )


def main() -> int:
    arguments = parse_arguments()
    os.environ.update(DJANGO_SETTINGS_MODULE="dev.settings", PYTHONUNBUFFERED="1")
    django.setup()
    prepare_storage(should_reset=arguments.reset)
    if not has_market_data_source():
        arguments.without.append("feed")
    connections.close_all()

    supervisor = Manager()
    for name, command in get_commands().items():
        if name not in arguments.without:
            supervisor.add_process(name, f"exec {shlex.join(command)}")
    threading.Thread(target=print_instructions_when_ready, daemon=True).start()
    supervisor.loop()
    return supervisor.returncode


if __name__ == "__main__":
    sys.exit(main())
