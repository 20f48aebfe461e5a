"""JSON Web Tokens that are signed with SECRET_KEY, and stay valid while their key is in SECRET_KEY_FALLBACKS."""

from contextlib import suppress
from typing import Any

from django.conf import settings
from rest_framework_simplejwt import tokens
from rest_framework_simplejwt.backends import TokenBackend
from rest_framework_simplejwt.exceptions import TokenBackendError

ALGORITHM = "HS256"


class FallbackKeyBackend(TokenBackend):
    def decode(self, token: tokens.Token, verify: bool = True) -> dict[str, Any]:
        for key in settings.SECRET_KEY_FALLBACKS:
            with suppress(TokenBackendError):
                return TokenBackend(ALGORITHM, key).decode(token, verify)
        return super().decode(token, verify)


class FallbackKeyMixin:
    def get_token_backend(self) -> TokenBackend:
        return FallbackKeyBackend(ALGORITHM, settings.SECRET_KEY)


class AccessToken(FallbackKeyMixin, tokens.AccessToken):
    pass


class RefreshToken(FallbackKeyMixin, tokens.RefreshToken):  # type: ignore[misc]  # simplejwt's own bases conflict.
    access_token_class = AccessToken
