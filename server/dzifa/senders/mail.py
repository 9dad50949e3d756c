"""Mail through the SMTP server in SMTP_URL."""

import asyncio
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote

from pydantic import AnyUrl

from dzifa.config import Settings
from dzifa.senders.interfaces import SendError

SOCKET_TIMEOUT_SECONDS = 10
THREAD_COUNT = 10


def sanitize_header_value(text: str) -> str:
    """Return `text` as one line, because a line break would start another header."""
    # EmailMessage decodes an RFC 2047 word, "=?...?=", and writes the result without escaping it.
    return " ".join(text.split()).replace("=?", "= ?")


def build_mail(*, sender: str, recipient: str, subject: str, text: str) -> EmailMessage:
    mail = EmailMessage()
    mail["From"] = f"Dzifa <{sender}>"
    mail["To"] = recipient
    mail["Subject"] = sanitize_header_value(subject)
    mail["Date"] = formatdate(usegmt=True)
    mail["Message-ID"] = make_msgid(domain=sender.partition("@")[2])
    mail.set_content(text, cte="quoted-printable")
    return mail


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.ssl_context = ssl.create_default_context()
        # A hanging server must not occupy the default executor, which sign-in uses for hashing.
        self.executor = ThreadPoolExecutor(THREAD_COUNT, thread_name_prefix="smtp")

    async def send(self, address: str, subject: str, text: str) -> None:
        if self.settings.smtp_url is None:
            raise SendError("SMTP_URL is not set.")
        url = self.settings.smtp_url.get_secret_value()
        sender = self.settings.mail_from or address
        mail = build_mail(sender=sender, recipient=address, subject=subject, text=text)
        try:
            await asyncio.wrap_future(self.executor.submit(self.transmit_mail, url, mail))
        except smtplib.SMTPResponseException as error:
            raise SendError(f"The mail server answered SMTP {error.smtp_code}.") from None
        except OSError as error:
            raise SendError(f"The mail server request failed: {type(error).__name__}.") from None

    def open_connection(self, url: AnyUrl) -> smtplib.SMTP:
        # smtplib replaces port 0 with the default of the scheme.
        host, port = str(url.host), url.port or 0
        if url.scheme == "smtps":
            return smtplib.SMTP_SSL(
                host, port, timeout=SOCKET_TIMEOUT_SECONDS, context=self.ssl_context
            )
        return smtplib.SMTP(host, port, timeout=SOCKET_TIMEOUT_SECONDS)

    def transmit_mail(self, url: AnyUrl, mail: EmailMessage) -> None:
        with self.open_connection(url) as connection:
            if url.username:
                if url.scheme == "smtp":
                    # Raises unless the server offers TLS, so no password is sent in clear text.
                    connection.starttls(context=self.ssl_context)
                connection.login(unquote(url.username), unquote(url.password or ""))
            connection.send_message(mail)
