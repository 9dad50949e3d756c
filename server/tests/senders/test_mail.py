import email
import email.policy
from socketserver import StreamRequestHandler, ThreadingTCPServer
from threading import Thread

import pytest

from dev.settings import build_settings
from dzifa.senders import mail
from dzifa.senders.interfaces import SendError

ADDRESS = "staff@example.com"


class SmtpHandler(StreamRequestHandler):
    """Answers the commands of one plain SMTP session, and offers no extension."""

    def handle(self):
        self.wfile.write(self.server.greeting)
        for line in self.rfile:
            command = line.split()[0].upper()
            if command == b"DATA":
                self.wfile.write(b"354 Continue\r\n")
                content = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.mail = email.message_from_bytes(content, policy=email.policy.default)
            self.wfile.write(self.server.replies.get(command, b"250 OK") + b"\r\n")


@pytest.fixture
def smtp_server():
    with ThreadingTCPServer(("127.0.0.1", 0), SmtpHandler) as server:
        server.greeting, server.replies = b"220 Ready\r\n", {b"QUIT": b"221 Bye"}
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def create_sender(smtp_server):
    def create(credentials=""):
        smtp_url = f"smtp://{credentials}127.0.0.1:{smtp_server.server_address[1]}"
        return mail.SmtpMailSender(build_settings("postgresql://", smtp_url=smtp_url))

    return create


async def test_non_ascii_text_is_delivered(smtp_server, create_sender):
    await create_sender().send(ADDRESS, "Décor", "2 × Ɔdɔ vase")

    assert smtp_server.mail["Subject"] == "Décor"
    assert smtp_server.mail.get_content().strip() == "2 × Ɔdɔ vase"


@pytest.mark.parametrize("line_break", ["\r\n", "\u2028", "=?utf-8?q?=0D=0A?="])
async def test_subject_cannot_add_header(smtp_server, create_sender, line_break):
    await create_sender().send(ADDRESS, f"Hall {line_break}Cc: kofi@example.com", "Hello")

    assert smtp_server.mail["Cc"] is None
    assert smtp_server.mail["Subject"].endswith("Cc: kofi@example.com")


async def test_credentials_require_tls(smtp_server, create_sender):
    smtp_server.replies |= {b"EHLO": b"250-Hello\r\n250 AUTH PLAIN", b"AUTH": b"235 Accepted"}

    with pytest.raises(SendError, match="SMTPNotSupportedError"):
        await create_sender("user:secret@").send(ADDRESS, "Subject", "Hello")


async def test_refusal_raises_send_error_with_smtp_code(smtp_server, create_sender):
    smtp_server.replies[b"MAIL"] = b"550 Refused"

    with pytest.raises(SendError, match="SMTP 550"):
        await create_sender().send(ADDRESS, "Subject", "Hello")


async def test_silent_server_raises_send_error(smtp_server, create_sender, monkeypatch):
    monkeypatch.setattr(mail, "SOCKET_TIMEOUT_SECONDS", 0.01)
    smtp_server.greeting = b""

    with pytest.raises(SendError, match="request failed"):
        await create_sender().send(ADDRESS, "Subject", "Hello")
