"""Fake senders: they log each message and keep the last one per recipient."""

import structlog

from dzifa.senders.interfaces import SendError, Senders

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


class FakeSenders(Senders):
    sms: FakeSmsSender

    def __init__(self) -> None:
        super().__init__(sms=FakeSmsSender())
