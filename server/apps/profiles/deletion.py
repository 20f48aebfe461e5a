from django.contrib.admin.models import LogEntry
from django.db import transaction
from django.db.models import QuerySet

from apps.accounts.models import EmailCode, User
from apps.accounts.services import lock_user
from apps.accounts.sessions import revoke_user_sessions
from apps.brokers.services import end_broker_session
from apps.orders.errors import WorkingOrdersError
from apps.orders.models import IS_WORKING, Order

WORKING_ORDERS_MESSAGE = "You have open orders at your broker. Cancel them, or wait for them to finish, and try again."


def select_blocking_orders(user: User) -> QuerySet[Order]:
    return user.orders.filter(IS_WORKING)


def delete_account(user: User) -> None:
    """Delete `user` with every row and stored file that it owns, and revoke its app and broker sessions."""
    with transaction.atomic():
        # A scan in progress holds its scanner's lock, and would add a run that the cascade below does not see.
        list(user.scanners.select_for_update())
        # Placing an order takes the same lock, so none can be stored between the check and the deletion.
        user = lock_user(user)
        if select_blocking_orders(user).exists():
            raise WorkingOrdersError(WORKING_ORDERS_MESSAGE)
        links = list(user.broker_links.all())
        revoke_user_sessions(user)
        EmailCode.objects.filter(email=user.email).delete()
        # The admin's log names a user by email address.
        LogEntry.objects.filter(object_id=str(user.id)).update(object_repr="Deleted account")
        user.delete()
    for link in links:
        end_broker_session(link)
