from datetime import date, datetime, time

import pytest
from django.utils import timezone

from apps.brokers.tests.builders import create_link
from apps.common.tests.concurrency import run_concurrently
from apps.deployments.errors import DeploymentLimitError
from apps.deployments.models import Deployment, Position, Signal
from apps.deployments.tasks import run_housekeeping
from apps.deployments.tests.builders import MONDAY, TUESDAY, create_deployment, list_signals
from apps.market.tests.builders import create_dynamic_contract, create_future
from apps.strategies.tests.builders import create_strategy
from engine.ist import IST

pytestmark = pytest.mark.usefixtures("market")


def post_deployment(api_client, strategy, **fields):
    return api_client.post("/deployments", {"strategy_id": strategy.id, "type": "paper", "validity": "today", **fields})


def test_live_deployment_needs_a_linked_broker(api_client, user):
    response = post_deployment(api_client, create_strategy(user), type="live")

    assert response.data["code"] == "broker_not_linked"
    assert not Deployment.objects.exists()


def test_live_deployment_starts_with_a_linked_broker(api_client, user):
    create_link(user)

    response = post_deployment(api_client, create_strategy(user), type="live")

    assert response.data["deployment"]["state"] == "active"
    assert [bot["symbol"] for bot in response.data["bots"]] == ["RELIANCE"]
    assert not response.data["is_strategy_changed"]


def test_draft_cannot_be_deployed(api_client, user):
    assert post_deployment(api_client, create_strategy(user, is_draft=True)).data["code"] == "strategy_is_draft"


def test_expired_plan_cannot_deploy(api_client, user):
    user.trial_ends_at = timezone.now()

    assert post_deployment(api_client, create_strategy(user)).data["code"] == "plan_expired"


def test_dynamic_contract_without_a_current_contract_cannot_be_deployed(api_client, user):
    strategy = create_strategy(user, instruments=["RELIANCE", create_dynamic_contract().symbol])

    response = post_deployment(api_client, strategy)

    assert response.data["message"] == "No longer trading: CRUDEOILM-FUT. Edit the strategy first."


@pytest.mark.parametrize(
    ("validity", "deploy_time", "expected_day"),
    [
        ("today", time(10), MONDAY),
        ("today", time(16), TUESDAY),
        ("7_days", time(16), date(2027, 1, 18)),
        ("30_days", time(10), date(2027, 2, 10)),
    ],
)
def test_validity_ends_at_a_session_close(user, market, validity, deploy_time, expected_day):
    market.move_to(MONDAY, deploy_time)

    assert create_deployment(user, validity=validity).expires_at == datetime.combine(expected_day, time(15, 30), IST)


def test_options_name_the_last_close_and_the_current_contract(api_client, user):
    contract = create_future()
    strategy = create_strategy(user, instruments=["RELIANCE", create_dynamic_contract().symbol])

    options = api_client.get(f"/strategies/{strategy.id}/deployment-options").json()

    assert options["validities"][0] == {"validity": "today", "expires_at": "2027-01-11T23:55:00+05:30"}
    assert options["dynamic_contracts"][0]["contract"]["symbol"] == contract.symbol


def test_sixth_active_deployment_is_refused(api_client, user):
    strategy = create_strategy(user)

    responses = [post_deployment(api_client, strategy) for _ in range(6)]

    assert [response.status_code for response in responses] == [201] * 5 + [409]
    assert responses[-1].data["message"] == "Deployment limit reached"


def test_concurrent_deployments_stay_within_the_limit(transactional_db, user):
    results = run_concurrently(lambda: create_deployment(user), 8)

    assert sum(isinstance(result, DeploymentLimitError) for result in results) == 3
    assert Deployment.objects.count() == user.usage_counters.get().active_deployments == 5


def test_paused_deployment_frees_a_slot_and_resume_checks_the_limit(api_client, user):
    deployments = [create_deployment(user) for _ in range(5)]
    api_client.post(f"/deployments/{deployments[0].id}/pause")
    create_deployment(user)

    assert api_client.post(f"/deployments/{deployments[0].id}/resume").data["code"] == "deployment_limit_reached"


def test_pause_blocks_entries_until_resume_but_not_exits(api_client, user, market):
    deployment = create_deployment(user)
    market.close_candle(200)
    api_client.post(f"/deployments/{deployment.id}/pause")

    market.publish_tick(195)
    market.close_candles(195, 196)
    api_client.post(f"/deployments/{deployment.id}/resume")
    market.close_candle(197)

    assert list_signals() == [("entry_condition", 200), ("stop_loss", 195), ("entry_condition", 197)]


def test_stop_ends_exit_alerts_and_leaves_the_position_open(api_client, user, market):
    deployment = create_deployment(user)
    market.close_candle(200)

    api_client.post(f"/deployments/{deployment.id}/stop")
    market.publish_tick(190)
    market.close_candle(190)

    assert list_signals() == [("entry_condition", 200)]
    assert user.paper_positions.get().closed_at is None
    assert user.usage_counters.get().active_deployments == 0


def test_stopped_deployment_cannot_be_resumed(api_client, user):
    deployment = create_deployment(user)
    api_client.post(f"/deployments/{deployment.id}/stop")

    assert api_client.post(f"/deployments/{deployment.id}/resume").data["code"] == "deployment_ended"


@pytest.fixture
def expire_with_open_position(user, market):
    create_deployment(user, validity="today", holding_mode="overnight")
    market.close_candle(200)
    market.close_session(200)
    run_housekeeping()


def test_expired_deployment_with_a_position_is_listed_as_monitoring(api_client, expire_with_open_position):
    assert [row["state"] for row in api_client.get("/deployments?is_monitoring=true").data["results"]] == ["expired"]


def test_expired_deployment_is_monitored_until_its_position_closes(api_client, market, expire_with_open_position):
    market.open_session(TUESDAY, 190)
    market.close_candles(190, 191)

    assert list_signals() == [("entry_condition", 200), ("stop_loss", 190)]
    assert api_client.get("/deployments/summary").data["monitoring_count"] == 0


def test_deleting_a_strategy_stops_its_deployments(api_client, user):
    deployment = create_deployment(user)

    api_client.delete(f"/strategies/{deployment.strategy_id}")

    data = api_client.get(f"/deployments/{deployment.id}").data["deployment"]
    assert (data["state"], data["strategy_id"], data["strategy_name"]) == ("stopped", None, "EMA cross")


def test_editing_a_strategy_does_not_change_its_deployment(api_client, user, market):
    deployment = create_deployment(user)
    user.strategies.update(quantity=99)

    market.close_candle(200)

    assert Signal.objects.get().quantity == 10
    assert api_client.get(f"/deployments/{deployment.id}").data["is_strategy_changed"]


def test_objects_of_another_user_are_not_found(trader, other_user, market):
    deployment = create_deployment(other_user)
    market.close_candle(200)
    signal, position, client = Signal.objects.get(), Position.objects.get(), trader.api_client
    path = f"/deployments/{deployment.id}"
    read_paths = [path, f"{path}/signals", f"{path}/trades", f"/signals/{signal.id}", f"/bots/{signal.bot_id}"]
    write_paths = [f"{path}/{action}" for action in ("pause", "resume", "stop")]
    write_paths += [f"/deployment-positions/{position.id}/{action}" for action in ("stop-loss", "exit")]
    write_paths.append(f"/signals/{signal.id}/execute")

    responses = [client.get(path) for path in read_paths] + [post_deployment(client, deployment.strategy)]
    responses += [client.post(path, trader.build_body(), headers=trader.linked.headers) for path in write_paths]

    assert {response.status_code for response in responses} == {404}
    assert client.get("/deployments").data["results"] == []
