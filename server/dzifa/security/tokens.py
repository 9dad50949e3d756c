"""Session tokens. A token only names a session row; the row decides whether it is still valid."""

from typing import Literal
from uuid import UUID

import jwt

from dzifa.config import Settings
from dzifa.errors import UnauthorizedError

ALGORITHM = "HS256"

Audience = Literal["customer", "staff"]


def encode_token(settings: Settings, *, session_id: UUID, audience: Audience) -> str:
    claims = {"sub": str(session_id), "aud": audience}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_token(settings: Settings, *, token: str, audience: Audience) -> UUID:
    """Return the session id. Raises UnauthorizedError unless `token` is signed for `audience`."""
    secret_key = settings.secret_key.get_secret_value()
    try:
        claims = jwt.decode(token, secret_key, [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError:
        raise UnauthorizedError from None
    return UUID(claims["sub"])
