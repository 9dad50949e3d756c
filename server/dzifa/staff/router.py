from fastapi import APIRouter

from dzifa.errors import RateLimitedBody
from dzifa.staff import schemas, sessions
from dzifa.web.dependencies import AppSettings, BearerToken, WriteSession

router = APIRouter(prefix="/staff/auth", tags=["staff"])


@router.post("/sign-in", responses={429: {"model": RateLimitedBody}})
async def sign_in_staff(
    body: schemas.StaffCredentials, session: WriteSession, settings: AppSettings
) -> schemas.StaffToken:
    """Exchange a password for a token. Answers 401 `invalid_credentials`."""
    token = await sessions.sign_in(session, settings, email=body.email, password=body.password)
    return schemas.StaffToken(token=token)


@router.post("/sign-out", status_code=204)
async def sign_out_staff(token: BearerToken, session: WriteSession, settings: AppSettings) -> None:
    await sessions.sign_out(session, settings, token=token)
