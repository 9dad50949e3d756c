"""The production application with fake senders, CORS for the preview, and a message viewer."""

import os
from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.databases import get_database_url
from dev.senders import FakeSenders
from dev.settings import build_relaxed_settings
from dzifa.app import create_app
from dzifa.config import Settings
from dzifa.logs import configure_logging
from dzifa.senders.push import SocketPushSender

DEFAULT_MEDIA_ROOT = Path(__file__).parent / ".media"


def load_dev_settings() -> Settings:
    media_root = Path(os.environ.get("MEDIA_ROOT", DEFAULT_MEDIA_ROOT))
    return build_relaxed_settings(get_database_url(), media_root)


def create_dev_app() -> FastAPI:
    configure_logging()
    settings = load_dev_settings()
    # Push needs no outside service, so it also reaches the app in development.
    senders = FakeSenders(push_delegate=SocketPushSender(settings))
    app = create_app(settings, senders)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )

    @app.get("/dev/last-messages", include_in_schema=False)
    async def get_last_messages() -> dict[str, dict[str, str]]:
        """Return the last message for each recipient, by channel."""
        return {name: sender.last_message_by_recipient for name, sender in vars(senders).items()}

    return app
