"""Starts `manage.py` with the production settings, which the other tests replace with `dev.test_settings`."""

import secrets
import subprocess
import sys

import pytest
from cryptography.fernet import Fernet

from config.settings.environment import SERVER_DIRECTORY

REQUIRED_VARIABLES = {
    "ALLOWED_HOSTS": "api.niyam.test",
    "BROKER_TOKEN_KEYS": Fernet.generate_key().decode(),
    "DATABASE_URL": "postgres://database.invalid/niyam",
    "DEFAULT_FROM_EMAIL": "no-reply@niyam.test",
    "EMAIL_HOST": "smtp.invalid",
    "KITE_API_KEY": "key",
    "KITE_API_SECRET": "secret",
    "KITE_REDIRECT_URL": "https://api.niyam.test/redirect",
    "REDIS_URL": "redis://redis.invalid/0",
    "SECRET_KEY": secrets.token_urlsafe(50),
    "UPSTOX_API_KEY": "key",
    "UPSTOX_API_SECRET": "secret",
    "UPSTOX_REDIRECT_URL": "https://api.niyam.test/redirect",
}


def run_deployment_check(variables):
    """The check opens no connection."""
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"]
    return subprocess.run(command, cwd=SERVER_DIRECTORY, env=variables, capture_output=True, text=True)


def test_deployment_check_is_clean_with_only_the_required_variables():
    result = run_deployment_check(REQUIRED_VARIABLES)

    assert "no issues (0 silenced)" in result.stdout, result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "BROKER_TOKEN_KEYS", "KITE_API_SECRET", "UPSTOX_API_SECRET"])
def test_missing_secret_stops_startup(name):
    result = run_deployment_check({key: value for key, value in REQUIRED_VARIABLES.items() if key != name})

    assert result.returncode != 0
    assert result.stderr.endswith(f"Set the {name} environment variable\n")


@pytest.mark.parametrize(
    ("name", "value"), [("KITE_API_SECRET", ""), ("SECRET_KEY", "short"), ("BROKER_TOKEN_KEYS", "not-a-fernet-key")]
)
def test_unusable_secret_stops_startup(name, value):
    result = run_deployment_check(REQUIRED_VARIABLES | {name: value})

    assert result.returncode != 0
    assert name in result.stderr.splitlines()[-1]
