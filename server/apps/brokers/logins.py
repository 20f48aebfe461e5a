"""The two steps of a broker login: issue a single-use `state`, then exchange the code that returns with it."""

import hashlib
import secrets
from dataclasses import dataclass, field
from datetime import timedelta

from django.utils import timezone

from apps.accounts.models import User
from apps.brokers.clients import get_gateway
from apps.brokers.errors import BrokerLoginFailedError
from apps.brokers.models import LoginAttempt
from apps.brokers.refusals import build_application_error
from integrations.broker import HostedPage
from integrations.broker_types import BrokerSession
from integrations.errors import IntegrationError, RequestRejectedError, TokenExpiredError

LOGIN_LIFETIME = timedelta(minutes=15)


@dataclass(frozen=True, kw_only=True)
class StartedLogin:
    page: HostedPage
    code_parameter: str
    state: str
    verifier: str = field(repr=False)


@dataclass(frozen=True, kw_only=True)
class LoginGrant:
    state: str
    verifier: str = field(repr=False)
    code: str = field(repr=False)


def start_login(broker: str, linking_user: User | None) -> StartedLogin:
    """Start a login that can only link an account to `linking_user` or, if that is None, only sign in."""
    state, verifier = secrets.token_hex(), secrets.token_hex()
    LoginAttempt.objects.create(
        state=state,
        verifier_hash=_hash_verifier(verifier),
        broker=broker,
        user=linking_user,
        expires_at=timezone.now() + LOGIN_LIFETIME,
    )
    gateway = get_gateway(broker)
    page = gateway.build_login_page(state)
    return StartedLogin(page=page, code_parameter=gateway.code_parameter, state=state, verifier=verifier)


def complete_login(grant: LoginGrant, linking_user: User | None) -> tuple[str, BrokerSession]:
    """Consume the attempt that `grant` names, and return its broker with the new session."""
    attempt = LoginAttempt.objects.filter(
        state=grant.state,
        verifier_hash=_hash_verifier(grant.verifier),
        user=linking_user,
        expires_at__gt=timezone.now(),
    ).first()
    # Of concurrent requests that found the row, only one deletes it.
    if attempt is None or attempt.delete()[0] == 0:
        raise BrokerLoginFailedError
    try:
        return attempt.broker, get_gateway(attempt.broker).exchange_code(grant.code, timezone.now())
    except (RequestRejectedError, TokenExpiredError) as error:
        raise BrokerLoginFailedError from error
    except IntegrationError as error:
        raise build_application_error(attempt.broker, error) from error


def _hash_verifier(verifier: str) -> str:
    return hashlib.sha256(verifier.encode()).hexdigest()
