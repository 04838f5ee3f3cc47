import weakref
from contextlib import ExitStack
from unittest.mock import Mock

import pytest

from sitwith.live import memory
from sitwith.live.memory import MemoryReleaser


@pytest.mark.parametrize(
    ("peak_count", "remaining_count", "expected_release_count"),
    [(500, 51, 0), (500, 50, 1), (500, 0, 1), (99, 0, 0)],
)
def test_memory_is_released_once_after_a_peak(
    monkeypatch, peak_count, remaining_count, expected_release_count
):
    monkeypatch.setattr(memory, "release_memory", Mock())
    releaser = MemoryReleaser()

    with ExitStack() as remaining_sockets:
        with ExitStack() as closed_sockets:
            for index in range(peak_count):
                sockets = remaining_sockets if index < remaining_count else closed_sockets
                sockets.enter_context(releaser.track_socket())

        assert memory.release_memory.call_count == expected_release_count


def test_release_frees_reference_cycles():
    node = Mock()
    node.next_node = node
    reference = weakref.ref(node)
    del node

    memory.release_memory()

    assert reference() is None
