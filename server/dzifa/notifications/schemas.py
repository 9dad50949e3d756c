from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BaseModel, Field
from typing_extensions import TypeAliasType

from dzifa.accounts.schemas import PushToken
from dzifa.notifications.models import NotificationKind, SubjectType
from dzifa.pagination import PageQuery, PageResponse
from dzifa.schemas import ResponseModel

# PostgreSQL refuses large UTC offsets. The bounds keep the conversion from overflowing.
UtcQueryTime = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda value: value.astimezone(UTC)),
]


class Notification(ResponseModel):
    """The subject is what a tap opens. `subject_id` is null only for `favourites`."""

    id: UUID
    kind: NotificationKind
    title: str
    body: str
    subject_type: SubjectType
    subject_id: UUID | None
    created_at: datetime


class NotificationPage(PageResponse[Notification]):
    pass


class NotificationQuery(PageQuery):
    created_after: UtcQueryTime | None = None


class SocketCredentials(BaseModel):
    """The client's first and only message. Without `push_token` the socket gets no `push`."""

    token: str
    push_token: PushToken | None = None


class ReadyMessage(ResponseModel):
    """Live updates start now, so refetch what may have changed. Sent again after an outage."""

    type: Literal["ready"] = "ready"


class OrderUpdatedMessage(ResponseModel):
    type: Literal["order_updated"] = "order_updated"
    order_id: UUID


class DesignRequestUpdatedMessage(ResponseModel):
    type: Literal["design_request_updated"] = "design_request_updated"
    design_request_id: UUID


class PushMessage(ResponseModel):
    type: Literal["push"] = "push"
    notification: Notification


SocketMessage = TypeAliasType(
    "SocketMessage", ReadyMessage | OrderUpdatedMessage | DesignRequestUpdatedMessage | PushMessage
)


class SocketProtocol(ResponseModel):
    """The JSON text frames that each side of the socket sends."""

    client_message: SocketCredentials
    server_message: SocketMessage
