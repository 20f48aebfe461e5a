"""One round for each fault: a new trader opens positions, a component fails, and the stack must recover."""

import json
import threading
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from itertools import cycle
from typing import Any

from django.db import connection

from apps.backtests.models import UNFINISHED_STATUSES
from apps.deployments.choices import SignalKind
from apps.deployments.models import Signal
from apps.orders.models import IS_WORKING, Order
from dev.faults import invariants, workload
from dev.faults.catalogue import FAULTS, Fault
from dev.faults.phone import Phone
from dev.faults.stack import Stack, run_stack, wait_until_healthy
from dev.polling import wait_until
from engine.markets import Broker

# The outage begins at this second of a minute, so that a candle closes during it.
OUTAGE_START_SECOND = 45
# Orders start this long before the outage, and the prices reverse this long after it has begun.
LEAD_SECONDS = 5
# An order that the broker never received is closed after ORDER_ABSENCE_TIMEOUT_SECONDS.
SETTLEMENT_TIMEOUT_SECONDS = 360


def run_faults(fault_names: list[str], outage_seconds: int) -> bool:
    """Print one line of JSON for each fault, and return whether every invariant held."""
    has_passed = True
    with run_stack() as stack:
        for fault_name, broker in zip(fault_names, cycle(Broker)):
            report = run_round(stack, Phone(broker), FAULTS[fault_name], outage_seconds)
            print(json.dumps({"fault": fault_name, "broker": broker, **report}), flush=True)
            has_passed &= not report["violations"]
    return has_passed


def run_round(stack: Stack, phone: Phone, fault: Fault, outage_seconds: int) -> dict[str, Any]:
    stop_listening, stop_ordering = threading.Event(), threading.Event()
    with ThreadPoolExecutor() as executor, ExitStack() as cleanup:
        cleanup.callback(stop_listening.set)
        cleanup.callback(stop_ordering.set)
        executor.submit(phone.receive_notifications, stop_listening)
        open_positions(phone)

        time.sleep((OUTAGE_START_SECOND - LEAD_SECONDS - time.time()) % 60)
        workload.script_prices(reversal_delay_seconds=2 * LEAD_SECONDS)
        market_orders = executor.submit(workload.place_market_orders, phone, stop_ordering)
        time.sleep(LEAD_SECONDS)
        workload.start_backtests(phone)
        interrupted_backtest_count = count_unfinished_backtests(phone)
        restart_timestamp = cause_outage(stack, fault, outage_seconds)

        wait_until_healthy()
        healthy_timestamp = time.time()
        stop_ordering.set()
        exit_timestamp = execute_alerts(phone, workload.EXIT_SYMBOL, SignalKind.EXIT)
        entry_timestamp = execute_alerts(phone, workload.ENTRY_SYMBOL, SignalKind.ENTRY)
        manual_order_count = market_orders.result() + 1
        settle_round(phone)

    return {
        "healthy_after_seconds": round(healthy_timestamp - restart_timestamp, 1),
        "exit_alert_after_seconds": round(exit_timestamp - restart_timestamp, 1),
        "entry_alert_after_seconds": round(entry_timestamp - restart_timestamp, 1),
        "interrupted_backtest_count": interrupted_backtest_count,
        "broker_order_count": len(phone.list_broker_orders()),
        "rejected_order_count": Order.objects.filter(user=phone.user, status="rejected", is_refused=False).count(),
        "error_counts": phone.error_counts,
        "violations": [
            *invariants.compare_values("Exited processes", actual=stack.list_exited_processes(), expected=[]),
            *invariants.check_signals(phone),
            *invariants.check_orders(phone, manual_order_count=manual_order_count),
            *invariants.check_backtests(phone),
        ],
    }


def open_positions(phone: Phone) -> None:
    workload.script_prices()
    workload.deploy_bots(phone)
    execute_alerts(phone, workload.EXIT_SYMBOL, SignalKind.ENTRY)
    phone.place_order(symbol=workload.LIMIT_ORDER_SYMBOL, order_type="limit", limit_price=workload.THRESHOLD_PRICE)


def cause_outage(stack: Stack, fault: Fault, outage_seconds: int) -> float:
    """Return the time at which the component was started again."""
    # This process's own connections would not survive a restart of PostgreSQL.
    connection.close()
    connection.close_pool()  # type: ignore[attr-defined]  # Only the PostgreSQL backend has it.
    stack.inject_fault(fault)
    time.sleep(outage_seconds)
    stack.remove_fault(fault)
    return time.time()


def execute_alerts(phone: Phone, symbol: str, kind: SignalKind) -> float:
    """Wait for the paper and the live alert, and execute the live one. Return the time at which both had arrived."""
    signals = Signal.objects.filter(deployment__user=phone.user, instrument__symbol=symbol, kind=kind)
    wait_until(lambda: signals.count() >= 2, f"both {kind} signals of {symbol} exist", 180, poll_interval_seconds=0.5)
    links = {f"niyam://alerts/{signal.id}" for signal in signals}
    wait_until(lambda: links <= phone.arrival_timestamps.keys(), f"the phone has received {links}")
    live_signal = signals.get(deployment__type="live")
    phone.place_order(path=f"/signals/{live_signal.id}/execute", symbol=symbol, side=live_signal.side)
    return max(phone.arrival_timestamps[link] for link in links)


def settle_round(phone: Phone) -> None:
    working_orders = Order.objects.filter(IS_WORKING, user=phone.user)
    wait_until(lambda: not working_orders.exists(), "every order is final", SETTLEMENT_TIMEOUT_SECONDS)
    wait_until(lambda: count_unfinished_backtests(phone) == 0, "every backtest has finished")
    for deployment in phone.user.deployments.all():
        phone.post(f"/deployments/{deployment.id}/stop")


def count_unfinished_backtests(phone: Phone) -> int:
    return phone.user.backtests.filter(status__in=UNFINISHED_STATUSES).count()
