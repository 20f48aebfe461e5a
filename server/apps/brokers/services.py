"""Account rules. A broker identity joins an existing user only when that user links it, never by matching email."""

from contextlib import suppress

from django.db import IntegrityError, transaction
from django.utils import timezone

from apps.accounts.errors import AccountDisabledError
from apps.accounts.models import DISPLAY_NAME_MAX_LENGTH, User
from apps.accounts.services import lock_user
from apps.accounts.sessions import SessionTokens, create_session
from apps.brokers.clients import revoke_token
from apps.brokers.encryption import encrypt_token
from apps.brokers.errors import BrokerAccountInUseError, BrokerAccountMismatchError, LastSignInMethodError
from apps.brokers.events import link_deleting
from apps.brokers.models import BrokerLink
from apps.referrals.services import record_broker_identity
from integrations.broker_types import BrokerSession
from integrations.errors import IntegrationError


def sign_in_with_broker(broker: str, session: BrokerSession) -> SessionTokens:
    """Start an app session for the owner of a broker identity, creating the user at its first sign-in."""
    links = BrokerLink.objects.filter(broker=broker, broker_user_id=session.profile.user_id)
    if not links.exists():
        # If a concurrent sign-in creates the link first, this user is rolled back and that link is used.
        with suppress(BrokerAccountInUseError), transaction.atomic():
            display_name = session.profile.user_name or session.profile.user_id
            user = User.objects.create(display_name=display_name[:DISPLAY_NAME_MAX_LENGTH])
            _create_link(user, broker, session)
            return create_session(user, is_new_user=True)

    user = links.get().user
    if not user.is_active:
        raise AccountDisabledError
    links.update(**_build_session_fields(session))
    return create_session(user)


@transaction.atomic
def link_broker(user: User, broker: str, session: BrokerSession) -> None:
    """Link a broker identity to `user`, or renew the token of its existing link."""
    lock_user(user)
    links = BrokerLink.objects.filter(user=user, broker=broker)
    link = links.first()
    if link is None:
        _create_link(user, broker, session)
    elif link.broker_user_id == session.profile.user_id:
        links.update(**_build_session_fields(session))
    else:
        # Replacing the identity would send a kept draft, or the exit of a position, to the wrong account.
        raise BrokerAccountMismatchError(
            f"You logged in as {session.profile.user_id}, but Niyam is linked to {link}. "
            f"Log in as {link.broker_user_id}, or unlink it first."
        )


def unlink_broker(user: User, broker: str) -> None:
    with transaction.atomic():
        user = lock_user(user)
        link = BrokerLink.objects.select_for_update().filter(user=user, broker=broker).first()
        if link is None:
            return
        if user.email is None and user.broker_links.count() == 1:
            raise LastSignInMethodError
        link_deleting.send(sender=BrokerLink, link=link)
        link.delete()
    end_broker_session(link)


def end_broker_session(link: BrokerLink) -> None:
    # A token that the broker fails to revoke still expires overnight.
    with suppress(IntegrationError):
        revoke_token(link)


def _create_link(user: User, broker: str, session: BrokerSession) -> None:
    try:
        BrokerLink.objects.create(
            user=user, broker=broker, broker_user_id=session.profile.user_id, **_build_session_fields(session)
        )
    except IntegrityError as error:
        raise BrokerAccountInUseError from error
    record_broker_identity(user, broker=broker, broker_user_id=session.profile.user_id)


def _build_session_fields(session: BrokerSession) -> dict[str, object]:
    return {
        "broker_user_name": session.profile.user_name,
        "encrypted_access_token": encrypt_token(session.access_token),
        "token_expires_at": session.expires_at,
        "linked_at": timezone.now(),
    }
