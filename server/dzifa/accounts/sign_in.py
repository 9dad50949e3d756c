"""Sign-in with a code sent by SMS."""

import secrets
from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.accounts.errors import CodeExpiredError, CodeIncorrectError, SmsUnavailableError
from dzifa.accounts.models import SignInCode
from dzifa.accounts.schemas import SignInResult
from dzifa.accounts.send_limits import enforce_send_limits
from dzifa.accounts.service import get_or_create_profile
from dzifa.accounts.sessions import start_session
from dzifa.config import Settings
from dzifa.security import lockouts
from dzifa.security.hashing import hash_secret, verify_secret
from dzifa.senders.interfaces import SendError, SmsSender

logger = structlog.get_logger()

CODE_LIFETIME_MINUTES = 10
# No round count protects a space of 10^6 values; the secret key in add_pepper does.
CODE_HASH_ROUNDS = 1000


def add_pepper(settings: Settings, code: str) -> str:
    return f"{settings.secret_key.get_secret_value()}:{code}"


async def send_code(
    session: AsyncSession, settings: Settings, sms: SmsSender, *, phone: str, client_ip: str | None
) -> None:
    """Send a new code to `phone`. Raises RateLimitedError or SmsUnavailableError."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    code_hash = await hash_secret(add_pepper(settings, code), rounds=CODE_HASH_ROUNDS)
    await enforce_send_limits(session, settings, phone=phone, client_ip=client_ip)
    now = datetime.now(UTC)
    sign_in_code = SignInCode(
        phone=phone,
        client_ip=client_ip,
        code_hash=code_hash,
        created_at=now,
        expires_at=now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    )
    session.add(sign_in_code)
    # Commit first, so that no lock or connection waits on the gateway.
    await session.commit()

    text = f"Your Dzifa code is {code}. It expires in {CODE_LIFETIME_MINUTES} minutes."
    try:
        await sms.send(phone, text)
    except SendError as error:
        logger.error("sign_in_sms_failed", cause=str(error))
        await session.delete(sign_in_code)
        await session.commit()
        raise SmsUnavailableError from None


async def find_unused_code(
    session: AsyncSession, settings: Settings, *, phone: str, code: str
) -> SignInCode | None:
    """Check earlier codes as well as the latest, because an SMS can arrive after a resend."""
    candidates = await session.scalars(
        select(SignInCode)
        .where(SignInCode.phone == phone, ~SignInCode.is_used)
        .order_by(SignInCode.created_at.desc())
        .limit(settings.max_codes_per_phone_hour)
    )
    for candidate in candidates:
        if await verify_secret(add_pepper(settings, code), candidate.code_hash):
            return candidate
    return None


async def verify_code(
    session: AsyncSession, settings: Settings, *, phone: str, code: str
) -> SignInResult:
    """Start a session. Raises CodeIncorrectError, CodeExpiredError or RateLimitedError."""
    await lockouts.begin_attempt(session, identifier=phone)
    sign_in_code = await find_unused_code(session, settings, phone=phone, code=code)
    if sign_in_code is None:
        await lockouts.commit_failure(session, identifier=phone)
        raise CodeIncorrectError
    if sign_in_code.expires_at <= datetime.now(UTC):
        raise CodeExpiredError

    await session.execute(update(SignInCode).where(SignInCode.phone == phone).values(is_used=True))
    await lockouts.clear_failures(session, identifier=phone)
    profile = await get_or_create_profile(session, phone=phone)
    token = await start_session(session, settings, profile_id=profile.id)
    return SignInResult(token=token, profile_id=profile.id)
