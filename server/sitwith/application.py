"""Assembles the FastAPI application from each package's routers."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from threading import Thread

import anyio
from fastapi import FastAPI

from sitwith.account_deletion.router import router as account_deletion_router
from sitwith.accounts.notices import router as notices_router
from sitwith.accounts.router import router as accounts_router
from sitwith.avatars.portraits import prerender_stills
from sitwith.billing.notification_router import router as store_notification_router
from sitwith.billing.router import router as billing_router
from sitwith.clients.case_loader import load_cases
from sitwith.clients.router import router as clients_router
from sitwith.clients.service import synchronize_catalogue
from sitwith.core.body_limit import BodyLimitMiddleware
from sitwith.core.cache_control import DefaultNoStoreMiddleware
from sitwith.core.dependencies import MAX_REQUEST_DB_SESSIONS
from sitwith.core.error_handlers import add_error_handlers
from sitwith.core.memory import limit_malloc_arenas, release_memory
from sitwith.core.router import router as health_router
from sitwith.core.schemas import ErrorResponse
from sitwith.core.settings import Settings
from sitwith.feedback.router import router as feedback_router
from sitwith.history.router import router as history_router
from sitwith.live.clock_writer import ClockWriter
from sitwith.live.memory import MemoryReleaser
from sitwith.live.router import router as live_router
from sitwith.progress.router import router as progress_router
from sitwith.reflections.router import router as reflections_router
from sitwith.services import Services
from sitwith.sessions.router import router as sessions_router
from sitwith.simulation.pipeline import warm_up_simulation

ROUTERS = (
    health_router,
    notices_router,
    accounts_router,
    account_deletion_router,
    billing_router,
    store_notification_router,
    clients_router,
    sessions_router,
    feedback_router,
    reflections_router,
    history_router,
    progress_router,
    live_router,
)

# A full collection pauses every socket. With a high first threshold, short-lived objects trigger
# none, and with low later ones, the cycles of ended sessions are freed after about 100,000 objects.
GC_THRESHOLDS = (10_000, 2, 2)


def create_app(settings: Settings, services: Services) -> FastAPI:
    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        await services.database.run_in_session(synchronize_catalogue, load_cases().values())
        yield

    app = FastAPI(
        title="Sitwith",
        version="0.1.0",
        lifespan=run_lifespan,
        responses={"default": {"model": ErrorResponse, "description": "An error"}},
        generate_unique_id_function=lambda route: route.name,
        # FastAPI's documentation pages load scripts from a third party.
        docs=None,
    )
    app.state.settings = settings
    app.state.services = services
    app.state.clock_writer = ClockWriter(services.database)
    app.state.memory_releaser = MemoryReleaser()
    app.state.db_session_semaphore = anyio.Semaphore(MAX_REQUEST_DB_SESSIONS)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(DefaultNoStoreMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def warm_up_process() -> None:
    """Fill the caches that a first user would otherwise wait for. Call this once per process."""
    limit_malloc_arenas()
    warm_up_simulation(load_cases().values())
    release_memory()
    # Collecting the cases and models again and again would pause every socket.
    gc.freeze()
    gc.set_threshold(*GC_THRESHOLDS)
    Thread(target=_warm_up_stills, daemon=True).start()


def _warm_up_stills() -> None:
    prerender_stills()
    release_memory()
