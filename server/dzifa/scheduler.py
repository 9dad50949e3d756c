"""Periodic jobs. Every server process runs them all, and database locks prevent repeated work."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import partial

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import exc as sqlalchemy_errors
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.catalog.vocabulary import refresh_search_vocabulary
from dzifa.cleanup import delete_expired_rows
from dzifa.database import Database
from dzifa.favourites.alerts import create_favourite_alerts
from dzifa.notifications.models import Channel
from dzifa.notifications.outbox import OutboxDispatcher
from dzifa.orders.reminders import enqueue_due_reminders
from dzifa.senders.interfaces import Senders

logger = structlog.get_logger()

# Products may have changed in SQL while no server was running.
VOCABULARY_INITIAL_DELAY_SECONDS = 5


@dataclass(frozen=True)
class Job:
    name: str
    interval_seconds: int
    operation: Callable[[], Awaitable[None]]
    # The time from start-up to the first run. None means interval_seconds.
    initial_delay_seconds: float | None = None


async def run_with_session(
    database: Database, operation: Callable[[AsyncSession], Awaitable[None]]
) -> None:
    async with database.open_write_session() as session:
        await operation(session)


def build_jobs(database: Database, dispatchers: list[OutboxDispatcher]) -> list[Job]:
    outbox_jobs = [
        Job(f"{dispatcher.channel}_outbox", 1, dispatcher.dispatch_due_messages)
        for dispatcher in dispatchers
    ]
    return [
        *outbox_jobs,
        Job("favourite_alerts", 2, partial(run_with_session, database, create_favourite_alerts)),
        Job("collection_reminders", 60, partial(enqueue_due_reminders, database)),
        Job(
            "vocabulary",
            300,
            partial(run_with_session, database, refresh_search_vocabulary),
            initial_delay_seconds=VOCABULARY_INITIAL_DELAY_SECONDS,
        ),
        Job("cleanup", 900, partial(run_with_session, database, delete_expired_rows)),
    ]


async def run_job(job: Job) -> None:
    try:
        await job.operation()
    except asyncio.CancelledError:
        # Shutdown cancels the running jobs, which APScheduler would log as failures.
        logger.info("job_cancelled", job=job.name)
    except (sqlalchemy_errors.OperationalError, sqlalchemy_errors.TimeoutError) as error:
        logger.error("database_unavailable", job=job.name, cause=str(error).splitlines()[0])
    except Exception:
        logger.exception("job_failed", job=job.name)


@asynccontextmanager
async def run_scheduler(database: Database, senders: Senders) -> AsyncIterator[None]:
    # APScheduler warns when a job outlasts its interval, which is normal during a backlog.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    dispatchers = [OutboxDispatcher(database, senders, channel) for channel in Channel]
    for job in build_jobs(database, dispatchers):
        initial_delay = timedelta(seconds=job.initial_delay_seconds or job.interval_seconds)
        scheduler.add_job(
            run_job,
            "interval",
            args=[job],
            seconds=job.interval_seconds,
            next_run_time=datetime.now(UTC) + initial_delay,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
        # AsyncIOScheduler stops in the next iteration of the event loop.
        await asyncio.sleep(0)
        # An interrupted send would be repeated when its claim expires.
        for dispatcher in dispatchers:
            await dispatcher.wait_for_sends()
