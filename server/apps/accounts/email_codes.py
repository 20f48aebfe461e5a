"""One-time codes that prove ownership of an email address."""

import logging
import string

from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.crypto import constant_time_compare, get_random_string, salted_hmac

from apps.accounts.errors import EmailUnavailableError, ExpiredCodeError, IncorrectCodeError
from apps.accounts.models import EmailCode

CODE_LENGTH = 6

logger = logging.getLogger(__name__)


def send_email_code(email: str) -> None:
    """Email a new code. It replaces the previous one only after the SMTP server has accepted the message."""
    code = get_random_string(CODE_LENGTH, string.digits)
    context = {"code": code, "minute_count": settings.EMAIL_CODE_LIFETIME.seconds // 60}
    try:
        send_mail("Your Niyam code", render_to_string("accounts/email_code.txt", context), None, [email])
    except OSError as error:
        logger.exception("The SMTP server did not accept a code email")
        raise EmailUnavailableError from error
    EmailCode.objects.update_or_create(
        email=email,
        defaults={
            "code_hash": hash_code(email=email, code=code),
            "expires_at": timezone.now() + settings.EMAIL_CODE_LIFETIME,
            "attempt_count": 0,
        },
    )


def consume_email_code(*, email: str, code: str) -> None:
    """Delete the code of `email` if it equals `code`; otherwise count the attempt and raise.

    The transaction is durable because a caller's rollback would undo the count.
    """
    with transaction.atomic(durable=True):
        email_code = (
            EmailCode.objects.select_for_update()
            .filter(email=email, expires_at__gt=timezone.now(), attempt_count__lt=settings.EMAIL_CODE_MAX_ATTEMPTS)
            .first()
        )
        if email_code is None:
            raise ExpiredCodeError
        if constant_time_compare(email_code.code_hash, hash_code(email=email, code=code)):
            email_code.delete()
            return
        email_code.attempt_count += 1
        email_code.save(update_fields=["attempt_count"])
    raise IncorrectCodeError


def hash_code(*, email: str, code: str) -> str:
    """Key the hash with SECRET_KEY, because six digits are too few to resist guessing from a database copy."""
    return salted_hmac("email-code", f"{email}:{code}", algorithm="sha256").hexdigest()
