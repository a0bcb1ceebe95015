import asyncio
from dataclasses import replace

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from dawnleaf.mail.mailer import Mail
from dawnleaf.mail.smtp_mailer import SmtpMailer, SmtpSettings
from tests.support.processes import find_free_port, reserve_port

MAIL = Mail(recipient="reader@example.com", subject="Your code", body="123456")
SENDER = "Dawnleaf <hello@example.com>"


class RecordingHandler(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)


@pytest.fixture
def smtp_server():
    controller = Controller(
        RecordingHandler(), hostname="127.0.0.1", port=find_free_port(), ready_timeout=60
    )
    controller.start()
    yield controller
    controller.stop()


def send_mail(mail, **settings):
    mailer = SmtpMailer(SmtpSettings(host="127.0.0.1", sender=SENDER, **settings))
    asyncio.run(mailer.send_mail(mail))


def test_mail_reaches_the_smtp_server(smtp_server):
    send_mail(MAIL, port=smtp_server.port, security="none")

    [message] = smtp_server.handler.messages
    assert (message["From"], message["X-RcptTo"]) == (SENDER, MAIL.recipient)
    assert (message["Subject"], message.get_payload().strip()) == (MAIL.subject, MAIL.body)


def test_mail_reaches_an_internationalized_address(smtp_server):
    recipient = "lectrice-é@example.com"

    send_mail(replace(MAIL, recipient=recipient), port=smtp_server.port, security="none")

    assert [message["X-RcptTo"] for message in smtp_server.handler.messages] == [recipient]


def test_default_settings_send_nothing_to_a_server_without_tls(smtp_server):
    send_mail(MAIL, port=smtp_server.port)

    assert smtp_server.handler.messages == []


def test_unreachable_server_is_logged(caplog):
    with reserve_port() as port:
        send_mail(MAIL, port=port)

    assert f"Mail delivery through 127.0.0.1:{port} failed" in caplog.messages
