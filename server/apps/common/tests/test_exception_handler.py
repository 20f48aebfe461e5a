from django.http import Http404
from rest_framework.exceptions import Throttled, ValidationError

from apps.common.exception_handler import handle_exception


def get_error_body(exception):
    return handle_exception(exception, {}).data


def test_nested_field_error_has_a_dotted_path():
    error = ValidationError({"entry": {"conditions": [{}, {"left": ["Unknown indicator."]}]}})

    assert get_error_body(error)["field_errors"] == {"entry.conditions.1.left": "Unknown indicator."}


def test_error_on_a_nested_object_has_the_path_of_that_object():
    error = ValidationError({"entry": {"non_field_errors": ["Add a condition."]}})

    assert get_error_body(error)["field_errors"] == {"entry": "Add a condition."}


def test_error_without_a_field_is_only_the_message():
    error = ValidationError("Choose a broker.")

    assert get_error_body(error) == {"code": "validation_error", "message": "Choose a broker.", "field_errors": {}}


def test_missing_object_does_not_name_its_model():
    body = get_error_body(Http404("No Strategy matches the given query."))

    assert body["code"] == "not_found"
    assert "Strategy" not in body["message"]


def test_throttled_request_names_the_wait_in_minutes():
    assert get_error_body(Throttled(wait=61))["message"] == "Too many requests. Try again in 2 min."
