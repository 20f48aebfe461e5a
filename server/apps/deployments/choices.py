"""The labels of `SignalReason`, `SkipReason` and `BotStatus` are shown to the trader."""

from django.db import models


class DeploymentType(models.TextChoices):
    LIVE = "live"
    PAPER = "paper"


class DeploymentState(models.TextChoices):
    ACTIVE = "active"
    PAUSED = "paused"
    STOPPED = "stopped"
    EXPIRED = "expired"


RUNNING_STATES = [DeploymentState.ACTIVE, DeploymentState.PAUSED]


class Validity(models.TextChoices):
    TODAY = "today"
    DAYS_7 = "7_days", "7 days"
    DAYS_30 = "30_days", "30 days"


class SignalKind(models.TextChoices):
    ENTRY = "entry"
    EXIT = "exit"


class SignalReason(models.TextChoices):
    """The values that the backtest also has are those of `ExitReason.key`."""

    ENTRY_CONDITION = "entry_condition", "Entry conditions met"
    EXIT_CONDITION = "exit_condition", "Exit conditions met"
    STOP_LOSS = "stop_loss", "Stop-loss hit"
    TRAILING_STOP = "trailing_stop", "Trailing stop hit"
    TARGET = "target", "Target reached"
    SQUARE_OFF = "square_off", "Square-off time"
    CONTRACT_ROLL = "contract_roll", "Contract rolls today"
    CONTRACT_EXPIRY = "contract_expiry", "Contract expires today"


STOP_REASONS = [SignalReason.STOP_LOSS, SignalReason.TRAILING_STOP]
DEADLINE_REASONS = [SignalReason.SQUARE_OFF, SignalReason.CONTRACT_ROLL, SignalReason.CONTRACT_EXPIRY]


class SkipReason(models.TextChoices):
    """Why entry conditions that were met raised no signal."""

    BACKFILL = "backfill", "This candle arrived late, after a gap in the price feed."
    STALE_FEED = "stale_feed", "Live prices were delayed."
    LATE = "late", "Niyam checked this candle too late to trade at its price."
    NO_DAILY_CANDLE = "no_daily_candle", "The previous session's daily candle had not arrived."
    OUTSIDE_ENTRY_HOURS = "outside_entry_hours", "It was outside the strategy's entry hours."
    MAX_TRADES = "max_trades", "The strategy's maximum trades for the day were used."
    ZERO_QUANTITY = "zero_quantity", "Position sizing gave a quantity of 0."
    CONTRACT_ENDING = "contract_ending", "The contract was about to roll or expire."
    NOT_ACTIVE = "not_active", "The deployment is not active."
    PLAN_EXPIRED = "plan_expired", "Your plan has expired."
    ALL_PAUSED = "all_paused", "Pause all is on."
    MAX_OPEN_POSITIONS = "max_open_positions", "Your limit on open positions is reached."
    MAX_ORDER_VALUE = "max_order_value", "The order is above your maximum order value."
    DAILY_LOSS_LIMIT = "daily_loss_limit", "Your daily loss limit is reached."


class BotStatus(models.TextChoices):
    WATCHING = "watching", "Waiting for the entry conditions."
    ENTRY_ALERTED = "entry_alerted", "An entry alert is waiting for you."
    ORDER_WORKING = "order_working", "Your entry order has not filled yet."
    IN_POSITION = "in_position", "In a position. No new entry until it closes."
    EXIT_ALERTED = "exit_alerted", "An exit alert is waiting for you."
    AWAITING_RESET = "awaiting_reset", "The last alert was not executed. The conditions must turn false first."
    BLOCKED = "blocked", "New entries are blocked."
    MARKET_CLOSED = "market_closed", "The market is closed."
    FEED_STALE = "feed_stale", "Live prices are delayed, so entries are on hold."
    NO_CONTRACT = "no_contract", "This instrument has no contract that is open for new positions."
    STOPPED = "stopped", "Monitoring has ended."


class SignalStatus(models.TextChoices):
    ACTIONABLE = "actionable"
    ORDER_WORKING = "order_working"
    FILLED = "filled"
    EXPIRED = "expired"
    # An exit alert whose position was closed in another way.
    POSITION_CLOSED = "position_closed"
