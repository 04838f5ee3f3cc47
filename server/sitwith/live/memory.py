"""Returns the memory of a past peak in load to the operating system."""

from collections.abc import Iterator
from contextlib import contextmanager

from sitwith.core.memory import release_memory

MIN_PEAK_SOCKET_COUNT = 100
RELEASE_FRACTION_OF_PEAK = 0.1


class MemoryReleaser:
    """A full collection pauses every socket, so this waits until most of a peak's have closed."""

    def __init__(self) -> None:
        self._socket_count = 0
        self._peak_socket_count = 0

    @contextmanager
    def track_socket(self) -> Iterator[None]:
        self._socket_count += 1
        self._peak_socket_count = max(self._peak_socket_count, self._socket_count)
        try:
            yield
        finally:
            self._socket_count -= 1
            if self._is_peak_over:
                self._peak_socket_count = self._socket_count
                release_memory()

    @property
    def _is_peak_over(self) -> bool:
        return (
            self._peak_socket_count >= MIN_PEAK_SOCKET_COUNT
            and self._socket_count <= self._peak_socket_count * RELEASE_FRACTION_OF_PEAK
        )
