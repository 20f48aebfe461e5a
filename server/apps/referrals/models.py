from django.db import models
from django.db.models import F, Q

from apps.accounts.models import User
from apps.common.models import BaseModel


class ReferralStatus(models.TextChoices):
    PENDING = "pending"
    REWARDED = "rewarded"


class Referral(BaseModel):
    """Outlives either account: the referrer keeps the count, and the referee cannot enter a second code."""

    referrer = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="sent_referrals")
    referee = models.OneToOneField(User, null=True, on_delete=models.SET_NULL, related_name="+")
    status = models.CharField(choices=ReferralStatus, default=ReferralStatus.PENDING)
    # The `BrokerIdentityUse.identity_hash` that earned the reward. Empty while the referral is pending.
    identity_hash = models.CharField(max_length=64, blank=True, editable=False)

    class Meta:
        constraints = [models.CheckConstraint(condition=~Q(referrer=F("referee")), name="referral_has_two_users")]

    def __str__(self) -> str:
        return f"Referral by {self.referrer}"


class BrokerIdentityUse(models.Model):
    """Records that an account has linked a broker identity. It outlives both the link and the account."""

    # A keyed hash, so that a deleted account leaves no broker user id behind.
    identity_hash = models.CharField(max_length=64)
    user = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="broker_identity_uses")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["identity_hash", "user"], name="one_use_per_identity_and_user")]

    def __str__(self) -> str:
        return self.identity_hash
