from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.errors import SessionEndedError
from apps.accounts.models import DeviceSession
from apps.accounts.sessions import authenticate_access_token, create_session, rotate_tokens
from apps.accounts.tasks import delete_expired_credentials


@pytest.fixture
def tokens(user):
    return create_session(user)


def sign_out(client, tokens):
    return client.post("/auth/sign-out", {"refresh_token": tokens.refresh_token})


def test_access_token_identifies_its_user(user, tokens):
    assert authenticate_access_token(tokens.access_token).user == user


def test_access_token_expires_after_fifteen_minutes(tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    with pytest.raises(SessionEndedError):
        authenticate_access_token(tokens.access_token)


def test_refresh_token_is_not_an_access_token(tokens):
    with pytest.raises(SessionEndedError):
        authenticate_access_token(tokens.refresh_token)


def test_refresh_returns_a_working_access_token(anonymous_client, user, tokens):
    response = anonymous_client.post("/auth/refresh", {"refresh_token": tokens.refresh_token})

    assert authenticate_access_token(response.data["access_token"]).user == user


def test_refresh_can_be_repeated_after_a_lost_response(user, tokens):
    rotate_tokens(tokens.refresh_token)

    assert rotate_tokens(tokens.refresh_token).user == user


def test_replaced_refresh_token_is_refused(tokens):
    authenticate_access_token(rotate_tokens(tokens.refresh_token).access_token)

    with pytest.raises(SessionEndedError):
        rotate_tokens(tokens.refresh_token)


def test_reuse_of_a_replaced_refresh_token_revokes_the_session(anonymous_client, tokens):
    rotate_tokens(rotate_tokens(tokens.refresh_token).refresh_token)

    anonymous_client.post("/auth/refresh", {"refresh_token": tokens.refresh_token})

    assert not DeviceSession.objects.exists()


def test_sign_out_revokes_the_access_token(anonymous_client, tokens):
    sign_out(anonymous_client, tokens)

    with pytest.raises(SessionEndedError):
        authenticate_access_token(tokens.access_token)


def test_sign_out_revokes_the_refresh_token(anonymous_client, tokens):
    sign_out(anonymous_client, tokens)

    assert anonymous_client.post("/auth/refresh", {"refresh_token": tokens.refresh_token}).status_code == 401


def test_sign_out_keeps_other_devices_signed_in(anonymous_client, user, tokens):
    sign_out(anonymous_client, create_session(user))

    assert authenticate_access_token(tokens.access_token).user == user


def test_cleanup_deletes_only_sessions_that_were_not_refreshed(user, tokens, time_machine):
    create_session(user)
    time_machine.move_to(timezone.now() + timedelta(days=20))
    refreshed_session = authenticate_access_token(rotate_tokens(tokens.refresh_token).access_token)
    time_machine.shift(timedelta(days=20))

    delete_expired_credentials()

    assert list(DeviceSession.objects.all()) == [refreshed_session]


def test_session_moves_to_the_new_key_during_a_rotation(user, settings):
    old_tokens = create_session(user)
    settings.SECRET_KEY, settings.SECRET_KEY_FALLBACKS = "new-key-" * 8, [settings.SECRET_KEY]
    new_tokens = rotate_tokens(old_tokens.refresh_token)
    settings.SECRET_KEY_FALLBACKS = []

    assert authenticate_access_token(new_tokens.access_token).user == user


def test_token_of_a_removed_key_is_refused(user, settings):
    tokens = create_session(user)
    settings.SECRET_KEY = "new-key-" * 8

    with pytest.raises(SessionEndedError):
        authenticate_access_token(tokens.access_token)
