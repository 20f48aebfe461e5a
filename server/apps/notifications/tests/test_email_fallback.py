from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest
import time_machine
from django.utils import timezone

from apps.accounts.tests.builders import create_user
from apps.common.redis import get_redis_client
from apps.common.tests.concurrency import run_concurrently
from apps.notifications.email_fallback import send_due_emails
from apps.notifications.services import acknowledge_notifications, mark_notification_read
from apps.notifications.tasks import send_fallback_emails
from apps.notifications.tests.builders import notify_user

SEND_MESSAGES = "django.core.mail.backends.locmem.EmailBackend.send_messages"


def run_fallback_after(**duration):
    with time_machine.travel(timezone.now() + timedelta(**duration)):
        send_fallback_emails()


def test_unacknowledged_notification_is_emailed_once(user, mailoutbox):
    notify_user(user, title="Buy M&M")

    run_fallback_after(seconds=16)
    run_fallback_after(minutes=5)

    assert [(email.to, email.subject) for email in mailoutbox] == [([user.email], "Buy M&M")]
    assert mailoutbox[0].body.startswith("Buy M&M\nEMA crossover\n")


def test_no_email_is_sent_before_the_delay(user, mailoutbox):
    notify_user(user)

    run_fallback_after(seconds=10)

    assert mailoutbox == []


def test_acknowledged_notification_is_not_emailed(user, mailoutbox):
    acknowledge_notifications(user_id=user.id, notification_ids=[notify_user(user).id], device_token="device")

    run_fallback_after(seconds=16)

    assert mailoutbox == []


def test_read_notification_is_not_emailed(user, mailoutbox):
    mark_notification_read(user=user, notification_id=notify_user(user).id)

    run_fallback_after(seconds=16)

    assert mailoutbox == []


def test_acknowledgement_by_another_user_is_ignored(user, other_user, mailoutbox):
    acknowledge_notifications(user_id=other_user.id, notification_ids=[notify_user(user).id], device_token="device")

    run_fallback_after(seconds=16)

    assert len(mailoutbox) == 1


def test_user_can_disable_the_fallback(api_client, user, mailoutbox):
    api_client.put("/notifications/settings", {"is_email_fallback_enabled": False})
    notify_user(user)

    run_fallback_after(seconds=16)

    assert api_client.get("/notifications/settings").json()["is_email_fallback_enabled"] is False
    assert mailoutbox == []


def test_user_without_an_address_does_not_block_other_users(user, mailoutbox):
    notify_user(create_user(email=None))
    notify_user(user)

    run_fallback_after(seconds=16)

    assert [email.to for email in mailoutbox] == [[user.email]]


def test_notifications_that_are_due_together_share_an_email(user, mailoutbox):
    for title in ["Buy INFY", "Buy TCS", "Buy WIPRO"]:
        notify_user(user, title=title)

    run_fallback_after(seconds=16)

    assert [email.subject for email in mailoutbox] == ["Buy INFY, and 2 more"]


def test_line_break_in_a_title_stays_out_of_the_headers(user, mailoutbox):
    notify_user(user, title="Dips\nBcc: x@example.com")

    run_fallback_after(seconds=16)

    assert mailoutbox[0].subject == "Dips Bcc: x@example.com"


def test_email_survives_the_loss_of_redis_data(user, mailoutbox):
    notify_user(user)
    get_redis_client().flushdb()

    run_fallback_after(seconds=16)

    assert len(mailoutbox) == 1


@pytest.mark.parametrize(("error", "expected_count"), [(ConnectionRefusedError(), 1), (SMTPRecipientsRefused({}), 0)])
def test_smtp_failure_is_retried_unless_the_address_was_refused(user, mailoutbox, error, expected_count):
    notify_user(user)
    with patch(SEND_MESSAGES, side_effect=error):
        run_fallback_after(seconds=16)

    run_fallback_after(minutes=2)

    assert len(mailoutbox) == expected_count


def test_notification_past_the_delivery_timeout_is_not_emailed(user, mailoutbox):
    notify_user(user)

    run_fallback_after(days=2)

    assert mailoutbox == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_one_email(user, mailoutbox, settings):
    settings.EMAIL_FALLBACK_DELAY = timedelta(0)
    notify_user(user)

    run_concurrently(send_due_emails, thread_count=4)

    assert len(mailoutbox) == 1
