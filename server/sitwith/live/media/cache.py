"""An in-memory cache of rendered media, bounded by size and age."""

import asyncio
from collections.abc import Awaitable, Callable, Hashable

from cachetools import TTLCache

MAX_CACHE_BYTES = 160 * 2**20
MAX_AGE_SECONDS = 30 * 60


class MediaCache:
    def __init__(self, max_bytes: int = MAX_CACHE_BYTES) -> None:
        self._contents: TTLCache[Hashable, bytes] = TTLCache(
            max_bytes, MAX_AGE_SECONDS, getsizeof=len
        )
        self._render_tasks: dict[Hashable, asyncio.Task[bytes]] = {}

    async def get_or_render(self, key: Hashable, render: Callable[[], Awaitable[bytes]]) -> bytes:
        """Concurrent callers share one render, which continues if they are cancelled."""
        if (content := self._contents.get(key)) is not None:
            return content
        if key not in self._render_tasks:
            self._render_tasks[key] = asyncio.create_task(self._render_and_store(key, render))
        return await asyncio.shield(self._render_tasks[key])

    async def _render_and_store(
        self, key: Hashable, render: Callable[[], Awaitable[bytes]]
    ) -> bytes:
        try:
            content = await render()
        finally:
            del self._render_tasks[key]
        self._contents[key] = content
        return content
