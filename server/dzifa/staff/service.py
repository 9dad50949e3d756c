"""Staff account administration."""

import re

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.errors import InvalidInputError, NotFoundError
from dzifa.security.hashing import hash_secret
from dzifa.security.lockouts import clear_failures
from dzifa.staff.models import StaffMember, StaffRole, StaffSession
from dzifa.staff.schemas import MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH

PASSWORD_HASH_ROUNDS = 600_000
EMAIL_PATTERN = re.compile(r"[^@\s]+@[^@\s]+")


def normalize_email(email: str) -> str:
    return email.strip().lower()


def get_lockout_identifier(email: str) -> str:
    """The prefix keeps a phone number entered as an email address from locking a customer out."""
    return f"staff:{normalize_email(email)}"


async def hash_password(password: str) -> str:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        message = f"Must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters."
        raise InvalidInputError({"password": message})
    return await hash_secret(password, rounds=PASSWORD_HASH_ROUNDS)


async def find_staff_member(session: AsyncSession, *, email: str) -> StaffMember | None:
    statement = select(StaffMember).where(StaffMember.email == normalize_email(email))
    return await session.scalar(statement)


async def create_staff_member(
    session: AsyncSession, *, email: str, password: str, role: StaffRole
) -> StaffMember:
    email = normalize_email(email)
    if len(email) > MAX_EMAIL_LENGTH or not EMAIL_PATTERN.fullmatch(email):
        raise InvalidInputError({"email": f"{email!r} is not an email address."})
    if await find_staff_member(session, email=email):
        raise InvalidInputError({"email": f"{email} already has a staff account."})
    member = StaffMember(email=email, password_hash=await hash_password(password), role=role)
    session.add(member)
    return member


async def revoke_sessions(session: AsyncSession, *, email: str) -> StaffMember:
    """End every session of the staff member with `email`, and return that member."""
    member = await find_staff_member(session, email=email)
    if member is None:
        raise NotFoundError("Staff account", email)
    await session.execute(delete(StaffSession).where(StaffSession.staff_member_id == member.id))
    return member


async def disable_staff_member(session: AsyncSession, *, email: str) -> None:
    member = await revoke_sessions(session, email=email)
    member.active = False


async def reset_password(session: AsyncSession, *, email: str, password: str) -> None:
    """Set a new password, end the member's sessions, and enable the account if it is disabled."""
    password_hash = await hash_password(password)
    member = await revoke_sessions(session, email=email)
    member.password_hash = password_hash
    member.active = True
    await clear_failures(session, identifier=get_lockout_identifier(email))
