"""Fake senders: they log each message and keep the last one per recipient."""

import structlog
from pydantic import JsonValue

from dzifa.senders.interfaces import PushSender, SendError, Senders

logger = structlog.get_logger()


class FakeSender:
    def __init__(self) -> None:
        self.last_message_by_recipient: dict[str, str] = {}
        self.should_fail = False

    def record_message(self, recipient: str, text: str) -> None:
        if self.should_fail:
            raise SendError(f"{type(self).__name__}.should_fail is set.")
        self.last_message_by_recipient[recipient] = text
        logger.info(type(self).__name__, recipient=recipient, text=text)


class FakeSmsSender(FakeSender):
    async def send(self, phone: str, text: str) -> None:
        self.record_message(phone, text)


class FakePushSender(FakeSender):
    """Also passes each push to `delegate`, if there is one."""

    def __init__(self, delegate: PushSender | None) -> None:
        super().__init__()
        self.delegate = delegate

    async def send(
        self, token: str, title: str, body: str, *, profile_id: str, data: dict[str, JsonValue]
    ) -> None:
        self.record_message(token, f"{title}\n{body}")
        if self.delegate:
            await self.delegate.send(token, title, body, profile_id=profile_id, data=data)

    async def aclose(self) -> None:
        if self.delegate:
            await self.delegate.aclose()


class FakeMailSender(FakeSender):
    async def send(self, address: str, subject: str, text: str) -> None:
        self.record_message(address, f"{subject}\n{text}")


class FakeSenders(Senders):
    sms: FakeSmsSender
    push: FakePushSender
    mail: FakeMailSender

    def __init__(self, push_delegate: PushSender | None = None) -> None:
        super().__init__(
            sms=FakeSmsSender(), push=FakePushSender(push_delegate), mail=FakeMailSender()
        )
