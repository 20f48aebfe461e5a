import gc

# A higher value makes each collection of the youngest generation a noticeable pause.
GC_ALLOCATION_THRESHOLD = 10_000
# Just below the largest value that glibc gives to its dynamic mmap threshold.
REUSED_ALLOCATION_BYTES = 30 * 2**20


def tune_memory_management() -> None:
    """Call once in a long-running process, after its imports."""
    # By default, a large request or task triggers several scans of every imported object.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    # Once a block of this size has been freed, glibc reuses the memory of smaller ones, such as candle arrays, instead
    # of returning it to the kernel and faulting it in again. See M_MMAP_THRESHOLD in mallopt(3).
    bytes(REUSED_ALLOCATION_BYTES)
