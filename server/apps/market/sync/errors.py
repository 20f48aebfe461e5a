class SyncError(Exception):
    """The source cannot be used, or its data was refused. The message is for an operator."""
