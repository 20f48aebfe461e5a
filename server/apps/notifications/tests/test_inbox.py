from datetime import timedelta

from django.utils import timezone

from apps.notifications.models import Notification
from apps.notifications.services import create_notifications
from apps.notifications.tasks import delete_old_notifications
from apps.notifications.tests.builders import build_draft, notify_user


def test_inbox_pages_through_every_notification_newest_first(api_client, user):
    create_notifications(build_draft(user, title=str(index)) for index in range(60))

    first_page = api_client.get("/notifications").json()
    second_page = api_client.get("/notifications", {"cursor": first_page["next_cursor"]}).json()

    titles = [row["title"] for row in first_page["results"] + second_page["results"]]
    assert titles == [str(index) for index in reversed(range(60))]


def test_notification_carries_its_deep_link(api_client, user):
    notify_user(user, link_path="alerts/7")

    assert api_client.get("/notifications").json()["results"][0]["link"] == "niyam://alerts/7"


def test_inbox_excludes_other_users(api_client, other_user):
    notify_user(other_user)

    assert api_client.get("/notifications").json()["results"] == []
    assert api_client.get("/notifications/summary").json() == {"unread_count": 0}


def test_reading_one_notification_lowers_the_unread_count(api_client, user):
    notification = notify_user(user)
    notify_user(user)

    assert api_client.post(f"/notifications/{notification.id}/read").json() == {"unread_count": 1}


def test_user_cannot_mark_another_users_notification(api_client, other_user):
    notification = notify_user(other_user)

    api_client.post(f"/notifications/{notification.id}/read")

    assert not Notification.objects.get().is_read


def test_read_all_leaves_later_notifications_unread(api_client, user):
    notify_user(user)
    until = api_client.get("/notifications").json()["results"][0]["created_at"]
    notify_user(user)

    assert api_client.post("/notifications/read-all", {"until": until}).json() == {"unread_count": 1}


def test_only_notifications_past_the_retention_are_deleted(user, settings):
    notify_user(user)
    Notification.objects.update(created_at=timezone.now() - settings.NOTIFICATION_RETENTION - timedelta(seconds=1))
    recent_notification = notify_user(user)

    delete_old_notifications()

    assert Notification.objects.get() == recent_notification
