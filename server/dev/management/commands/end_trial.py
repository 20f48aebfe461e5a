from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.utils import timezone

from apps.accounts.models import User


class Command(BaseCommand):
    help = "Ends a user's trial now."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        if User.objects.filter(email=email).update(trial_ends_at=timezone.now()) == 0:
            raise CommandError(f"No user has the email {email}.")
