"""Controls the garbage collector and the C allocator."""

import ctypes
import gc
from collections.abc import Iterator
from contextlib import contextmanager

# The parameter's number in glibc's <malloc.h>.
M_ARENA_MAX = -8
MALLOC_ARENA_COUNT = 2


def limit_malloc_arenas() -> None:
    """Make threads share glibc's arenas, since each arena retains the peak of its own allocations.

    Call this before the process starts its threads.
    """
    if mallopt := getattr(ctypes.CDLL(None), "mallopt", None):
        mallopt(M_ARENA_MAX, MALLOC_ARENA_COUNT)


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
