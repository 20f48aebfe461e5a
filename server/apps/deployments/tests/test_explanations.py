from datetime import time

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from apps.deployments.models import Bot
from apps.deployments.tests.builders import MONDAY, Market, build_close_group, create_deployment
from apps.market.tests.builders import create_instruments, set_quote
from engine.ist import to_timestamp


def get_explanation(api_client):
    return api_client.get(f"/bots/{Bot.objects.get().id}").json()


def test_explanation_has_both_values_of_the_last_checked_candle(api_client, user, market):
    create_deployment(user)
    market.close_candle(99)
    market.store_candle(98)
    set_quote(market.instrument, 98)

    explanation = get_explanation(api_client)

    [condition] = explanation["entry"]["conditions"]
    assert (condition["left_value"], condition["right_value"], condition["is_met"]) == (99, 100, False)
    assert explanation["candle_timestamp"] == to_timestamp(MONDAY, time(10))


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({}, "In a position"),
        ({"entry": build_close_group("<", 100)}, "were not met"),
        ({"entry": build_close_group(">", {"key": "sma"})}, "needs more history"),
        ({"entry_start_time": time(11)}, "outside the strategy's entry hours"),
    ],
)
def test_answer_names_the_cause(api_client, user, market, fields, expected_text):
    create_deployment(user, **fields)

    market.close_candle(101)

    assert expected_text in get_explanation(api_client)["answer"]


def test_instrument_without_candles_has_no_conditions(api_client, user, market):
    create_deployment(user)

    explanation = get_explanation(api_client)

    assert (explanation["bot"]["status"], explanation["entry"]) == ("feed_stale", None)


def test_status_shows_an_entry_alert(api_client, raise_entry_alert):
    raise_entry_alert()

    assert get_explanation(api_client)["bot"]["status"] == "entry_alerted"


def test_status_shows_an_open_position(api_client, open_live_position):
    open_live_position()

    assert get_explanation(api_client)["bot"]["status"] == "in_position"


def test_status_shows_an_exit_alert(api_client, market, open_live_position):
    open_live_position()

    market.publish_tick(489)

    assert get_explanation(api_client)["bot"]["status"] == "exit_alerted"


@pytest.mark.parametrize("path", ["/deployments", "/deployments/{id}", "/deployments/{id}/signals", "/risk-limits"])
def test_query_count_does_not_grow_with_the_positions(api_client, user, time_machine, path):
    def count_queries(instruments):
        deployment = create_deployment(user, instruments=[instrument.symbol for instrument in instruments])
        for instrument in instruments:
            Market(time_machine, instrument).close_candle(200)
        with CaptureQueriesContext(connection) as queries:
            assert api_client.get(path.format(id=deployment.id)).status_code == 200
        return len(queries)

    instruments = create_instruments(5)

    assert count_queries(instruments[:1]) == count_queries(instruments[1:])
