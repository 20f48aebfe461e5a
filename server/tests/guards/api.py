"""The operations of openapi.yaml, called in process."""

import schemathesis
from django.core.handlers.wsgi import WSGIHandler

from config.settings.environment import SERVER_DIRECTORY

PUBLIC_OPERATION_LABELS = {
    "GET /health",
    "GET /health/live",
    "GET /health/ready",
    "POST /auth/broker",
    "POST /auth/broker/start",
    "POST /auth/email/request",
    "POST /auth/email/verify",
    "POST /auth/refresh",
    "POST /auth/sign-out",
}
WSGI_HANDLER = WSGIHandler()


def handle_request(environ, start_response):
    return WSGI_HANDLER({"REMOTE_ADDR": "127.0.0.1", **environ}, start_response)


SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.yaml")
SCHEMA.app = handle_request
COMPONENTS = SCHEMA.raw_schema["components"]["schemas"]
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if operation.label not in PUBLIC_OPERATION_LABELS]


def resolve_reference(schema):
    return COMPONENTS[schema["$ref"].rpartition("/")[2]]


def get_inputs(operation):
    """Return `{location: {name: is_required}}`. The locations are the arguments of `operation.Case`."""
    definition = operation.definition.raw
    inputs = {
        location: {
            parameter["name"]: parameter.get("required", False)
            for parameter in definition.get("parameters", [])
            if parameter["in"] == openapi_location
        }
        for location, openapi_location in (("path_parameters", "path"), ("query", "query"))
    }
    if request_body := definition.get("requestBody"):
        body = resolve_reference(request_body["content"]["application/json"]["schema"])
        inputs["body"] = {name: name in body.get("required", []) for name in body["properties"]}
    return inputs


def build_request(operation, values):
    """Fill the operation's inputs from `values`, by name."""
    request = {}
    for location, inputs in get_inputs(operation).items():
        missing_names = [name for name, is_required in inputs.items() if is_required and name not in values]
        assert not missing_names, f"Add {missing_names} of {operation.label} to tests/guards/accounts.py"
        request[location] = {name: values[name] for name in inputs if name in values}
    return request


def send_request(operation, values, headers):
    return operation.Case(**build_request(operation, values)).call(headers=headers)
