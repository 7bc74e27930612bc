from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.types import Lifespan

from akilda import health
from akilda.accounts import router as accounts
from akilda.accounts.google import GoogleTokenVerifier
from akilda.admin import ADMIN_PATH, create_admin_api
from akilda.content import router as content
from akilda.database import open_database
from akilda.errors import register_error_handlers
from akilda.events import router as events
from akilda.events.hub import open_event_hub
from akilda.media import router as media
from akilda.rate_limiting import RateLimiter
from akilda.reports import router as reports
from akilda.settings import ApiSettings
from akilda.sync import router as sync
from akilda.worker import create_celery

MAX_BODY_SIZE = 2 * 1024 * 1024


@dataclass(frozen=True)
class Services:
    """Clients of outside systems, which the entry point supplies."""

    google_token_verifier: GoogleTokenVerifier


def create_app(settings: ApiSettings, services: Services) -> FastAPI:
    @asynccontextmanager
    async def provide_state(_: FastAPI) -> AsyncIterator[dict[str, Any]]:
        with open_database(settings) as database, create_celery(settings, database) as celery:
            async with open_event_hub(settings.database_url) as event_hub:
                yield {
                    "settings": settings,
                    "database": database,
                    "celery": celery,
                    "event_hub": event_hub,
                    "rate_limiter": RateLimiter(settings.rate_limit_storage_url),
                    "google_token_verifier": services.google_token_verifier,
                }

    return create_api(provide_state)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Assemble the routes. Without `lifespan`, the result only generates the OpenAPI document."""
    app = FastAPI(
        title="Akılda API",
        version="1.0.0",
        lifespan=lifespan,
        max_body_size=MAX_BODY_SIZE,
        generate_unique_id_function=lambda route: route.name,
        # The interactive documentation pages load scripts from a third-party host.
        docs=None,
    )
    app.add_middleware(GZipMiddleware, compresslevel=6)
    register_error_handlers(app)
    for module in (health, content, media, accounts, sync, events, reports):
        app.include_router(module.router)
    app.mount(ADMIN_PATH, create_admin_api())
    return app
