from django.db import models

from apps.accounts.models import User


class Quota(models.TextChoices):
    """Each value names a column of `UsageCounter` and a key of `settings.DAILY_QUOTAS`."""

    BACKTESTS = "backtests"
    SCANS = "scans"


class UsageCounter(models.Model):
    """A user's usage on one IST date. A new date starts a new row, which is the midnight reset."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="usage_counters")
    date = models.DateField()
    backtests = models.PositiveIntegerField(default=0)
    scans = models.PositiveIntegerField(default=0)
    active_deployments = models.PositiveIntegerField(default=0, help_text="The count after the date's last change.")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "date"], name="one_usage_counter_per_user_and_date")]

    def __str__(self) -> str:
        return f"{self.user} on {self.date}"
