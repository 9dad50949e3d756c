from dataclasses import dataclass
from typing import Protocol


class SendError(Exception):
    """A message was not accepted. The text is safe to log: it holds no URL or message content."""


class SmsSender(Protocol):
    async def send(self, phone: str, text: str) -> None:
        """Send `text` to `phone` (+233…). Raises SendError on failure."""


@dataclass(frozen=True)
class Senders:
    sms: SmsSender
