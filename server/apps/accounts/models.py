from datetime import datetime, timedelta
from typing import Any, ClassVar

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone
from django.utils.crypto import get_random_string

from apps.common.models import BaseModel

# Omits 0, O, 1, I and L, which are easy to mistype.
REFERRAL_CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"
REFERRAL_CODE_LENGTH = 8
DISPLAY_NAME_MAX_LENGTH = 100


def compute_trial_end() -> datetime:
    return timezone.now() + timedelta(days=settings.TRIAL_DAY_COUNT)


def generate_referral_code() -> str:
    return get_random_string(REFERRAL_CODE_LENGTH, REFERRAL_CODE_ALPHABET)


class Plan(models.TextChoices):
    TRIAL = "trial"
    PAID = "paid"
    EXPIRED = "expired"


class UserManager(BaseUserManager["User"]):
    def create_superuser(self, email: str, password: str, **fields: Any) -> "User":
        user = self.model(email=email.lower(), is_staff=True, is_superuser=True, **fields)
        user.set_password(password)
        user.save()
        return user


class User(BaseModel, AbstractBaseUser, PermissionsMixin):
    """A trader or an operator. Only operators have a password, for Django admin."""

    # Null for an account that was created by a broker sign-in.
    email = models.EmailField(unique=True, null=True, blank=True)
    display_name = models.CharField(max_length=DISPLAY_NAME_MAX_LENGTH, blank=True)
    # The plan that was granted. `apps.plans.services.get_plan` also applies its end time.
    plan = models.CharField(choices=Plan, default=Plan.TRIAL)
    trial_ends_at = models.DateTimeField(default=compute_trial_end)
    paid_until = models.DateTimeField(null=True, blank=True, help_text="Leave empty for a paid plan that never ends.")
    referral_code = models.CharField(max_length=REFERRAL_CODE_LENGTH, unique=True, default=generate_referral_code)
    referred_by = models.ForeignKey("self", null=True, blank=True, on_delete=models.SET_NULL, related_name="+")
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [models.CheckConstraint(condition=models.Q(email=Lower("email")), name="user_email_is_lowercase")]

    def __str__(self) -> str:
        return self.email or self.display_name


class DeviceSession(BaseModel):
    """One sign-in on one device. Deleting the row revokes its access and refresh tokens."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_sessions")
    # The newest token generation that the device has presented. Each refresh issues the next generation.
    generation = models.PositiveIntegerField(default=0)
    refreshed_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Session of {self.user}"


class EmailCode(models.Model):
    """The one valid code for an email address."""

    email = models.EmailField(unique=True)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    attempt_count = models.PositiveSmallIntegerField(default=0)

    def __str__(self) -> str:
        return f"Code for {self.email}"
