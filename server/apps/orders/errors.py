from apps.common.errors import ApplicationError


class MarketClosedError(ApplicationError):
    default_code = "market_closed"
    default_detail = "The market is closed. Niyam does not queue orders for the next open."


class StalePriceError(ApplicationError):
    default_code = "price_stale"
    default_detail = "The live price is delayed, so orders are paused. You can still trade in your broker's app."


class InstrumentNotTradableError(ApplicationError):
    default_code = "instrument_not_tradable"
    default_detail = "This instrument no longer trades."


class CurrencyDeclarationRequiredError(ApplicationError):
    default_code = "currency_declaration_required"
    default_detail = "The RBI allows currency futures only to hedge a real exposure. Confirm that you have one."


class IdempotencyKeyReusedError(ApplicationError):
    default_code = "order_already_submitted"
    default_detail = "This order was already submitted with different details. Check your order book."


class UnconfirmedOrderError(ApplicationError):
    default_code = "order_unconfirmed"
    default_detail = "Your broker has not confirmed an earlier order like this one. Wait for it, or both could fill."


class ExitInProgressError(ApplicationError):
    default_code = "exit_in_progress"
    default_detail = "An order that closes this position is already open. Wait for it, or cancel it first."


class StopLossOpenError(ApplicationError):
    default_code = "stop_loss_open"
    default_detail = "This position already has a stop-loss order. Cancel it, or use Exit, which cancels it for you."


class StopLossNotCancelledError(ApplicationError):
    default_code = "stop_loss_not_cancelled"
    default_detail = (
        "Your broker has not confirmed that the stop-loss order is cancelled, so the exit was not sent. Try again."
    )


class StopPriceCrossedError(ApplicationError):
    default_code = "stop_price_crossed"
    default_detail = "The price has already reached your stop-loss. Exit the position instead."


class PositionClosedError(ApplicationError):
    default_code = "position_closed"
    default_detail = "Your broker shows nothing left to exit in this position, so no order was sent."


class OrderNotCancellableError(ApplicationError):
    default_code = "order_not_cancellable"
    default_detail = "This order has already finished, so it cannot be cancelled."


class WorkingOrdersError(ApplicationError):
    default_code = "orders_still_open"
    default_detail = "You have open orders at this broker. Cancel them, or wait for them to finish, before you unlink."
