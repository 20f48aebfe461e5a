from contextlib import contextmanager

from django.db import transaction


@contextmanager
def roll_back_changes():
    """Undo the database changes of a request, so that the next one finds the same objects."""
    # An `atomic` block would make the durable transactions inside it raise.
    savepoint_id = transaction.savepoint()
    try:
        yield
    finally:
        transaction.set_rollback(False)
        transaction.savepoint_rollback(savepoint_id)
