import gc

ALLOCATION_THRESHOLD = 50_000


def tune_garbage_collector() -> None:
    """Call after the imports. By default, a large request or task triggers several scans of every imported object."""
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)
