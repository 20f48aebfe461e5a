from dataclasses import dataclass
from datetime import timedelta

from django.conf import settings
from django.db.models import QuerySet
from django.utils import timezone

from apps.accounts.models import User
from apps.referrals.models import BrokerIdentityUse, Referral, ReferralStatus


@dataclass(frozen=True)
class ReferralSummary:
    code: str
    reward_day_count: int
    rewarded_count: int
    pending_count: int
    can_enter_code: bool
    entered_code_status: str | None


def get_referral_summary(user: User) -> ReferralSummary:
    return ReferralSummary(
        code=user.referral_code,
        reward_day_count=settings.REFERRAL_REWARD_DAY_COUNT,
        rewarded_count=user.sent_referrals.filter(status=ReferralStatus.REWARDED).count(),
        pending_count=user.sent_referrals.filter(status=ReferralStatus.PENDING, referee__isnull=False).count(),
        can_enter_code=can_enter_code(user),
        entered_code_status=Referral.objects.filter(referee=user).values_list("status", flat=True).first(),
    )


def can_enter_code(user: User) -> bool:
    return (
        timezone.now() < user.created_at + timedelta(days=settings.REFERRAL_ENTRY_DAY_COUNT)
        and not Referral.objects.filter(referee=user).exists()
        and not select_shared_identity_uses(user).exists()
    )


def select_shared_identity_uses(user: User) -> QuerySet[BrokerIdentityUse]:
    """Select the uses of `user`'s broker identities by other accounts, including deleted ones."""
    identity_hashes = user.broker_identity_uses.values("identity_hash")
    return BrokerIdentityUse.objects.filter(identity_hash__in=identity_hashes).exclude(user=user)
