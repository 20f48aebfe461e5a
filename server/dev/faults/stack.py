"""Niyam's processes with their own PostgreSQL cluster and Redis server. It signals only processes that it started."""

import os
import shutil
import signal
import subprocess
import sys
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from urllib.parse import urlsplit

import httpx
from django.conf import settings
from django.core.management import call_command

from apps.operations.health import ping_database, ping_redis
from dev.environment import API_URL, STATE_DIRECTORY
from dev.faults.catalogue import Fault
from dev.polling import wait_until
from dev.stack.processes import Command, get_commands

APPLICATION_PROCESS_NAMES = ["sandbox", "api", "live", "external", "backtests", "beat", "feed"]
# PostgreSQL refuses to run as root.
POSTGRES_USER = "nobody" if os.geteuid() == 0 else None


class Stack:
    def __init__(self, postgres_command: Command) -> None:
        redis_port = str(urlsplit(settings.REDIS_URL).port)
        self._commands = get_commands() | {
            "postgres": postgres_command,
            # Without persistence, so that a restart loses every queued task.
            "redis": ["redis-server", "--bind", "127.0.0.1", "--port", redis_port, "--save", ""],
            "sandbox": [sys.executable, "-m", "dev.faults.sandbox"],
        }
        self._processes: dict[str, subprocess.Popen[bytes]] = {}

    def start_process(self, name: str) -> None:
        is_service = name in ("postgres", "redis")
        with (STATE_DIRECTORY / f"{name}.log").open("a") as log_file:
            self._processes[name] = subprocess.Popen(
                self._commands[name],
                cwd=STATE_DIRECTORY if is_service else None,
                user=POSTGRES_USER if name == "postgres" else None,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def inject_fault(self, fault: Fault) -> None:
        process = self._processes[fault.process_name]
        os.killpg(process.pid, fault.signal)
        if fault.signal is not signal.SIGSTOP:
            self._processes.pop(fault.process_name).wait()

    def remove_fault(self, fault: Fault) -> None:
        if fault.signal is signal.SIGSTOP:
            os.killpg(self._processes[fault.process_name].pid, signal.SIGCONT)
        else:
            self.start_process(fault.process_name)

    def list_exited_processes(self) -> list[str]:
        return [name for name, process in self._processes.items() if process.poll() is not None]

    def stop_processes(self) -> None:
        for name in list(self._processes):
            with suppress(ProcessLookupError):
                self.inject_fault(Fault(name, signal.SIGQUIT if name == "postgres" else signal.SIGKILL))


@contextmanager
def run_stack() -> Iterator[Stack]:
    with tempfile.TemporaryDirectory(prefix="niyam-postgres-") as data_directory:
        stack = Stack(create_postgres_cluster(data_directory))
        try:
            stack.start_process("postgres")
            stack.start_process("redis")
            wait_until(lambda: ping_redis() and ping_database(), "Redis and PostgreSQL accept connections")
            call_command("migrate", verbosity=0)
            call_command("seed_market")
            for name in APPLICATION_PROCESS_NAMES:
                stack.start_process(name)
            wait_until_healthy()
            yield stack
        finally:
            stack.stop_processes()
            shutil.rmtree(settings.MEDIA_ROOT, ignore_errors=True)


def create_postgres_cluster(data_directory: str) -> Command:
    """Initialize a cluster in `data_directory`, and return the command that serves it."""
    binary_directory = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    if POSTGRES_USER:
        shutil.chown(data_directory, POSTGRES_USER)
    options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale"]
    subprocess.check_output([binary_directory / "initdb", *options, "."], cwd=data_directory, user=POSTGRES_USER)
    return [
        str(binary_directory / "postgres"),
        f"-D{data_directory}",
        f"--port={settings.DATABASES['default']['PORT']}",
        "--listen_addresses=127.0.0.1",
        "--unix_socket_directories=",
    ]


def wait_until_healthy() -> None:
    def is_healthy() -> bool:
        with suppress(httpx.TransportError):
            return httpx.get(f"{API_URL}/health").is_success
        return False

    wait_until(is_healthy, "GET /health returns 200", poll_interval_seconds=0.5)
