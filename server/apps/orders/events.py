"""Django signals for higher apps. The comment above each names its keyword arguments.

Both are sent inside the transaction that made the change, while it holds the lock on the row.
"""

from django.dispatch import Signal

# Sent when the status, quantity or fill of a live order changes. `order.filled_quantity` is cumulative.
# order: Order, previous_filled_quantity: int
order_updated = Signal()

# Sent once per position. `position.exit_order.source` is "manual" if the user closed it.
# position: PaperPosition
paper_position_closed = Signal()
