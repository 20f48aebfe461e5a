"""Django signals for higher apps. The comment above each names its keyword arguments."""

from django.dispatch import Signal

# Sent inside the transaction that deletes `link`, with its row locked. A receiver can raise an ApplicationError to
# refuse the deletion.
# link: BrokerLink
link_deleting = Signal()
