from collections.abc import Sequence

from django.core.mail import EmailMessage
from django.core.mail.backends import filebased


class EmailBackend(filebased.EmailBackend):
    """Writes each email to a file, and prints its first line so that sign-in codes appear in the terminal."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            print(f"Email to {', '.join(message.to)}: {message.body.splitlines()[0]}", flush=True)
        return super().send_messages(email_messages)
