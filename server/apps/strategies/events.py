"""Django signals for higher apps. The comment above each names its keyword arguments."""

from django.dispatch import Signal

# Sent inside the deleting transaction, while the row still exists and is locked. An exception cancels the deletion.
# strategy: Strategy
strategy_deleting = Signal()
