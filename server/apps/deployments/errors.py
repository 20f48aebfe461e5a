from apps.common.errors import ApplicationError


class DeploymentLimitError(ApplicationError):
    default_code = "deployment_limit_reached"
    default_detail = "Deployment limit reached"


class DeploymentEndedError(ApplicationError):
    default_code = "deployment_ended"
    default_detail = "This deployment has ended. Deploy the strategy again."


class SignalExpiredError(ApplicationError):
    default_code = "signal_expired"
    default_detail = "This alert has expired, so no order was sent."


class SignalExecutedError(ApplicationError):
    default_code = "signal_already_executed"
    default_detail = "This alert already has an order. Check your order book."


class EntryBlockedError(ApplicationError):
    default_code = "entry_blocked"
    default_detail = "This deployment already has a position or an entry order in this instrument."


class PaperOnlyError(ApplicationError):
    default_code = "paper_only"
    default_detail = "Paper trades are simulated and never go to a broker."
