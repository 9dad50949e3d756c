from dataclasses import dataclass
from typing import Protocol

from pydantic import JsonValue


class SendError(Exception):
    """A message was not accepted. The text is safe to log: it holds no URL or message content."""


class SmsSender(Protocol):
    async def send(self, phone: str, text: str) -> None:
        """Send `text` to `phone` (+233…). Raises SendError on failure."""


class PushSender(Protocol):
    async def send(
        self, token: str, title: str, body: str, *, profile_id: str, data: dict[str, JsonValue]
    ) -> None:
        """Push to installation `token` if `profile_id` is signed in on it. Raises SendError."""

    async def aclose(self) -> None:
        """Release the sender's connections."""


class MailSender(Protocol):
    async def send(self, address: str, subject: str, text: str) -> None:
        """Send a plain-text mail to `address`. Raises SendError on failure."""


@dataclass(frozen=True)
class Senders:
    sms: SmsSender
    push: PushSender
    mail: MailSender
