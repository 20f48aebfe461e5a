from apps.common.errors import ApplicationError


class StrategyIsDraftError(ApplicationError):
    default_code = "strategy_is_draft"
    default_detail = "This strategy is still a draft. Save it before you run it."
