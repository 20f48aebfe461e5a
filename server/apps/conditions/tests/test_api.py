import pytest
from rest_framework import serializers

from apps.common.exception_handler import flatten_errors
from apps.conditions.serializers import ConditionGroupSerializer, GroupDescriptionSerializer, validate_group_field
from engine.conditions.tests.builders import build_condition_json, build_group_json, build_operand_json
from engine.indicators import INDICATORS


class RulesSerializer(serializers.Serializer):
    entry = ConditionGroupSerializer()

    def validate(self, attrs):
        validate_group_field("entry", attrs["entry"], "5m")
        return attrs


def describe_draft(client, left, comparator=">", right=55):
    draft = {"timeframe": "5m", "condition": build_condition_json(left, comparator, right)}
    return client.post("/conditions/describe", draft)


def get_indicators(client):
    categories = client.get("/indicators").json()["categories"]
    return {indicator["key"]: indicator for category in categories for indicator in category["indicators"]}


def test_catalogue_lists_every_indicator(api_client):
    assert list(get_indicators(api_client)) == list(INDICATORS)


def test_catalogue_gives_parameter_limits(api_client):
    assert get_indicators(api_client)["rsi"]["params"] == [
        {"name": "period", "label": "Period", "type": "integer", "default": 14, "minimum": 1, "maximum": 500}
    ]


def test_catalogue_requires_sign_in(anonymous_client):
    assert anonymous_client.get("/indicators").status_code == 401


def test_describes_a_draft_in_three_parts(api_client):
    response = describe_draft(api_client, build_operand_json("rsi", timeframe="1D"))

    assert response.json() == {
        "left": "Daily RSI(14)",
        "comparator": "is above",
        "right": "55",
        "error": None,
        "warning": None,
    }


def test_describes_a_draft_that_does_not_fit_the_timeframe_with_its_error(api_client):
    description = describe_draft(api_client, build_operand_json("rsi", timeframe="1m")).json()

    assert description["left"] == "1m RSI(14)"
    assert description["error"].startswith("RSI on 1m does not fit 5m candles.")


def test_refuses_a_draft_with_an_unknown_indicator(api_client):
    response = describe_draft(api_client, "unknown")

    assert response.status_code == 400
    assert list(response.json()["field_errors"]) == ["condition.left.key"]


@pytest.mark.parametrize(
    ("operand", "expected_path"),
    [
        (build_operand_json("rsi", period=0), "entry.conditions.1.left.params.period"),
        (build_operand_json("rsi", timeframe="3m"), "entry.conditions.1.left.timeframe"),
    ],
)
def test_nested_group_error_points_at_the_condition(operand, expected_path):
    serializer = RulesSerializer(
        data={"entry": build_group_json(build_condition_json(), build_condition_json(operand))}
    )

    assert not serializer.is_valid()
    assert list(dict(flatten_errors(serializer.errors))) == [expected_path]


def test_nested_group_passes_through_unchanged():
    data = {"entry": build_group_json(build_group_json(build_condition_json("rsi")))}
    serializer = RulesSerializer(data=data)

    assert serializer.is_valid()
    assert serializer.data == data


def test_group_description_has_one_line_per_item():
    group = build_group_json(build_condition_json("open"), build_condition_json("close"), logic="OR")

    assert GroupDescriptionSerializer(group).data == {
        "logic": "OR",
        "sentence": "Open is above 10 or Close is above 10",
        "lines": ["Open is above 10", "Close is above 10"],
    }


def test_nested_group_description_breaks_between_its_conditions():
    nested_group = build_group_json(build_condition_json("open"), build_condition_json("close"), logic="OR")

    lines = GroupDescriptionSerializer(build_group_json(nested_group)).data["lines"]

    assert lines == ["Open is above 10\nor Close is above 10"]
