"""Assembly of the ASGI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from dzifa.api import create_api
from dzifa.config import Settings, load_settings
from dzifa.console.router import router as console_router
from dzifa.database import Database
from dzifa.logs import configure_logging
from dzifa.media.urls import MEDIA_URL_PREFIX
from dzifa.pages.routing import configure_pages
from dzifa.public_pages.account_deletion import router as account_deletion_page_router
from dzifa.public_pages.privacy import router as privacy_page_router
from dzifa.pubsub import Listener
from dzifa.scheduler import run_scheduler
from dzifa.senders.interfaces import Senders
from dzifa.senders.mail import SmtpMailSender
from dzifa.senders.push import SocketPushSender
from dzifa.senders.sms import HttpSmsSender
from dzifa.upload_limits import MAX_BODY_BYTES_BY_PATH
from dzifa.web.body_limit import BodyLimitMiddleware
from dzifa.web.etag import ETagMiddleware
from dzifa.web.static_files import CacheControlStaticFiles

GC_ALLOCATION_THRESHOLD = 10_000
# A media file is named by its content hash, so it never changes.
MEDIA_CACHE_CONTROL = "public, max-age=31536000, immutable"


def create_app(settings: Settings, senders: Senders) -> FastAPI:
    database = Database(settings.database_url.get_secret_value())
    listener = Listener(database)

    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        async with (
            aclosing(database),
            aclosing(senders.push),
            listener.run_in_background(),
            run_scheduler(database, senders),
        ):
            yield

    app = create_api(lifespan=manage_resources)
    app.state.settings = settings
    app.state.senders = senders
    app.state.database = database
    app.state.listener = listener

    settings.media_root.mkdir(parents=True, exist_ok=True)
    media_files = CacheControlStaticFiles(settings.media_root, cache_control=MEDIA_CACHE_CONTROL)
    app.mount(MEDIA_URL_PREFIX, media_files)

    configure_pages(app)
    for page_router in (console_router, privacy_page_router, account_deletion_page_router):
        app.include_router(page_router)

    app.add_middleware(ETagMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=5)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path=MAX_BODY_BYTES_BY_PATH)
    return app


def configure_garbage_collector() -> None:
    """Make collections rarer and shorter, because each one pauses every request."""
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    # The objects that exist now, such as modules and routes, last as long as the process.
    gc.freeze()


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings()
    senders = Senders(
        sms=HttpSmsSender(settings), push=SocketPushSender(settings), mail=SmtpMailSender(settings)
    )
    app = create_app(settings, senders)
    configure_garbage_collector()
    return app
