from django.db import IntegrityError, transaction

from apps.accounts.email_codes import consume_email_code
from apps.accounts.errors import EmailAlreadySetError, EmailInUseError
from apps.accounts.models import DISPLAY_NAME_MAX_LENGTH, User
from apps.accounts.sessions import SessionTokens, create_session


def sign_in_with_email(*, email: str, code: str) -> SessionTokens:
    """Start a session for the owner of `email`, creating the account at its first sign-in."""
    consume_email_code(email=email, code=code)
    display_name = email.rpartition("@")[0][:DISPLAY_NAME_MAX_LENGTH]
    user, is_new_user = User.objects.get_or_create(email=email, defaults={"display_name": display_name})
    return create_session(user, is_new_user=is_new_user)


def add_email(user: User, *, email: str, code: str) -> None:
    """Set the email of an account that has none. Only the address's owner learns that another account uses it."""
    consume_email_code(email=email, code=code)
    try:
        with transaction.atomic():
            updated_count = User.objects.filter(id=user.id, email__isnull=True).update(email=email)
    except IntegrityError as error:
        raise EmailInUseError from error
    if updated_count == 0:
        raise EmailAlreadySetError
    user.email = email


def rename_user(user: User, *, display_name: str) -> None:
    user.display_name = display_name
    user.save(update_fields=["display_name"])


def lock_user(user: User) -> User:
    """Return the current row of `user`, locked until the transaction ends."""
    return User.objects.select_for_update(no_key=True).get(id=user.id)
