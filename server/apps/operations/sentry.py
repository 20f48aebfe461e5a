import logging

import sentry_sdk
from django.conf import settings
from sentry_sdk.integrations.logging import LoggingIntegration
from sentry_sdk.transport import Transport

from apps.operations.redaction import redact_secrets


def initialize_sentry(transport: Transport | None = None) -> None:
    """Report unhandled and logged errors if `SENTRY_DSN` is set. Traces and log streams are not sent."""
    if not settings.SENTRY_DSN:
        return
    sentry_sdk.init(
        dsn=settings.SENTRY_DSN,
        transport=transport,
        integrations=[LoggingIntegration(level=None, event_level=logging.ERROR)],
        # Each of these can hold a token, a sign-in code or an email address.
        data_collection={
            "cookies": {"mode": "off"},
            "database_query_data": False,
            "http_bodies": [],
            "http_headers": {"request": {"mode": "off"}},
            "queues": False,
            "stack_frame_variables": False,
            "url_query_params": {"mode": "off"},
            "user_info": False,
        },
        # Exception messages and breadcrumbs are free text.
        before_send=lambda event, _hint: redact_secrets(event),
        # By default the SDK adds its trace headers to the calls to brokers.
        trace_propagation_targets=[],
    )
