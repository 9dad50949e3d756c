from fastapi import APIRouter

from dzifa.accounts import schemas, service, sessions, sign_in
from dzifa.accounts.dependencies import CurrentCustomer
from dzifa.accounts.models import Profile
from dzifa.errors import RateLimitedBody
from dzifa.web.dependencies import AppSenders, AppSettings, ClientIp, ReadSession, WriteSession

router = APIRouter(tags=["accounts"])


@router.post("/auth/request-code", responses={429: {"model": RateLimitedBody}})
async def request_code(
    body: schemas.CodeRequest,
    session: WriteSession,
    settings: AppSettings,
    senders: AppSenders,
    client_ip: ClientIp,
) -> schemas.CodeReceipt:
    """Send a sign-in code by SMS. Answers 503 `sms_unavailable` if the gateway fails."""
    await sign_in.send_code(session, settings, senders.sms, phone=body.phone, client_ip=client_ip)
    return schemas.CodeReceipt(resend_after_seconds=settings.code_resend_seconds)


@router.post("/auth/verify", responses={429: {"model": RateLimitedBody}})
async def verify_code(
    body: schemas.CodeVerification, session: WriteSession, settings: AppSettings
) -> schemas.SignInResult:
    """Exchange a code for a token. Answers 400 `code_incorrect` or `code_expired`."""
    return await sign_in.verify_code(session, settings, phone=body.phone, code=body.code)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(customer: CurrentCustomer, session: WriteSession) -> None:
    await sessions.end_session(session, customer=customer)


@router.get("/profile", response_model=schemas.Profile)
async def get_profile(customer: CurrentCustomer, session: ReadSession) -> Profile:
    return await service.get_profile(session, profile_id=customer.profile_id)


@router.patch("/profile", response_model=schemas.Profile)
async def update_profile(
    changes: schemas.ProfileChanges, customer: CurrentCustomer, session: WriteSession
) -> Profile:
    return await service.update_profile(session, customer=customer, changes=changes)
