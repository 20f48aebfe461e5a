"""What must hold once the stack has recovered. Each function yields its violations."""

from collections.abc import Iterator
from itertools import product

from apps.backtests.models import BacktestStatus
from apps.deployments.choices import DeploymentType, SignalKind
from apps.deployments.models import Signal
from apps.orders.models import Order
from dev.faults.phone import Phone
from dev.faults.workload import BACKTEST_COUNT, ENTRY_SYMBOL, EXIT_SYMBOL

EXPECTED_SIGNALS = [(EXIT_SYMBOL, SignalKind.ENTRY), (EXIT_SYMBOL, SignalKind.EXIT), (ENTRY_SYMBOL, SignalKind.ENTRY)]


def compare_values(subject: str, *, actual: object, expected: object) -> Iterator[str]:
    if actual != expected:
        yield f"{subject}: expected {expected}, found {actual}"


def check_signals(phone: Phone) -> Iterator[str]:
    signals = Signal.objects.filter(deployment__user=phone.user)
    yield from compare_values(
        "Signals",
        actual=sorted(signals.values_list("deployment__type", "instrument__symbol", "kind")),
        expected=sorted((mode, *signal) for mode, signal in product(DeploymentType, EXPECTED_SIGNALS)),
    )
    for signal in signals:
        notification_count = phone.user.notifications.filter(link__endswith=str(signal.id)).count()
        yield from compare_values(f"Notifications of signal_id={signal.id}", actual=notification_count, expected=1)
    for deployment in phone.user.deployments.all():
        symbols = list(deployment.positions.filter(closed_at=None).values_list("instrument__symbol", flat=True))
        yield from compare_values(f"Open {deployment.type} positions", actual=symbols, expected=[ENTRY_SYMBOL])


def check_orders(phone: Phone, *, manual_order_count: int) -> Iterator[str]:
    orders = Order.objects.filter(user=phone.user)
    # A refused order was not sent, and frees its idempotency key for the retry.
    live_orders = orders.filter(is_paper=False, is_refused=False)
    signal_count = len(EXPECTED_SIGNALS)
    yield from compare_values("Paper orders", actual=orders.filter(is_paper=True).count(), expected=signal_count)
    yield from compare_values("Live orders", actual=live_orders.count(), expected=signal_count + manual_order_count)

    stored_orders = set(live_orders.exclude(status="rejected").values_list("broker_order_id", "status"))
    broker_orders = {(order["order_id"], order["status"]) for order in phone.list_broker_orders()}
    yield from compare_values("Orders that differ at the broker", actual=stored_orders ^ broker_orders, expected=set())


def check_backtests(phone: Phone) -> Iterator[str]:
    results = list(phone.user.backtests.values_list("status", "summary"))
    yield from compare_values(
        "Backtests", actual=results, expected=[(BacktestStatus.DONE, results[-1][1])] * BACKTEST_COUNT
    )
