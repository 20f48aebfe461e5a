import re
import uuid

from django.core import mail
from rest_framework.test import APIClient

from apps.accounts.models import User

EMAIL = "asha@example.com"


def create_user(**fields):
    return User.objects.create(**{"email": f"{uuid.uuid4().hex}@example.com", "display_name": "Asha", **fields})


def request_code(email=EMAIL, **headers):
    return APIClient().post("/auth/email/request", {"email": email}, **headers)


def receive_code(email=EMAIL):
    request_code(email)
    return re.search(r"\d{6}", mail.outbox[-1].body).group()


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"
