from typing import Annotated

from fastapi import APIRouter, HTTPException, Query, WebSocket

from dzifa.accounts.dependencies import CurrentCustomer
from dzifa.errors import ErrorBody
from dzifa.notifications import schemas, service, sockets
from dzifa.notifications.models import Notification
from dzifa.pagination import Page
from dzifa.web.dependencies import AppDatabase, AppSettings, ReadSession

router = APIRouter(tags=["notifications"])


@router.get("/notifications", response_model=schemas.NotificationPage)
async def list_notifications(
    query: Annotated[schemas.NotificationQuery, Query()],
    customer: CurrentCustomer,
    session: ReadSession,
) -> Page[Notification]:
    """List newest first. Pass the last known `created_at` as `created_after` to get missed ones."""
    return await service.list_notifications(session, profile_id=customer.profile_id, query=query)


@router.websocket("/events")
async def stream_events(websocket: WebSocket, database: AppDatabase, settings: AppSettings) -> None:
    await sockets.serve_socket(websocket, database, settings, websocket.app.state.listener)


# OpenAPI cannot describe a WebSocket route, so its HTTP counterpart declares the message schemas.
@router.get(
    "/events",
    status_code=426,
    response_model=ErrorBody,
    responses={"default": {"model": schemas.SocketProtocol, "description": "WebSocket frames"}},
)
async def require_socket_upgrade() -> None:
    """Open this path as a WebSocket, and send `SocketCredentials` within 10 s.

    Close codes: 4400 invalid first message, 4401 invalid token or ended session, 4408 no first
    message in time, 1013 database unavailable. Reconnect after any code except 4401.
    """
    raise HTTPException(426, "Open /events as a WebSocket.", headers={"Upgrade": "websocket"})
