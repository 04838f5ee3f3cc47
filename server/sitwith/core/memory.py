"""Controls the garbage collector and the C allocator."""

import ctypes
import gc
from collections.abc import Iterator
from contextlib import contextmanager


def release_memory() -> None:
    """Free reference cycles, and the pages that glibc keeps for reuse."""
    gc.collect()
    if malloc_trim := getattr(ctypes.CDLL(None), "malloc_trim", None):
        malloc_trim(0)


@contextmanager
def pause_garbage_collection() -> Iterator[None]:
    """Avoid the repeated, futile collections that allocating many long-lived objects triggers."""
    was_enabled = gc.isenabled()
    gc.disable()
    try:
        yield
    finally:
        if was_enabled:
            gc.enable()
