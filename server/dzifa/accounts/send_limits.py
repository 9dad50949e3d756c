"""Limits on sign-in code sends, which cost the shop money."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from math import ceil

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.accounts.models import SignInCode
from dzifa.config import Settings
from dzifa.database import acquire_advisory_lock
from dzifa.errors import RateLimitedError

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


@dataclass(frozen=True)
class SendLimit:
    condition: ColumnElement[bool]
    max_count: int
    window: timedelta


async def get_retry_seconds(session: AsyncSession, limit: SendLimit) -> int:
    """Return the seconds until `limit` allows another send, or 0 if it does now."""
    window_start = datetime.now(UTC) - limit.window
    limiting_send_time = await session.scalar(
        select(SignInCode.created_at)
        .where(limit.condition, SignInCode.created_at > window_start)
        .order_by(SignInCode.created_at.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )
    return ceil((limiting_send_time - window_start).total_seconds()) if limiting_send_time else 0


async def enforce_send_limits(
    session: AsyncSession, settings: Settings, *, phone: str, client_ip: str | None
) -> None:
    """Raise RateLimitedError if any limit is reached. Blocks other sends until the commit."""
    await acquire_advisory_lock(session, name="sign_in_codes")
    has_phone = SignInCode.phone == phone
    limits = [
        SendLimit(has_phone, 1, timedelta(seconds=settings.code_resend_seconds)),
        SendLimit(has_phone, settings.max_codes_per_phone_hour, HOUR),
        SendLimit(has_phone, settings.max_codes_per_phone_day, DAY),
        SendLimit(SignInCode.client_ip == client_ip, settings.max_codes_per_ip_hour, HOUR),
        SendLimit(true(), settings.max_total_codes_per_day, DAY),
    ]
    retry_seconds = max([await get_retry_seconds(session, limit) for limit in limits])
    if retry_seconds > 0:
        raise RateLimitedError(retry_seconds)
