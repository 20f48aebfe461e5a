from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured


def encrypt_token(access_token: str) -> str:
    return create_cipher().encrypt(access_token.encode()).decode()


def decrypt_token(ciphertext: str) -> str | None:
    """Return None if no key in `BROKER_TOKEN_KEYS` decrypts `ciphertext`."""
    try:
        return create_cipher().decrypt(ciphertext).decode()
    except InvalidToken:
        return None


def create_cipher() -> MultiFernet:
    try:
        return MultiFernet([Fernet(key) for key in settings.BROKER_TOKEN_KEYS])
    except ValueError as error:
        raise ImproperlyConfigured(f"BROKER_TOKEN_KEYS is invalid: {error}") from error
