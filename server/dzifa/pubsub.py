"""Messages between server processes, over PostgreSQL LISTEN and NOTIFY."""

import asyncio
from collections.abc import AsyncIterator, Collection, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress

import psycopg
import structlog
from pydantic import BaseModel, JsonValue, ValidationError
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.database import Database

logger = structlog.get_logger()

CHANNEL = "dzifa_publications"
RECONNECT_DELAY_SECONDS = 1
# A LISTEN connection sends nothing, so only TCP keepalives can reveal that its peer is gone.
KEEPALIVE_OPTIONS = {"keepalives_idle": 15, "keepalives_interval": 5, "keepalives_count": 3}


class Publication(BaseModel):
    topic: str
    data: dict[str, JsonValue]


class SubscriptionStart:
    """Every later publication will be received. Earlier ones may have been missed."""


Subscription = asyncio.Queue[Publication | SubscriptionStart]


async def publish_data(session: AsyncSession, *, topic: str, data: dict[str, JsonValue]) -> None:
    """Deliver `data` to the subscribers of `topic` on commit. NOTIFY allows 7,999 bytes of JSON."""
    payload = Publication(topic=topic, data=data).model_dump_json()
    await session.execute(select(func.pg_notify(CHANNEL, payload)))


class Listener:
    """Shares one LISTEN connection among all the subscribers in a process."""

    def __init__(self, database: Database) -> None:
        _, options = database.autocommit_engine.dialect.create_connect_args(database.url)
        self.connection_options = {**KEEPALIVE_OPTIONS, **options, "autocommit": True}
        self.subscriptions_by_topic: dict[str, set[Subscription]] = {}
        self.is_listening = False

    @contextmanager
    def open_subscription(self, topics: Collection[str]) -> Iterator[Subscription]:
        """Yield a queue that gets a SubscriptionStart first, and again after each reconnection."""
        subscription = Subscription()
        if self.is_listening:
            subscription.put_nowait(SubscriptionStart())
        for topic in topics:
            self.subscriptions_by_topic.setdefault(topic, set()).add(subscription)
        try:
            yield subscription
        finally:
            for topic in topics:
                self.subscriptions_by_topic[topic].remove(subscription)
                if not self.subscriptions_by_topic[topic]:
                    del self.subscriptions_by_topic[topic]

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self.maintain_connection())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def maintain_connection(self) -> None:
        while True:
            try:
                await self.receive_publications()
            except psycopg.Error as error:
                logger.error("listen_connection_failed", cause=str(error))
            self.is_listening = False
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def receive_publications(self) -> None:
        async with await psycopg.AsyncConnection.connect(**self.connection_options) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self.is_listening = True
            for subscription in set[Subscription]().union(*self.subscriptions_by_topic.values()):
                subscription.put_nowait(SubscriptionStart())
            async for notify in connection.notifies():
                self.route_payload(notify.payload)

    def route_payload(self, payload: str) -> None:
        try:
            publication = Publication.model_validate_json(payload)
        except ValidationError:
            logger.error("publication_invalid", channel=CHANNEL)
            return
        for subscription in self.subscriptions_by_topic.get(publication.topic, ()):
            subscription.put_nowait(publication)
