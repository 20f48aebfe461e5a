import pytest

from apps.common.tests.concurrency import run_concurrently
from apps.notifications.models import Notification
from apps.notifications.services import create_notifications
from apps.notifications.tests.builders import build_draft, notify_user


def test_repeated_key_creates_nothing(user):
    notify_user(user, deduplication_key="signal:1")

    assert notify_user(user, deduplication_key="signal:1") is None
    assert Notification.objects.count() == 1


def test_key_is_scoped_to_its_user(user, other_user):
    notify_user(user, deduplication_key="stale-feed")

    assert notify_user(other_user, deduplication_key="stale-feed") is not None


@pytest.mark.django_db(transaction=True)
def test_concurrent_calls_create_one_notification(user):
    results = run_concurrently(lambda: notify_user(user, deduplication_key="signal:1"), thread_count=4)

    assert [result for result in results if result is not None] == [Notification.objects.get()]


def test_bulk_creation_returns_only_new_notifications(user):
    notify_user(user, deduplication_key="old")

    created = create_notifications(build_draft(user, deduplication_key=key) for key in ["old", "new", "new"])

    assert [notification.deduplication_key for notification in created] == ["new"]


def test_query_count_does_not_grow_with_the_drafts(user, django_assert_num_queries):
    with django_assert_num_queries(2):
        create_notifications(build_draft(user) for _ in range(6_000))
