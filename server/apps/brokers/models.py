from django.conf import settings
from django.db import models
from django.utils import timezone

from apps.common.choices import get_enum_choices
from apps.common.models import BaseModel
from engine.markets import Broker


def get_broker_name(broker: str) -> str:
    return Broker(broker).title()


class LinkStatus(models.TextChoices):
    ACTIVE = "active"
    EXPIRED = "expired"


class BrokerLink(BaseModel):
    """A user's account at a broker. The pair (`broker`, `broker_user_id`) also signs that user in."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="broker_links")
    broker = models.CharField(choices=get_enum_choices(Broker))
    broker_user_id = models.CharField()
    broker_user_name = models.CharField(blank=True)
    # Empty once the token is known to be invalid.
    encrypted_access_token = models.TextField(blank=True, editable=False)
    token_expires_at = models.DateTimeField()
    # The time of the latest login.
    linked_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["broker", "broker_user_id"], name="broker_identity_has_one_user"),
            models.UniqueConstraint(fields=["user", "broker"], name="user_has_one_link_per_broker"),
        ]

    def __str__(self) -> str:
        return f"{get_broker_name(self.broker)} {self.broker_user_id}"

    @property
    def is_active(self) -> bool:
        return bool(self.encrypted_access_token) and timezone.now() < self.token_expires_at

    @property
    def status(self) -> LinkStatus:
        return LinkStatus.ACTIVE if self.is_active else LinkStatus.EXPIRED


class LoginAttempt(models.Model):
    """A broker login in progress. Completing it deletes the row, so `state` works once."""

    # Passes through the broker's pages and returns on the redirect.
    state = models.CharField(primary_key=True)
    # The verifier never enters the web view. It binds `state` to the client that started the login.
    verifier_hash = models.CharField()
    broker = models.CharField(choices=get_enum_choices(Broker))
    # The user who is linking an account, or null for a sign-in.
    user = models.ForeignKey(settings.AUTH_USER_MODEL, null=True, on_delete=models.CASCADE, related_name="+")
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return f"{get_broker_name(self.broker)} login attempt"
