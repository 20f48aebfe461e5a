"""The behaviour that both sandbox brokers share. `kite` and `upstox` add their wire formats."""

import asyncio
import itertools
import secrets
from dataclasses import replace
from datetime import time

from dev.sandbox.brokers.accounts import Account, Holding, Order, Outcome, Refusal, RefusalError
from dev.sandbox.brokers.matching import fill_order, find_rejection_message, update_account
from dev.sandbox.market.instruments import SimulatedInstrument
from dev.sandbox.market.simulation import SimulatedMarket
from engine.ist import SECONDS_PER_DAY, to_datetime, to_timestamp
from engine.markets import Broker
from integrations.broker_types import OrderStatus

DEMO_USER_ID = "DEMO01"
DEMO_HOLDINGS = (("INFY", 25, 0.88, "NSE"), ("SBIN", 60, 1.04, "BSE"), ("M&M", 8, 0.79, "NSE"))
LOGIN_CODE_LIFETIME_SECONDS = 300
# Longer than the clients' read timeout.
STALL_SECONDS = 10
TOKEN_EXPIRY_TIMES = {Broker.ZERODHA: time(6, 0), Broker.UPSTOX: time(3, 30)}
SCRIPTED_REJECTION_MESSAGE = "Insufficient funds. Add funds to place this order."

LATE_OUTCOMES = (Outcome.READ_TIMEOUT, Outcome.GATEWAY_TIMEOUT, Outcome.TIMED_OUT_MESSAGE)
ORDER_REFUSALS = (Refusal.IP_NOT_REGISTERED, Refusal.APP_NOT_APPROVED, Refusal.SEGMENT_DISABLED)

# Maps a window in seconds to the number of calls that it allows.
RateLimits = dict[int, int]


def raise_scripted_refusal(account: Account, *refusals: Refusal) -> None:
    if account.refusal in refusals:
        raise RefusalError(Refusal(account.refusal))


class SandboxBroker:
    def __init__(self, name: Broker, market: SimulatedMarket) -> None:
        self.name = name
        self.market = market
        self.accounts: dict[str, Account] = {}
        self._logins_by_code: dict[str, tuple[Account, float]] = {}
        self._order_numbers = itertools.count(1)

    def get_account(self, user_id: str) -> Account:
        """Return the account of `user_id`, opening it on first use."""
        if user_id not in self.accounts:
            self.accounts[user_id] = Account(user_id, self.market.get_today())
            if user_id == DEMO_USER_ID:
                self._add_demo_holdings(self.accounts[user_id])
        return self.accounts[user_id]

    def get_instrument(self, symbol: str) -> SimulatedInstrument:
        instrument = self.market.find_by_symbol(symbol)
        if instrument is None:
            raise RefusalError(Refusal.INVALID_INPUT, f"The instrument {symbol} has expired or does not exist.")
        return instrument

    def issue_login_code(self, user_id: str) -> str:
        code = secrets.token_hex(16)
        self._logins_by_code[code] = self.get_account(user_id), self.market.clock() + LOGIN_CODE_LIFETIME_SECONDS
        return code

    def consume_login_code(self, code: str) -> Account:
        account, expires_at = self._logins_by_code.pop(code, (None, 0))
        if account is None or expires_at <= self.market.clock():
            raise RefusalError(Refusal.INVALID_LOGIN)
        return account

    def issue_token(self, account: Account) -> str:
        """Replace the access token of `account`, which ends the session of its previous login."""
        expires_at = to_timestamp(self.market.get_today(), TOKEN_EXPIRY_TIMES[self.name])
        account.token_expires_at = expires_at if expires_at > self.market.clock() else expires_at + SECONDS_PER_DAY
        account.access_token = secrets.token_hex(16)
        return account.access_token

    def authenticate(self, access_token: str) -> Account:
        for account in self.accounts.values():
            if account.access_token == access_token and self.market.clock() < account.token_expires_at:
                raise_scripted_refusal(account, Refusal.RATE_LIMITED, Refusal.UNAVAILABLE)
                update_account(account, self.market)
                return account
        raise RefusalError(Refusal.TOKEN_EXPIRED)

    def count_call(self, account: Account, counter: str, limits: RateLimits) -> None:
        now, call_times = self.market.clock(), account.call_times[counter]
        for window_seconds, call_limit in limits.items():
            if len(call_times) >= call_limit and now - call_times[-call_limit] < window_seconds:
                raise RefusalError(Refusal.RATE_LIMITED)
        call_times.append(now)

    def list_orders(self, account: Account) -> list[Order]:
        orders = [order for order in account.orders if order.visible_at <= self.market.clock()]
        if account.is_next_order_book_stale:
            account.is_next_order_book_stale = False
            return [replace(order, status=OrderStatus.PENDING, filled_quantity=0, average_price=0) for order in orders]
        return orders

    async def place_order(self, account: Account, order: Order) -> str:
        """Accept `order` even if an earlier order has the same tag, as the real brokers do."""
        raise_scripted_refusal(account, *ORDER_REFUSALS)
        bought_quantity = account.get_position_quantity(order.instrument, order.product)
        if account.requires_holdings_authorisation and order.is_delivery_sale and order.quantity > bought_quantity:
            raise RefusalError(Refusal.HOLDINGS_NOT_AUTHORISED)

        outcome = order.outcome = Outcome(account.outcomes.pop(0)) if account.outcomes else None
        if outcome is Outcome.REJECTED_IN_RESPONSE:
            raise RefusalError(Refusal.INVALID_INPUT, SCRIPTED_REJECTION_MESSAGE)
        if outcome is Outcome.LOST:
            raise RefusalError(Refusal.GATEWAY_TIMEOUT)

        self._record_order(account, order)
        if outcome is Outcome.READ_TIMEOUT:
            await self.stall_response()
        if outcome in (Outcome.GATEWAY_TIMEOUT, Outcome.TIMED_OUT_MESSAGE):
            raise RefusalError(Refusal(outcome))
        return order.order_id

    def cancel_order(self, account: Account, order_id: str) -> str:
        raise_scripted_refusal(account, *ORDER_REFUSALS)
        order = next((order for order in account.orders if order.order_id == order_id), None)
        if order is None:
            raise RefusalError(Refusal.UNKNOWN_ORDER)
        if order.outcome is Outcome.FILLS_BEFORE_CANCEL and not order.status.is_terminal:
            fill_order(account, order, order.pending_quantity, order.price or self.market.get_price(order.instrument))
        if order.status.is_terminal:
            raise RefusalError(Refusal.ORDER_FINISHED)
        order.status = OrderStatus.CANCELLED
        return order_id

    async def stall_response(self) -> None:
        await asyncio.sleep(STALL_SECONDS)

    def _record_order(self, account: Account, order: Order) -> None:
        order.placed_at = self.market.clock()
        order.order_id = f"{to_datetime(order.placed_at):%y%m%d%H%M%S}{next(self._order_numbers):07}"
        order.visible_at = order.placed_at + (account.late_order_delay_seconds if order.outcome in LATE_OUTCOMES else 0)
        if order.outcome is Outcome.REJECTED_IN_ORDER_BOOK:
            order.status_message = SCRIPTED_REJECTION_MESSAGE
        else:
            order.status_message = find_rejection_message(account, order, self.market.get_price(order.instrument))
        if order.status_message:
            order.status = OrderStatus.REJECTED
        account.orders.append(order)
        update_account(account, self.market)

    def _add_demo_holdings(self, account: Account) -> None:
        account.requires_holdings_authorisation = self.name is Broker.ZERODHA
        for symbol, quantity, cost_ratio, exchange in DEMO_HOLDINGS:
            instrument = self.get_instrument(symbol)
            average_price = round(self.market.get_price(instrument) * cost_ratio, 2)
            account.holdings[symbol] = Holding(instrument, quantity, average_price, exchange)
