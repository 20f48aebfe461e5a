from apps.accounts.email_codes import consume_email_code
from apps.accounts.models import DISPLAY_NAME_MAX_LENGTH, User
from apps.accounts.sessions import SessionTokens, create_session


def sign_in_with_email(*, email: str, code: str) -> SessionTokens:
    """Start a session for the owner of `email`, creating the account at its first sign-in."""
    consume_email_code(email=email, code=code)
    display_name = email.rpartition("@")[0][:DISPLAY_NAME_MAX_LENGTH]
    user, is_new_user = User.objects.get_or_create(email=email, defaults={"display_name": display_name})
    return create_session(user, is_new_user=is_new_user)
