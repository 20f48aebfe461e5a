"""What the trader does around one outage."""

import threading
from datetime import timedelta
from typing import Any

import httpx
from django.utils import timezone

from apps.deployments.choices import DeploymentType
from apps.market.models import Instrument
from dev.environment import SANDBOX_URL
from dev.faults.phone import Phone

# The bots hold the first symbol when the outage begins, and the second meets their entry condition during it.
EXIT_SYMBOL, ENTRY_SYMBOL = "RELIANCE", "INFY"
LIMIT_ORDER_SYMBOL, MARKET_ORDER_SYMBOL = "SBIN", "ITC"
# The bots enter above the threshold, and the limit order fills below it. The low price is below the bots' stop.
LOW_PRICE, THRESHOLD_PRICE, HIGH_PRICE = 970, 980, 1000

BACKTEST_COUNT = 3
ORDER_INTERVAL_SECONDS = 0.5


def script_prices(*, reversal_delay_seconds: int | None = None) -> None:
    """Hold the starting prices. After `reversal_delay_seconds` they reverse, even if the sandbox is down by then."""
    price_pairs = {
        ENTRY_SYMBOL: (LOW_PRICE, HIGH_PRICE),
        EXIT_SYMBOL: (HIGH_PRICE, LOW_PRICE),
        LIMIT_ORDER_SYMBOL: (HIGH_PRICE, LOW_PRICE),
    }
    for symbol, (first_price, last_price) in price_pairs.items():
        prices = [*[first_price] * reversal_delay_seconds, last_price] if reversal_delay_seconds else [first_price]
        httpx.put(f"{SANDBOX_URL}/market/control/prices/{symbol}", json={"prices": prices}).raise_for_status()


def create_strategy(phone: Phone, symbols: list[str], *, comparator: str, operand: Any) -> str:
    condition = {"left": {"key": "close"}, "comparator": comparator, "right": operand}
    return phone.post(
        "/strategies",
        name="Fault test",
        mode="advanced",
        instruments=symbols,
        timeframe="1m",
        holding_mode="overnight",
        entry={"logic": "AND", "conditions": [condition]},
        stop_loss_pct=1,
        target_pct=2,
        quantity=1,
    )["id"]


def deploy_bots(phone: Phone) -> None:
    strategy_id = create_strategy(phone, [EXIT_SYMBOL, ENTRY_SYMBOL], comparator=">", operand=THRESHOLD_PRICE)
    for deployment_type in DeploymentType:
        phone.post("/deployments", strategy_id=strategy_id, type=deployment_type, validity="7_days")


def start_backtests(phone: Phone) -> None:
    """Queue identical backtests of 50 instruments."""
    symbols = list(Instrument.objects.filter(indices__name="Nifty 50").values_list("symbol", flat=True))
    operand = {"key": "ema", "params": {"period": 20}}
    strategy_id = create_strategy(phone, symbols, comparator="crosses_above", operand=operand)
    end_date = timezone.localdate() - timedelta(days=1)
    start_date = end_date - timedelta(days=60)
    for _ in range(BACKTEST_COUNT):
        phone.post("/backtests", strategy_id=strategy_id, start_date=str(start_date), end_date=str(end_date))


def place_market_orders(phone: Phone, stop_event: threading.Event) -> int:
    """Place orders until `stop_event` is set, and return their count."""
    order_count = 0
    while not stop_event.wait(ORDER_INTERVAL_SECONDS):
        phone.place_order(symbol=MARKET_ORDER_SYMBOL)
        order_count += 1
    return order_count
