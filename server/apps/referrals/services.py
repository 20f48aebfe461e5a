"""A referral is rewarded when its referee holds a broker identity that no other account has ever linked."""

from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.db.models import Q
from django.utils.crypto import salted_hmac

from apps.accounts.models import User
from apps.plans.services import extend_plan, shorten_trial
from apps.referrals.errors import ReferralUnavailableError, SelfReferralError, UnknownReferralCodeError
from apps.referrals.models import BrokerIdentityUse, Referral, ReferralStatus
from apps.referrals.selectors import can_enter_code, select_shared_identity_uses


@transaction.atomic
def enter_referral_code(user: User, code: str) -> None:
    # Locking in id order prevents a deadlock between two users who enter each other's codes.
    users = User.objects.select_for_update(no_key=True).filter(Q(id=user.id) | Q(referral_code=code)).order_by("id")
    referrer = next((candidate for candidate in users if candidate.referral_code == code), None)
    if referrer is None or not referrer.is_active:
        raise UnknownReferralCodeError
    if referrer == user or select_shared_identity_uses(user).filter(user=referrer).exists():
        raise SelfReferralError
    if not can_enter_code(user):
        raise ReferralUnavailableError
    if referrer.referred_by_id == user.id:
        raise ReferralUnavailableError("You invited this friend, so you cannot use their code.")

    Referral.objects.create(referrer=referrer, referee=user)
    User.objects.filter(id=user.id).update(referred_by=referrer)
    if identity_use := user.broker_identity_uses.first():
        _reward_pending_referral(user, identity_use.identity_hash)


def record_broker_identity(user: User, *, broker: str, broker_user_id: str) -> None:
    """Reward or reject the pending referral of `user`. Call it in the transaction that creates the broker link."""
    identity_hash = salted_hmac("broker-identity", f"{broker}:{broker_user_id}", algorithm="sha256").hexdigest()
    BrokerIdentityUse.objects.get_or_create(identity_hash=identity_hash, user=user)
    if select_shared_identity_uses(user).exists():
        _reject_pending_referral(user)
        _revoke_self_referral(user, identity_hash)
    else:
        _reward_pending_referral(user, identity_hash)


def _reward_pending_referral(referee: User, identity_hash: str) -> None:
    if referral := _lock_pending_referral(referee):
        referral.status, referral.identity_hash = ReferralStatus.REWARDED, identity_hash
        referral.save(update_fields=["status", "identity_hash"])
        if referral.referrer_id is not None:
            extend_plan(referral.referrer_id, timedelta(days=settings.REFERRAL_REWARD_DAY_COUNT))


def _reject_pending_referral(referee: User) -> None:
    if referral := _lock_pending_referral(referee):
        _delete_referral(referral)


def _revoke_self_referral(referrer: User, identity_hash: str) -> None:
    """Undo a reward that `referrer` earned through a second account with an identity that it has now linked itself."""
    if referral := referrer.sent_referrals.select_for_update().filter(identity_hash=identity_hash).first():
        _delete_referral(referral)
        shorten_trial(referrer.id, timedelta(days=settings.REFERRAL_REWARD_DAY_COUNT))


def _delete_referral(referral: Referral) -> None:
    if referral.referee_id is not None:
        User.objects.filter(id=referral.referee_id).update(referred_by=None)
    referral.delete()


def _lock_pending_referral(referee: User) -> Referral | None:
    return Referral.objects.select_for_update().filter(referee=referee, status=ReferralStatus.PENDING).first()
