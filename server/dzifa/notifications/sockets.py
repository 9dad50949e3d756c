"""One customer's WebSocket. It uses a database connection only while its token is checked."""

import asyncio
from enum import IntEnum

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from dzifa.accounts.dependencies import authenticate_customer
from dzifa.config import Settings
from dzifa.database import Database
from dzifa.errors import UnauthorizedError
from dzifa.notifications.schemas import ReadyMessage, SocketCredentials
from dzifa.notifications.service import get_profile_topic
from dzifa.pubsub import Listener, SubscriptionStart
from dzifa.senders.push import get_push_topic

CREDENTIALS_TIMEOUT_SECONDS = 10
# A client sends only its credentials. uvicorn would buffer 16 MB for any guest by default.
MAX_CLIENT_MESSAGE_BYTES = 4096


class CloseCode(IntEnum):
    DATABASE_UNAVAILABLE = 1013
    INVALID_MESSAGE = 4400
    UNAUTHORIZED = 4401
    CREDENTIALS_TIMEOUT = 4408


async def receive_credentials(websocket: WebSocket) -> SocketCredentials:
    async with asyncio.timeout(CREDENTIALS_TIMEOUT_SECONDS):
        event = await websocket.receive()
    if event["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return SocketCredentials.model_validate_json(event.get("text") or "")


async def wait_for_disconnect(websocket: WebSocket) -> None:
    """Discard the client's further messages, and raise WebSocketDisconnect when it leaves."""
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect


async def forward_publications(
    websocket: WebSocket,
    database: Database,
    settings: Settings,
    listener: Listener,
    *,
    credentials: SocketCredentials,
) -> None:
    """Send the customer's messages until the session ends, then raise UnauthorizedError."""
    customer = await authenticate_customer(database, settings, credentials.token)
    # A trigger on the sessions table publishes to this topic when the row is deleted.
    session_end_topic = f"session_end:{customer.id}"
    topics = [session_end_topic, get_profile_topic(customer.profile_id)]
    if push_token := credentials.push_token:
        topics.append(get_push_topic(profile_id=customer.profile_id, push_token=push_token))

    with listener.open_subscription(topics) as subscription:
        while True:
            item = await subscription.get()
            if isinstance(item, SubscriptionStart):
                # The session may have ended before the subscription started.
                await authenticate_customer(database, settings, credentials.token)
                await websocket.send_text(ReadyMessage().model_dump_json())
            elif item.topic == session_end_topic:
                raise UnauthorizedError
            else:
                await websocket.send_json(item.data)


async def serve_socket(
    websocket: WebSocket, database: Database, settings: Settings, listener: Listener
) -> None:
    await websocket.accept()
    try:
        credentials = await receive_credentials(websocket)
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(wait_for_disconnect(websocket))
            await forward_publications(
                websocket, database, settings, listener, credentials=credentials
            )
    except* WebSocketDisconnect:
        pass
    except* TimeoutError:
        await websocket.close(CloseCode.CREDENTIALS_TIMEOUT)
    except* ValidationError:
        await websocket.close(CloseCode.INVALID_MESSAGE)
    except* UnauthorizedError:
        await websocket.close(CloseCode.UNAUTHORIZED)
    except* SQLAlchemyError:
        await websocket.close(CloseCode.DATABASE_UNAVAILABLE)
