from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from apps.market.errors import CandleDataError
from apps.market.importing.index_import import import_index

MAX_NAME_LENGTH = 100


class Command(BaseCommand):
    help = "Read an NSE constituent file: create missing equities, and set sectors and the index's members."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("path", type=Path, metavar="FILE")
        parser.add_argument("--name", required=True, type=str.strip, help='The name that users see: "Nifty 50".')

    def handle(self, *, path: Path, name: str, **_: Any) -> None:
        if not 0 < len(name) <= MAX_NAME_LENGTH:
            raise CommandError(f"--name must have 1 to {MAX_NAME_LENGTH} characters")
        try:
            result = import_index(path, name)
        except CandleDataError as error:
            raise CommandError(f"{path}: {error}") from error
        self.stdout.write(f"{name}: {result.member_count} members, {result.created_count} new equities")
