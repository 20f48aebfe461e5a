"""Issues, rotates and revokes the tokens of a signed-in device."""

from contextlib import suppress
from dataclasses import dataclass

from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import Token

from apps.accounts.errors import AccountDisabledError, SessionEndedError
from apps.accounts.models import DeviceSession, User
from apps.accounts.tokens import AccessToken, RefreshToken
from apps.common.websocket import close_session_connections

SESSION_ID_CLAIM = "session_id"
GENERATION_CLAIM = "generation"


@dataclass(frozen=True)
class SessionTokens:
    access_token: str
    refresh_token: str
    user: User
    is_new_user: bool


def create_session(user: User, *, is_new_user: bool = False) -> SessionTokens:
    if not user.is_active:
        raise AccountDisabledError
    return issue_tokens(DeviceSession.objects.create(user=user), generation=0, is_new_user=is_new_user)


def authenticate_access_token(encoded_token: str) -> DeviceSession:
    return get_token_session(decode_token(AccessToken, encoded_token))


def rotate_tokens(encoded_refresh_token: str) -> SessionTokens:
    """Exchange a refresh token for the next generation of tokens.

    The old token stays valid until the device presents a new one, so a response that is lost on a mobile network does
    not sign the user out. Presented after that, it must be a copy, and it revokes the session.
    """
    token = decode_token(RefreshToken, encoded_refresh_token)
    session = get_token_session(token)
    if token[GENERATION_CLAIM] < session.generation:
        revoke_session(session)
        raise SessionEndedError
    DeviceSession.objects.filter(id=session.id).update(refreshed_at=timezone.now())
    return issue_tokens(session, generation=token[GENERATION_CLAIM] + 1)


def revoke_refresh_token(encoded_refresh_token: str) -> None:
    """End the token's session. An invalid token has no session left to end."""
    with suppress(SessionEndedError):
        revoke_session(get_token_session(decode_token(RefreshToken, encoded_refresh_token)))


@transaction.atomic
def revoke_session(session: DeviceSession) -> None:
    """Invalidate the session's tokens and close its WebSocket."""
    close_session_connections(session.id)
    session.delete()


def revoke_user_sessions(user: User) -> None:
    for session in user.device_sessions.all():
        revoke_session(session)


def issue_tokens(session: DeviceSession, *, generation: int, is_new_user: bool = False) -> SessionTokens:
    refresh_token = RefreshToken()
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    refresh_token[GENERATION_CLAIM] = generation
    return SessionTokens(str(refresh_token.access_token), str(refresh_token), session.user, is_new_user)


def decode_token(token_class: type[Token], encoded_token: str) -> Token:
    try:
        return token_class(encoded_token)  # type: ignore[arg-type]  # simplejwt annotates the encoded string as Token.
    except TokenError as error:
        raise SessionEndedError from error


def get_token_session(token: Token) -> DeviceSession:
    """Return the token's session, and record the first use of a new generation."""
    sessions = DeviceSession.objects.filter(id=token[SESSION_ID_CLAIM])
    session = sessions.filter(user__is_active=True).select_related("user").first()
    if session is None:
        raise SessionEndedError
    if token[GENERATION_CLAIM] > session.generation:
        sessions.filter(generation__lt=token[GENERATION_CLAIM]).update(generation=token[GENERATION_CLAIM])
    return session
