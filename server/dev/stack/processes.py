"""The long-running processes of a development stack."""

import sys

from dev.environment import API_PORT, REPOSITORY_DIRECTORY, STATE_DIRECTORY

Command = list[str]

CELERY = [sys.executable, "-m", "celery", "--app", "config", "--quiet"]
NPM_RUN = ["npm", "--prefix", str(REPOSITORY_DIRECTORY / "packages" / "app"), "run", "--silent"]


def get_commands() -> dict[str, Command]:
    """Return each process's command by name. They run in the server directory."""
    return {
        "api": [sys.executable, "-m", "config.serve", f"--port={API_PORT}"],
        "live": get_worker_command("live"),
        "external": get_worker_command("external"),
        "backtests": get_worker_command("backtests"),
        "beat": [*CELERY, "beat", f"--schedule={STATE_DIRECTORY / 'beat-schedule'}"],
        "sandbox": [sys.executable, "-m", "dev.sandbox"],
        "feed": [sys.executable, "manage.py", "run_feed"],
        "preview": [*NPM_RUN, "preview"],
        "metro": [*NPM_RUN, "metro"],
    }


def get_worker_command(queue_name: str, *, host: str = "%h", process_count: int = 2) -> Command:
    # On a shared machine, backtests yield the CPU to alerts and requests.
    priority_prefix = ["nice"] if queue_name == "backtests" else []
    return [
        *priority_prefix,
        *CELERY,
        "worker",
        f"--queues={queue_name}",
        f"--hostname={queue_name}@{host}",
        f"--concurrency={process_count}",
        "--without-gossip",
        "--without-mingle",
    ]
