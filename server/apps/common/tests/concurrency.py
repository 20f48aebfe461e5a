import threading
from concurrent.futures import ThreadPoolExecutor

from django.db import connection


def run_concurrently(function, thread_count):
    """Call `function` from `thread_count` threads at once, and return each call's result or exception."""
    barrier = threading.Barrier(thread_count)

    def call_function():
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(thread_count) as executor:
        futures = [executor.submit(call_function) for _ in range(thread_count)]
    return [future.exception() or future.result() for future in futures]
