from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from dawnleaf.ai.router import router as ai_router
from dawnleaf.auth.router import router as auth_router
from dawnleaf.billing.router import router as billing_router
from dawnleaf.body_limit import BodyLimitMiddleware
from dawnleaf.daily_selections.router import router as daily_selections_router
from dawnleaf.error_handlers import register_error_handlers
from dawnleaf.errors import describe_errors
from dawnleaf.events.listener import ChangeListener
from dawnleaf.events.router import router as events_router
from dawnleaf.exports.router import router as exports_router
from dawnleaf.health import router as health_router
from dawnleaf.imports.router import router as imports_router
from dawnleaf.library.router import router as library_router
from dawnleaf.services import Services
from dawnleaf.sync.router import router as sync_router
from dawnleaf.users.deletion_page import router as deletion_page_router
from dawnleaf.users.router import router as users_router

ROUTERS = (
    auth_router,
    users_router,
    deletion_page_router,
    library_router,
    sync_router,
    daily_selections_router,
    events_router,
    ai_router,
    billing_router,
    imports_router,
    exports_router,
    health_router,
)


def create_app(services: Services) -> FastAPI:
    app = define_api()
    app.state.services = services
    return app


def define_api() -> FastAPI:
    """Return the application without its services, which is enough to describe it in OpenAPI."""
    app = FastAPI(
        title="Dawnleaf API",
        version="1.0.0",
        responses=describe_errors(400, 401, 413, 422, 503),
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        lifespan=run_change_listener,
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def run_change_listener(app: FastAPI) -> AsyncIterator[dict[str, ChangeListener]]:
    listener = ChangeListener(app.state.services.settings)
    async with listener.run_in_background():
        yield {"change_listener": listener}
