from apps.common.errors import ApplicationError


class ScanFailedError(ApplicationError):
    default_code = "scan_failed"
    default_detail = "No instrument could be scanned."


class ScannerLimitError(ApplicationError):
    default_code = "scanner_limit_reached"
    default_detail = "You have reached the limit."


class SavedListInUseError(ApplicationError):
    default_code = "saved_list_in_use"
    default_detail = "A scanner uses this list."
