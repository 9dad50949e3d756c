from fastapi import Request, Response

from dzifa.accounts.sessions import SESSION_LIFETIME
from dzifa.catalog.service import list_showrooms
from dzifa.cleanup import OUTBOX_RETENTION
from dzifa.pages.responses import render_page
from dzifa.pages.routing import create_page_router
from dzifa.web.dependencies import ReadSession

router = create_page_router()


@router.get("/privacy")
async def show_privacy_policy(request: Request, session: ReadSession) -> Response:
    return render_page(
        request,
        "public/privacy.html",
        session_days=SESSION_LIFETIME.days,
        outbox_days=OUTBOX_RETENTION.days,
        showrooms=await list_showrooms(session),
    )
