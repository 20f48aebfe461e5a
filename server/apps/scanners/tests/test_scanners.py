from datetime import timedelta

import pytest

from apps.scanners.models import ScanRun
from apps.scanners.selectors import list_templates
from apps.scanners.services import run_scanner
from apps.scanners.tasks import delete_old_runs
from apps.scanners.tests.builders import (
    ABOVE_100,
    build_scanner_data,
    create_list_universe,
    create_scanner,
    create_stock,
)
from apps.strategies.tests.builders import build_condition, build_group


@pytest.fixture(autouse=True)
def create_sector(set_clock, db):
    create_stock()


@pytest.mark.parametrize(
    ("overrides", "field_path"),
    [
        ({"name": " "}, "name"),
        ({"universe": {"kind": "sector", "value": "Shipping"}}, "universe"),
        ({"universe": {"kind": "basket", "value": "Banks"}}, "universe"),
        ({"conditions": build_group()}, "conditions"),
        ({"conditions": build_group(build_condition(), build_group())}, "conditions.conditions.1"),
        (
            {"timeframe": "1D", "conditions": build_group(build_condition(right={"key": "opening_range"}))},
            "conditions.conditions.0.right.timeframe",
        ),
    ],
)
def test_invalid_scanner_names_its_field(api_client, overrides, field_path):
    response = api_client.post("/scanners", build_scanner_data(**overrides))

    assert list(response.json()["field_errors"]) == [field_path]


def test_at_least_12_ready_made_scans_are_offered(api_client):
    assert len({template["id"] for template in api_client.get("/scanner-templates").json()}) >= 12


@pytest.mark.parametrize("template", list_templates(), ids=lambda template: template["id"])
def test_ready_made_scan_can_be_saved(api_client, template):
    assert api_client.post("/scanners", build_scanner_data(**template)).status_code == 201


def test_list_has_each_scanners_last_run_in_one_query(user, api_client, django_assert_num_queries):
    scanner = create_scanner(user)
    runs = [run_scanner(user, scanner.id) for _ in range(2)]
    create_scanner(user)

    with django_assert_num_queries(1):
        unused_scanner, used_scanner = api_client.get("/scanners").json()["results"]

    assert unused_scanner["last_run"] is None
    assert (used_scanner["last_run"]["id"], used_scanner["last_run"]["match_count"]) == (str(runs[-1].id), 1)


def test_list_can_be_filtered_by_state(user, api_client):
    live_scanner, _ = create_scanner(user), create_scanner(user)
    api_client.put(f"/scanners/{live_scanner.id}/live", {"live_interval_min": 5})

    results = api_client.get("/scanners", {"state": "live"}).json()["results"]

    assert [scanner["id"] for scanner in results] == [str(live_scanner.id)]


def test_earlier_run_keeps_its_definition_after_an_edit(user, api_client):
    scanner = create_scanner(user)
    run_scanner(user, scanner.id)
    changes = {"conditions": build_group(build_condition()), "timeframe": "1h"}
    api_client.put(f"/scanners/{scanner.id}", build_scanner_data(**changes))

    [summary] = api_client.get(f"/scanners/{scanner.id}/runs").json()["results"]
    run = api_client.get(f"/scan-runs/{summary['id']}").json()

    assert (run["conditions"], run["timeframe"]) == (ABOVE_100, "5m")


def test_another_users_objects_are_not_found(other_user, api_client):
    scanner = create_scanner(other_user, universe=create_list_universe(other_user, ["SBIN"]))
    scanner_path, list_path = f"/scanners/{scanner.id}", f"/saved-lists/{scanner.saved_list_id}"

    responses = [
        api_client.get(f"/scan-runs/{run_scanner(other_user, scanner.id).id}"),
        api_client.get(scanner_path),
        api_client.put(scanner_path, build_scanner_data()),
        api_client.get(f"{scanner_path}/runs"),
        api_client.post(f"{scanner_path}/runs"),
        api_client.get(f"{scanner_path}/live-forecast"),
        api_client.put(f"{scanner_path}/live", {"live_interval_min": 5}),
        api_client.delete(f"{scanner_path}/live"),
        api_client.delete(scanner_path),
        api_client.get(list_path),
        api_client.put(list_path, {"name": "Mine", "symbols": ["SBIN"]}),
        api_client.delete(list_path),
    ]

    assert {response.status_code for response in responses} == {404}
    assert api_client.get("/scanners").json()["results"] == []


def test_another_users_list_cannot_be_scanned(other_user, api_client):
    universe = create_list_universe(other_user, ["SBIN"])

    assert "universe" in api_client.post("/scanners", build_scanner_data(universe=universe)).json()["field_errors"]


def test_retention_deletes_old_runs_except_each_scanners_latest(user, time_machine, settings):
    settings.SCAN_RUN_RETENTION_DAY_COUNT = 2
    active_scanner, unused_scanner = create_scanner(user), create_scanner(user)
    run_scanner(user, active_scanner.id)
    retained_runs = {run_scanner(user, unused_scanner.id)}
    time_machine.shift(timedelta(days=3))
    retained_runs |= {run_scanner(user, active_scanner.id) for _ in range(2)}

    delete_old_runs()

    assert set(ScanRun.objects.all()) == retained_runs
