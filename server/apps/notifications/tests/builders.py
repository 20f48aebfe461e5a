import uuid

from apps.notifications.models import NotificationKind
from apps.notifications.services import NotificationDraft, create_notification


def build_draft(user, **fields):
    defaults = {
        "deduplication_key": uuid.uuid4().hex,
        "kind": NotificationKind.ENTRY,
        "title": "Buy INFY at ₹1,500.00",
        "body": "EMA crossover",
        "link_path": "alerts/1",
    }
    return NotificationDraft(user_id=user.id, **(defaults | fields))


def notify_user(user, **fields):
    return create_notification(build_draft(user, **fields))
