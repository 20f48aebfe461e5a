import json
import re

import pytest
from django.forms import model_to_dict

from apps.accounts.tests.builders import create_user
from apps.market.tests.builders import create_instrument
from apps.strategies.library.installation import install_missing_templates
from apps.strategies.models import StrategyTemplate
from apps.strategies.tests.builders import TEMPLATE_IDS, build_condition, build_group

pytestmark = pytest.mark.django_db


def submit_admin_form(client, **overrides):
    client.force_login(create_user(is_staff=True, is_superuser=True))
    fields = model_to_dict(StrategyTemplate.objects.get(id="gap-up-and-go")) | {"instruments": "RELIANCE"} | overrides
    data = {
        name: json.dumps(value) if isinstance(value, dict) else value
        for name, value in fields.items()
        if value is not None
    }
    return client.post("/admin/strategies/strategytemplate/gap-up-and-go/change/", data)


def test_migrate_installs_the_library(api_client):
    categories = api_client.get("/library").data

    assert len(categories) >= 6
    assert sum(len(category["templates"]) for category in categories) == len(TEMPLATE_IDS) >= 32


def test_library_needs_two_queries(api_client, django_assert_num_queries):
    with django_assert_num_queries(2):
        api_client.get("/library")


def test_use_adds_one_draft_to_an_empty_list(api_client):
    api_client.post("/library/golden-cross/use")

    [draft] = api_client.get("/strategies").data["results"]
    assert (draft["name"], draft["is_draft"], draft["source_template_id"]) == ("Golden cross", True, "golden-cross")


def test_draft_has_only_the_instruments_that_are_listed(api_client, reliance):
    create_instrument("SBIN", is_active=False)

    assert api_client.post("/library/golden-cross/use").data["instruments"] == ["RELIANCE"]


@pytest.mark.parametrize("template_id", TEMPLATE_IDS)
def test_copy_of_a_template_saves_unchanged(api_client, reliance, template_id):
    draft = api_client.post(f"/library/{template_id}/use").json()

    response = api_client.put(f"/strategies/{draft['id']}", draft | {"is_draft": False})

    assert response.status_code == 200, response.data


def test_every_template_explains_how_it_works_and_when_it_fails():
    explained = StrategyTemplate.objects.exclude(how_it_works="").exclude(when_it_fails="")

    assert explained.count() == len(TEMPLATE_IDS)


def test_no_template_promises_returns():
    texts = StrategyTemplate.objects.values_list("name", "summary", "how_it_works", "category__description")

    assert re.findall(r"guarantee|risk-free|sure-?shot|profitable|returns|accura", str(list(texts)), re.I) == []


def test_unpublished_template_is_not_listed(api_client):
    StrategyTemplate.objects.exclude(id="golden-cross").update(is_published=False)

    [category] = api_client.get("/library").data

    assert [template["id"] for template in category["templates"]] == ["golden-cross"]


def test_unpublished_template_cannot_be_used(api_client):
    StrategyTemplate.objects.update(is_published=False)

    assert api_client.post("/library/golden-cross/use").status_code == 404


def test_installing_again_keeps_an_operators_edit(api_client):
    StrategyTemplate.objects.filter(id="golden-cross").update(summary="Edited")

    install_missing_templates()

    assert api_client.get("/library/golden-cross").data["summary"] == "Edited"


def test_operator_edits_a_template_in_admin(client, reliance):
    submit_admin_form(client, target_pct=3)

    assert StrategyTemplate.objects.get(id="gap-up-and-go").target_pct == 3


def test_admin_refuses_an_invalid_condition(client, reliance):
    response = submit_admin_form(client, entry=build_group(build_condition(left={"key": "astrology"})))

    assert "entry.conditions.0.left.key" in response.text
