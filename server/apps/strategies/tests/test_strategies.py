import json

import pytest
from django.utils import timezone

from apps.strategies.errors import StrategyIsDraftError
from apps.strategies.events import strategy_deleting
from apps.strategies.models import Strategy
from apps.strategies.services import delete_strategy
from apps.strategies.snapshots import create_snapshot, parse_snapshot
from apps.strategies.tests.builders import build_strategy_data, create_strategy
from engine.rules import parse_strategy_rules

pytestmark = pytest.mark.usefixtures("reliance")


@pytest.fixture
def expired_user(user):
    user.trial_ends_at = timezone.now()
    user.save()
    return user


@pytest.fixture
def connect_deleting_receiver():
    yield lambda receiver: strategy_deleting.connect(receiver, weak=False, dispatch_uid="test")
    strategy_deleting.disconnect(dispatch_uid="test")


def list_names(api_client):
    return [strategy["name"] for strategy in api_client.get("/strategies").data["results"]]


def test_list_starts_with_the_last_edited_strategy(api_client, user):
    older = create_strategy(user, name="Older")
    create_strategy(user, name="Newer")

    api_client.put(f"/strategies/{older.id}", build_strategy_data(name="Edited"))

    assert list_names(api_client) == ["Edited", "Newer"]


def test_list_needs_one_query(api_client, user, django_assert_num_queries):
    for _ in range(3):
        create_strategy(user, source_template_id="ema-crossover")

    with django_assert_num_queries(1):
        api_client.get("/strategies")


def test_list_omits_strategies_of_other_users(api_client, other_user):
    create_strategy(other_user)

    assert list_names(api_client) == []


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("PUT", ""), ("DELETE", ""), ("POST", "/duplicate")])
def test_strategy_of_another_user_is_not_found(api_client, other_user, method, suffix):
    path = f"/strategies/{create_strategy(other_user).id}{suffix}"

    assert api_client.generic(method, path, json.dumps(build_strategy_data()), "application/json").status_code == 404


def test_duplicate_has_the_same_rules_under_a_new_name(api_client, user):
    original = create_strategy(user, name="Breakout", trailing_stop_pct=2)

    copy_id = api_client.post(f"/strategies/{original.id}/duplicate").data["id"]

    assert create_snapshot(Strategy.objects.get(id=copy_id)) == create_snapshot(original) | {"name": "Breakout (copy)"}


def test_duplicate_of_a_draft_is_a_draft(api_client, user):
    draft = create_strategy(user, is_draft=True)

    assert api_client.post(f"/strategies/{draft.id}/duplicate").data["is_draft"] is True


def test_duplicate_name_fits_the_length_limit(api_client, user):
    original = create_strategy(user, name="x" * 60)

    assert api_client.post(f"/strategies/{original.id}/duplicate").data["name"] == "x" * 53 + " (copy)"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("post", "/strategies"),
        ("put", "/strategies/{id}"),
        ("post", "/strategies/{id}/duplicate"),
        ("post", "/library/ema-crossover/use"),
    ],
)
def test_expired_plan_blocks_building(api_client, expired_user, method, path):
    response = getattr(api_client, method)(path.format(id=create_strategy(expired_user).id), build_strategy_data())

    assert (response.status_code, response.data["code"]) == (403, "plan_expired")


def test_expired_plan_allows_reading_and_deleting(api_client, expired_user):
    create_strategy(expired_user, name="Kept")

    api_client.delete(f"/strategies/{create_strategy(expired_user).id}")

    assert list_names(api_client) == ["Kept"]


def test_deletion_is_announced_while_the_row_exists(user, connect_deleting_receiver):
    row_counts = []
    connect_deleting_receiver(lambda strategy, **_: row_counts.append(Strategy.objects.filter(id=strategy.id).count()))

    delete_strategy(user, create_strategy(user).id)

    assert row_counts == [1]


def test_failing_receiver_rolls_the_deletion_back(user, connect_deleting_receiver):
    def rename_and_fail(**_):
        Strategy.objects.update(name="Renamed")
        raise RuntimeError

    connect_deleting_receiver(rename_and_fail)

    with pytest.raises(RuntimeError):
        delete_strategy(user, create_strategy(user, name="Original").id)
    assert Strategy.objects.get().name == "Original"


def test_snapshot_restores_the_rules_from_json(user):
    data = build_strategy_data(instruments=["M&M"], square_off_time="14:30", trailing_stop_pct=0.5)
    create_strategy(user, **data)

    snapshot = parse_snapshot(json.loads(json.dumps(create_snapshot(Strategy.objects.get()))))

    assert (snapshot.symbols, snapshot.rules) == (("M&M",), parse_strategy_rules(data))


def test_draft_has_no_snapshot(user):
    with pytest.raises(StrategyIsDraftError):
        create_snapshot(create_strategy(user, is_draft=True))
