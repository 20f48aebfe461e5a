"""Stops each component of a private stack in turn while a trader is active, and checks that nothing is lost."""

import argparse
import os
import signal
import sys
import tempfile
from pathlib import Path

import django

from dev.faults.catalogue import FAULTS
from dev.faults.environment import create_variables


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev.faults", description=__doc__)
    parser.add_argument("--only", nargs="+", choices=FAULTS, default=list(FAULTS), help="the faults to inject")
    parser.add_argument("--outage-seconds", type=int, default=30)
    return parser.parse_args()


def main() -> int:
    arguments = parse_arguments()
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    output_directory = Path(tempfile.mkdtemp(prefix="niyam-faults-"))
    print(f"Logs: {output_directory}", flush=True)
    os.environ.update(create_variables(output_directory))
    django.setup()

    # The settings and `dev.environment` read the variables when they are imported.
    from dev.faults.scenario import run_faults

    return 0 if run_faults(arguments.only, arguments.outage_seconds) else 1


if __name__ == "__main__":
    sys.exit(main())
