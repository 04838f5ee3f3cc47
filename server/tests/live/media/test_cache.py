import asyncio
from unittest.mock import AsyncMock

import pytest

from sitwith.live.media.cache import MediaCache


def test_concurrent_callers_share_one_render():
    cache, render = MediaCache(), AsyncMock(return_value=b"clip")

    async def request_twice():
        return await asyncio.gather(*(cache.get_or_render("key", render) for _ in range(2)))

    assert asyncio.run(request_twice()) == [b"clip", b"clip"]
    assert render.await_count == 1


@pytest.mark.parametrize(("max_bytes", "expected_render_count"), [(8, 2), (7, 3)])
def test_content_is_kept_only_within_the_size_limit(max_bytes, expected_render_count):
    cache, render = MediaCache(max_bytes), AsyncMock(return_value=b"clip")

    for key in ("first", "second", "first"):
        asyncio.run(cache.get_or_render(key, render))

    assert render.await_count == expected_render_count


def test_a_failure_is_not_cached():
    cache, render = MediaCache(), AsyncMock(side_effect=[RuntimeError, b"clip"])
    with pytest.raises(RuntimeError):
        asyncio.run(cache.get_or_render("key", render))

    assert asyncio.run(cache.get_or_render("key", render)) == b"clip"
