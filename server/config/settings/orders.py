# Upstox allows 2,000 order book reads per 30 minutes; this interval uses 900 of them.
ORDER_POLL_INTERVAL_SECONDS = 2
# A stored order that has not been sent within this time is never sent.
ORDER_SEND_TIMEOUT_SECONDS = 60
# How long a sent order must stay absent from the broker's order book before it counts as not placed.
ORDER_ABSENCE_TIMEOUT_SECONDS = 300

# An exit polls for the final status of a cancelled stop-loss order, and is refused after the last attempt.
STOP_CANCELLATION_POLL_COUNT = 10
STOP_CANCELLATION_POLL_INTERVAL_SECONDS = 0.5
# The distance between the trigger price and the limit price of a stop-loss order.
STOP_LIMIT_OFFSET_PCT = 0.5

ORDERS_BEAT_SCHEDULE: dict[str, dict[str, object]] = {
    "schedule-order-reconciliation": {
        "task": "apps.orders.tasks.schedule_reconciliation",
        "schedule": ORDER_POLL_INTERVAL_SECONDS,
        "options": {"expires": 5 * ORDER_POLL_INTERVAL_SECONDS},
    },
}
