from datetime import date

import pytest
from django.contrib import admin
from django.contrib.admin.models import LogEntry
from django.contrib.auth.models import Group
from django.urls import reverse

from apps.accounts.models import User
from apps.accounts.tests.builders import create_user
from apps.brokers.models import BrokerLink
from apps.deployments.models import Signal
from apps.market.models import MarketIndex
from apps.market.tests.builders import create_calendar_day
from apps.orders.models import Order
from apps.plans.services import get_plan
from apps.referrals.services import enter_referral_code

PAID_PLAN_FORM = {"plan": "paid", "trial_ends_at_0": "2020-01-01", "trial_ends_at_1": "00:00", "is_active": "on"}


def get_admin_url(model, view_name, *arguments):
    return reverse(f"admin:{model._meta.app_label}_{model._meta.model_name}_{view_name}", args=arguments)


@pytest.fixture
def operator_client(client, account):
    client.force_login(create_user(is_staff=True, is_superuser=True))
    return client


@pytest.fixture
def page_urls(account, other_user):
    """The list, a search and one row of every registered model."""
    Group.objects.create(name="Support")
    MarketIndex.objects.create(name="Nifty 50")
    create_calendar_day(date(2030, 1, 26))
    enter_referral_code(other_user, account.user.referral_code)
    return [
        url
        for model in admin.site._registry
        for url in (
            get_admin_url(model, "changelist"),
            get_admin_url(model, "changelist") + "?q=RELIANCE",
            get_admin_url(model, "change", model.objects.earliest("pk").pk),
        )
    ]


def test_every_page_opens_and_shows_no_token(operator_client, account, page_urls):
    tokens = [
        account.user.broker_links.get().encrypted_access_token,
        account.references["refresh_token"],
        *(value.removeprefix("Bearer ") for value in account.headers.values()),
    ]

    responses = {url: operator_client.get(url) for url in page_urls}

    assert [url for url, response in responses.items() if response.status_code != 200] == []
    assert [url for url, response in responses.items() if any(token in response.text for token in tokens)] == []


@pytest.mark.parametrize("model", [BrokerLink, Order, Signal])
@pytest.mark.parametrize("view_name", ["change", "delete"])
def test_broker_links_orders_and_signals_are_read_only(operator_client, model, view_name):
    assert operator_client.post(get_admin_url(model, view_name, model.objects.first().pk)).status_code == 403


def test_an_operator_sets_a_plan(operator_client, user):
    operator_client.post(get_admin_url(User, "change", user.id), PAID_PLAN_FORM)

    user.refresh_from_db()
    assert get_plan(user) == "paid"


@pytest.mark.parametrize(("order_status", "is_user_kept"), [("open", True), ("cancelled", False)])
def test_an_operator_deletes_only_an_account_without_open_orders(operator_client, user, order_status, is_user_kept):
    user.orders.filter(status="open").update(status=order_status)

    operator_client.post(get_admin_url(User, "delete", user.id), {"post": "yes"})

    assert User.objects.filter(id=user.id).exists() == is_user_kept


def test_admin_log_keeps_no_address_of_a_deleted_account(operator_client, other_user):
    operator_client.post(get_admin_url(User, "change", other_user.id), PAID_PLAN_FORM)

    operator_client.post(get_admin_url(User, "delete", other_user.id), {"post": "yes"})

    assert [entry.object_repr for entry in LogEntry.objects.all()] == ["Deleted account"] * 2


def test_switching_an_account_off_revokes_its_sessions(operator_client, user):
    operator_client.post(get_admin_url(User, "change", user.id), PAID_PLAN_FORM | {"is_active": ""})

    assert not user.device_sessions.exists()
