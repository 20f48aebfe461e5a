from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.accounts.services import lock_user
from apps.scanners.errors import SavedListInUseError, ScannerLimitError
from apps.scanners.models import SavedList
from apps.scanners.selectors import get_saved_list
from apps.scanners.services import save_scanner

MAX_SAVED_LIST_COUNT = 50


@transaction.atomic
def create_saved_list(user: User, *, name: str, symbols: list[str]) -> SavedList:
    lock_user(user)
    if user.saved_lists.count() >= MAX_SAVED_LIST_COUNT:
        raise ScannerLimitError(f"You can keep {MAX_SAVED_LIST_COUNT} lists. Delete one to make room.")
    return user.saved_lists.create(name=name, symbols=symbols)


@transaction.atomic
def update_saved_list(user: User, list_id: UUID, *, name: str, symbols: list[str]) -> SavedList:
    saved_list = get_saved_list(user, list_id, lock=True)
    saved_list.name, saved_list.symbols = name, symbols
    saved_list.save()
    # The scanners show the list's name, and its new symbols may trade at other hours.
    for scanner in saved_list.scanners.select_for_update():
        save_scanner(scanner)
    return saved_list


@transaction.atomic
def delete_saved_list(user: User, list_id: UUID) -> None:
    saved_list = get_saved_list(user, list_id, lock=True)
    if scanner := saved_list.scanners.first():
        raise SavedListInUseError(f"The scanner “{scanner.name}” uses this list. Change or delete that scanner first.")
    saved_list.delete()
