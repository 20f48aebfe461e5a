"""Risk checks, order matching against the simulated prices, and end-of-day settlement."""

from decimal import Decimal

from dev.sandbox.brokers.accounts import Account, Holding, Order, Outcome, Position, compute_margin, is_delivery
from dev.sandbox.market.simulation import SimulatedMarket
from engine.markets import HoldingMode, Side
from integrations.broker_types import OrderStatus

MAX_REPLAY_SECONDS = 3_600


def find_rejection_message(account: Account, order: Order, last_price: float) -> str | None:
    """Return the reason for which the broker's risk system or the exchange rejects `order`, if any."""
    instrument = order.instrument
    if order.quantity > instrument.freeze_quantity:
        return f"Quantity exceeds the freeze limit of {instrument.freeze_quantity}."
    if any(Decimal(str(price)) % instrument.tick_size for price in (order.price, order.trigger_price)):
        return f"The price is not a multiple of the tick size of {instrument.tick_size}."
    if order.trigger_price and _has_reached_trigger(order, last_price):
        return f"The last traded price of {last_price} has already passed the trigger price."

    position_quantity = account.get_position_quantity(instrument, order.product)
    if order.is_delivery_sale:
        holding = account.holdings.get(instrument.symbol)
        owned_quantity = position_quantity + (holding.quantity if holding else 0)
        free_quantity = owned_quantity - account.get_blocked_quantity(instrument)
        return f"Insufficient holdings. You can sell {free_quantity}." if order.quantity > free_quantity else None

    current_margin, new_margin = (
        compute_margin(instrument, order.product, quantity, order.price or last_price)
        for quantity in (position_quantity, position_quantity + order.side.sign * order.quantity)
    )
    required, available = new_margin - current_margin, account.funds - account.compute_used_margin()
    if required > max(available, 0):
        return f"Insufficient funds. Required margin is {required:.2f} but available margin is {available:.2f}."
    return None


def update_account(account: Account, market: SimulatedMarket) -> None:
    """Bring `account` to the current time. Matching is lazy: it replays each second since the previous update."""
    if account.trading_day < market.get_today():
        _settle_day(account, market)
    account.trading_day = market.get_today()
    now = market.clock()
    for order in account.orders:
        if order.visible_at > now:
            continue
        for timestamp in range(int(max(order.matched_at, order.visible_at, now - MAX_REPLAY_SECONDS)), int(now) + 1):
            if not _can_match(order):
                break
            _match_order(account, order, float(market.get_trade(order.instrument, timestamp).price))
            order.matched_at = now


def fill_order(account: Account, order: Order, quantity: int, price: float) -> None:
    filled_value = order.average_price * order.filled_quantity + price * quantity
    order.filled_quantity += quantity
    order.average_price = filled_value / order.filled_quantity
    if not order.pending_quantity:
        order.status = OrderStatus.COMPLETE
    account.add_fill(order.instrument, order.product, order.side.sign * quantity, price)


def _can_match(order: Order) -> bool:
    if order.status.is_terminal or order.outcome in (Outcome.STAYS_OPEN, Outcome.FILLS_BEFORE_CANCEL):
        return False
    return not (order.outcome is Outcome.PARTIAL_FILL and order.filled_quantity)


def _match_order(account: Account, order: Order, price: float) -> None:
    is_resting = bool(order.price and order.matched_at) and not order.is_awaiting_trigger
    if order.is_awaiting_trigger and not _has_reached_trigger(order, price):
        return
    order.is_triggered = True
    if order.price and order.side.sign * (price - order.price) > 0:
        return
    quantity = max(order.quantity // 2, 1) if order.outcome is Outcome.PARTIAL_FILL else order.pending_quantity
    fill_order(account, order, quantity, order.price if is_resting else price)


def _has_reached_trigger(order: Order, price: float) -> bool:
    return order.side.sign * (price - order.trigger_price) >= 0


def _settle_day(account: Account, market: SimulatedMarket) -> None:
    """Clear the order book, move deliveries to holdings, square off intraday positions and carry futures."""
    account.orders.clear()
    account.call_times.clear()
    for key, position in list(account.positions.items()):
        if is_delivery(position.instrument, position.product):
            _settle_delivery(account, account.positions.pop(key))
        elif position.product == HoldingMode.INTRADAY or not position.quantity:
            account.funds += account.positions.pop(key).compute_pnl(market.get_previous_close(position.instrument))
        else:
            position.overnight_quantity = position.quantity


def _settle_delivery(account: Account, position: Position) -> None:
    symbol = position.instrument.symbol
    account.funds += position.values[Side.SELL] - position.values[Side.BUY]
    holding = account.holdings.setdefault(symbol, Holding(position.instrument, 0, 0))
    if position.quantity > 0:
        cost = holding.quantity * holding.average_price + position.quantity * position.average_price
        holding.average_price = cost / (holding.quantity + position.quantity)
    holding.quantity += position.quantity
    if holding.quantity <= 0:
        del account.holdings[symbol]
