"""A user who has one object of every kind, and a valid value for every required input of the API."""

from dataclasses import dataclass

from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.sessions import create_session
from apps.backtests.tests.builders import DAY, RULES, run_backtest
from apps.deployments.choices import SignalKind, SignalReason
from apps.notifications.tests.builders import notify_user
from apps.orders.tasks import schedule_reconciliation
from apps.orders.tests.builders import create_paper_position, generate_key
from apps.strategies.tests.builders import TEMPLATE_IDS, build_condition, build_strategy_data
from tests.guards.api import SCHEMA, send_request

SYMBOL = "RELIANCE"
SECTOR = "Energy"
PRICE = 100

COMMON_VALUES = {
    **build_strategy_data(**RULES, name=SECTOR),
    "broker": "zerodha",
    "code": "123456",
    "condition": build_condition(),
    "conditions": RULES["entry"],
    "daily_loss_limit": 5_000,
    "deployment_type": "live",
    "display_name": "Meera",
    "email": "meera@example.com",
    "end_date": DAY.isoformat(),
    "idempotency_key": "unused-key",
    "is_email_fallback_enabled": False,
    "is_paused": True,
    "kind": "sector",
    "live_interval_min": 15,
    "max_open_positions": 3,
    "max_order_value": 50_000,
    "number": 1,
    "order_type": "market",
    "product": "intraday",
    "segment": "equity",
    "start_date": DAY.isoformat(),
    "state": "active",
    "symbol": SYMBOL,
    "symbols": [SYMBOL],
    "template_id": TEMPLATE_IDS[0],
    "text": SYMBOL,
    "tf": "1m",
    "type": "live",
    "until": "2100-01-01T00:00:00Z",
    "validity": "today",
    "verifier": "verifier",
}


@dataclass
class Account:
    user: User
    headers: dict
    # The values that identify this user's objects, by input name.
    references: dict

    def get_values(self, operation):
        """Return the values for `operation`. Some inputs need a value that depends on the path."""
        values = COMMON_VALUES | self.references
        if operation.path.startswith("/portfolio/paper"):
            values["position_id"] = values["paper_position_id"]
        if operation.path == "/deployment-positions/{position_id}/exit":
            values["side"] = "sell"
        if operation.path == "/scanners":
            values["state"] = "idle"
        return values

    def create_object(self, path, **overrides):
        operation = SCHEMA[path]["POST"]
        values = self.get_values(operation) | {"idempotency_key": generate_key()} | overrides
        response = send_request(operation, values, self.headers)
        assert response.status_code < 300, response.text
        return response.json()


def create_account(user, broker_sandbox, instrument):
    tokens = create_session(user)
    backtest = run_backtest(user)
    references = {
        "backtest_id": str(backtest.id),
        "notification_id": str(notify_user(user).id),
        "paper_position_id": str(create_paper_position(user, instrument).id),
        "refresh_token": tokens.refresh_token,
        "row_id": str(backtest.rows.get().id),
        "strategy_id": str(backtest.strategy_id),
    }
    headers = {"Authorization": f"Bearer {tokens.access_token}", **broker_sandbox.link_account(user).headers}
    account = Account(user, headers, references)
    references["order_id"] = account.create_object("/orders", order_type="limit", limit_price=PRICE - 1)["id"]
    add_scanner(account)
    add_deployment(account)
    return account


def add_scanner(account):
    references = account.references
    references["list_id"] = account.create_object("/saved-lists", name="Favourites")["id"]
    references["universe"] = {"kind": "basket", "value": references["list_id"]}
    references["scanner_id"] = account.create_object("/scanners")["id"]
    references["run_id"] = account.create_object("/scanners/{scanner_id}/runs")["id"]


def add_deployment(account):
    """Add a live deployment with an executed signal and its position."""
    account.create_object("/deployments")
    deployment = account.user.deployments.get()
    bot = deployment.bots.get()
    signal = deployment.signals.create(
        bot=bot,
        instrument=bot.instrument,
        kind=SignalKind.ENTRY,
        reason=SignalReason.ENTRY_CONDITION,
        side="buy",
        price=PRICE,
        quantity=10,
        candle_timestamp=int(timezone.now().timestamp()) - 60,
        triggered_at=timezone.now(),
    )
    account.references |= {"deployment_id": str(deployment.id), "bot_id": bot.id, "signal_id": str(signal.id)}
    account.create_object("/signals/{signal_id}/execute")
    schedule_reconciliation()
    account.references["position_id"] = str(deployment.positions.get().id)
