"""Requests that Schemathesis generates from openapi.yaml. Set GUARD_SEED and GUARD_EXAMPLE_COUNT to search further."""

import os
from base64 import b64encode
from itertools import product

import django.conf
import hypothesis
import pytest
from hypothesis import strategies
from schemathesis import GenerationMode
from schemathesis.specs.openapi import checks

from tests.guards.api import OPERATIONS, build_request, get_inputs, send_request
from tests.guards.rollback import roll_back_changes

SEED = int(os.environ.get("GUARD_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("GUARD_EXAMPLE_COUNT", "20"))
MALFORMED_CURSOR = b64encode(b"p=not-a-position").decode()
# Values that pass a type check but that PostgreSQL, NumPy or date arithmetic refuses. Generation seldom finds them.
EXTREME_VALUES = ["a\x00", "NaN", 1e308, 10**30, -(10**30), "0001-01-01", "9999-12-31", MALFORMED_CURSOR]
SCHEMA_CHECKS = [checks.content_type_conformance, checks.response_schema_conformance, checks.status_code_conformance]


@pytest.fixture(autouse=True)
def remove_delays_and_rate_limits(settings):
    settings.STOP_CANCELLATION_POLL_INTERVAL_SECONDS = 0
    for name in dir(django.conf.settings):
        if name.endswith("_RATE"):
            setattr(settings, name, "1000000/minute")


def mix_values(data, *, generated, valid):
    """Return `generated`, or `valid` with a few generated fields: generated requests alone rarely pass validation."""
    if not (isinstance(generated, dict) and isinstance(valid, dict)) or data.draw(strategies.integers(1, 5)) == 5:
        return generated
    names = data.draw(strategies.lists(strategies.sampled_from(list(generated)), max_size=2)) if generated else []
    return valid | {name: mix_values(data, generated=generated[name], valid=valid.get(name)) for name in names}


def check_response(case, headers):
    with roll_back_changes():
        response = case.call(headers=headers)
    assert response.status_code != 500
    case.validate_response(response, checks=SCHEMA_CHECKS)


def check_operation(operation, account):
    valid_request = build_request(operation, account.get_values(operation))
    check_response(operation.Case(**valid_request), account.headers)
    if not any(get_inputs(operation).values()):
        return

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        database=None,
        deadline=None,
        max_examples=EXAMPLE_COUNT,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(strategies.one_of([operation.as_strategy(mode) for mode in GenerationMode]), strategies.data())
    def check_generated_case(case, data):
        for location, valid_values in valid_request.items():
            setattr(case, location, mix_values(data, generated=getattr(case, location), valid=valid_values))
        hypothesis.note(f"Sent {case}")
        check_response(case, account.headers)

    check_generated_case()


def test_responses_match_the_schema_and_are_never_500(account, subtests):
    for operation in OPERATIONS:
        with subtests.test(operation.label):
            check_operation(operation, account)


def test_extreme_value_in_any_input_is_never_a_500(account):
    failures = []
    for operation in OPERATIONS:
        names = [name for inputs in get_inputs(operation).values() for name in inputs]
        for name, value in product(names, EXTREME_VALUES):
            with roll_back_changes():
                response = send_request(operation, account.get_values(operation) | {name: value}, account.headers)
            if response.status_code == 500:
                failures.append(f"{operation.label} with {name}={value!r}")

    assert not failures, "\n".join(failures)
