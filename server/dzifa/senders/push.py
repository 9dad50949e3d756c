"""Push to an installation's open WebSocket, in whichever server process holds it."""

from pydantic import JsonValue
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine

from dzifa.config import Settings
from dzifa.database import build_driver_url
from dzifa.pubsub import publish_data
from dzifa.senders.interfaces import SendError


def get_push_topic(*, profile_id: str, push_token: str) -> str:
    """A client states its own `push_token`, so the topic also names the authenticated profile."""
    return f"push:{profile_id}:{push_token}"


class SocketPushSender:
    def __init__(self, settings: Settings) -> None:
        # One connection of its own, so that a burst of pushes takes none from requests.
        self.engine = create_async_engine(
            build_driver_url(settings.database_url.get_secret_value()),
            isolation_level="AUTOCOMMIT",
            pool_size=1,
            max_overflow=0,
            pool_pre_ping=True,
        )

    async def send(
        self, token: str, title: str, body: str, *, profile_id: str, data: dict[str, JsonValue]
    ) -> None:
        try:
            async with AsyncSession(self.engine) as session:
                await publish_data(
                    session,
                    topic=get_push_topic(profile_id=profile_id, push_token=token),
                    data={"type": "push", "notification": {"title": title, "body": body, **data}},
                )
        except SQLAlchemyError as error:
            raise SendError(f"NOTIFY failed: {type(error).__name__}.") from None

    async def aclose(self) -> None:
        await self.engine.dispose()
