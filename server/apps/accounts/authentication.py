from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import TokenAuthentication

from apps.accounts.models import DeviceSession, User
from apps.accounts.sessions import authenticate_access_token


class BearerAuthentication(TokenAuthentication):
    """Accepts `Authorization: Bearer <access token>` while the token's session exists."""

    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceSession]:
        session = authenticate_access_token(key)
        return session.user, session


class BearerAuthenticationScheme(OpenApiAuthenticationExtension):
    target_class = BearerAuthentication
    name = "accessToken"

    def get_security_definition(self, auto_schema: object) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
