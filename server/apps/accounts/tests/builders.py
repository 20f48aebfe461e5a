import uuid

from apps.accounts.models import User


def create_user(**fields):
    return User.objects.create(**{"email": f"{uuid.uuid4().hex}@example.com", "display_name": "Asha", **fields})
