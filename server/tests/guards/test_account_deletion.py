import pytest
from django.apps import apps
from rest_framework.test import APIClient

from apps.accounts.models import User

USER_DATA_APP_LABELS = [
    "accounts",
    "backtests",
    "brokers",
    "deployments",
    "notifications",
    "orders",
    "plans",
    "scanners",
    "strategies",
]
SHARED_MODEL_NAMES = {"CandleCursor", "FeedProgress", "StrategyTemplate", "TemplateCategory"}


def count_rows():
    models = [model for label in USER_DATA_APP_LABELS for model in apps.get_app_config(label).get_models()]
    return {model.__name__: model.objects.count() for model in models if model.__name__ not in SHARED_MODEL_NAMES}


@pytest.fixture
def account_client(account):
    return APIClient(headers=account.headers)


@pytest.fixture
def delete_account(account, account_client, django_capture_on_commit_callbacks):
    def cancel_order_and_delete():
        account_client.post(f"/orders/{account.references['order_id']}/cancel")
        with django_capture_on_commit_callbacks(execute=True):
            assert account_client.delete("/profile").status_code == 204

    return cancel_order_and_delete


def test_an_open_order_blocks_deletion(account_client):
    row_counts = count_rows()

    assert account_client.delete("/profile").data["code"] == "orders_still_open"
    assert count_rows() == row_counts


def test_deletion_removes_the_rows_of_only_one_of_two_identical_accounts(delete_account, other_account):
    expected_row_counts = {name: row_count / 2 for name, row_count in count_rows().items()}

    delete_account()

    assert count_rows() == expected_row_counts
    assert User.objects.get() == other_account.user


def test_deletion_removes_stored_files(delete_account, settings):
    [result_path] = settings.MEDIA_ROOT.rglob("*.npz")

    delete_account()

    assert not result_path.exists()


def test_deletion_revokes_the_app_session(delete_account, account_client):
    delete_account()

    assert account_client.get("/plan").status_code == 401


def test_deletion_revokes_the_broker_token(delete_account, broker_sandbox):
    delete_account()

    request = broker_sandbox.requests[-1]
    assert request.method == "DELETE"
    assert request.url.path.endswith("/session/token")
