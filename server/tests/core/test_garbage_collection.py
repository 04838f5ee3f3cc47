import gc

from sitwith.core.memory import pause_garbage_collection


def test_collection_resumes_only_after_the_outermost_pause():
    with pause_garbage_collection():
        with pause_garbage_collection():
            pass
        assert not gc.isenabled()
    assert gc.isenabled()
