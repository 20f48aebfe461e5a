"""Classifies the refusals that both brokers report only in the text of a message."""

import re

from integrations.errors import (
    AccessDeniedError,
    DenialReason,
    HoldingsAuthorisationRequiredError,
    IntegrationError,
    RequestRejectedError,
    UnknownOutcomeError,
)

TIMEOUT_PATTERN = re.compile(r"\btimed?[ -]?out\b", re.IGNORECASE)
IP_PATTERN = re.compile(r"\bIPs?\b")
SEGMENT_PATTERN = re.compile(
    r"\bsegment\b.*\b(disabled|inactive|not (enabled|active|activated))\b|\bactivate\b.*\bsegment\b", re.IGNORECASE
)
DEPOSITORY_PATTERN = re.compile(
    r"\b(TPIN|e-?DIS)\b|authori[sz].*\b(CDSL|depository)\b|\bCDSL authori[sz]", re.IGNORECASE
)


def classify_message(message: str) -> IntegrationError:
    # Kite has answered HTTP 400 "Order request timed out" and placed the order seconds later.
    if TIMEOUT_PATTERN.search(message):
        return UnknownOutcomeError(message)
    if IP_PATTERN.search(message):
        return AccessDeniedError(DenialReason.IP_NOT_REGISTERED, message)
    if SEGMENT_PATTERN.search(message):
        return AccessDeniedError(DenialReason.SEGMENT_DISABLED, message)
    if DEPOSITORY_PATTERN.search(message):
        return HoldingsAuthorisationRequiredError(message)
    return RequestRejectedError(message)
