from django.db import models

from apps.accounts.models import User
from apps.common.models import BaseModel

DEVICE_TOKEN_MAX_LENGTH = 64


class NotificationKind(models.TextChoices):
    ENTRY = "entry"
    EXIT = "exit"
    SCAN = "scan"
    WARNING = "warning"
    INFO = "info"


class Notification(BaseModel):
    """One entry of a user's inbox, with the state of its delivery."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="notifications", db_index=False)
    deduplication_key = models.CharField()
    kind = models.CharField(choices=NotificationKind)
    title = models.CharField()
    body = models.TextField()
    link = models.CharField(help_text="The niyam:// URL that the notification opens.")
    is_paper = models.BooleanField(default=False)
    read_at = models.DateTimeField(null=True)
    acknowledged_at = models.DateTimeField(null=True)
    # The token of the first device that acknowledged the notification.
    acknowledged_by = models.CharField(max_length=DEVICE_TOKEN_MAX_LENGTH, blank=True)
    # Null once the notification has been acknowledged, read, or handled by the email fallback.
    fallback_due_at = models.DateTimeField(null=True)
    emailed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "deduplication_key"], name="notification_is_unique")]
        indexes = [
            models.Index(fields=["user", "-created_at"], name="notification_inbox"),
            models.Index(fields=["user"], condition=models.Q(read_at=None), name="notification_unread"),
            models.Index(
                fields=["fallback_due_at"],
                condition=models.Q(fallback_due_at__isnull=False),
                name="notification_fallback_due",
            ),
        ]

    def __str__(self) -> str:
        return self.title

    @property
    def is_read(self) -> bool:
        return self.read_at is not None


class AlertSettings(models.Model):
    """A user without a row has the defaults."""

    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE, related_name="alert_settings")
    is_email_fallback_enabled = models.BooleanField(default=True)

    class Meta:
        verbose_name_plural = "alert settings"

    def __str__(self) -> str:
        return f"Alert settings of {self.user}"
