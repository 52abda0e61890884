from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.concurrency import run_in_threadpool
from pydantic.alias_generators import to_camel

from handseal import health, well_known
from handseal.accounts import routes as account_routes
from handseal.auth import routes as auth_routes
from handseal.body_limit import BodyLimitMiddleware
from handseal.cache_control import NoStoreMiddleware
from handseal.context import Context
from handseal.error_handlers import ErrorResponse, add_error_handlers
from handseal.events import routes as event_routes
from handseal.files import routes as file_routes
from handseal.pages import routes as page_routes
from handseal.passkeys import routes as passkey_routes
from handseal.photos import routes as photo_routes
from handseal.purchases import routes as purchase_routes
from handseal.reports import routes as report_routes
from handseal.reports.archive import routes as archive_routes
from handseal.seals import routes as seal_routes
from handseal.seals.keys import register_signing_keys
from handseal.services import Services
from handseal.settings import Settings
from handseal.verification import routes as verification_routes

ROUTERS = [
    auth_routes.router,
    account_routes.router,
    passkey_routes.router,
    file_routes.router,
    photo_routes.router,
    seal_routes.router,
    report_routes.router,
    archive_routes.router,
    verification_routes.router,
    page_routes.router,
    well_known.router,
    purchase_routes.router,
    event_routes.router,
    health.router,
]


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: Context = app.state.context
    await run_in_threadpool(register_signing_keys, context)
    yield
    context.engine.dispose()


def create_api() -> FastAPI:
    """Return the routes without settings or services, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Handseal",
        version="1.0.0",
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request is refused"},
            "5XX": {"model": ErrorResponse, "description": "The request failed and can be repeated"},
        },
        # The documentation pages load scripts from a third party.
        docs=None,
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_api()
    app.state.context = Context(settings, services)
    app.add_middleware(BodyLimitMiddleware, max_bytes=settings.limits.json_body_bytes)
    app.add_middleware(NoStoreMiddleware)
    return app
