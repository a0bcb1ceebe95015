import re

from fastapi import APIRouter

from dawnleaf.auth.schemas import RESET_CODE_LENGTH
from dawnleaf.dependencies import AppServices
from dawnleaf.mail.mailer import Mail
from dawnleaf.schemas import Schema

router = APIRouter(prefix="/dev")


class FakeMailer:
    def __init__(self) -> None:
        self.sent_mails: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self.sent_mails.append(mail)


class MailRead(Schema):
    recipient: str
    subject: str
    body: str
    code: str | None


def find_code(mail: Mail) -> str | None:
    match = re.search(rf"\b\d{{{RESET_CODE_LENGTH}}}\b", mail.body)
    return match.group() if match else None


@router.get("/mail")
async def list_mail(services: AppServices, recipient: str | None = None) -> list[MailRead]:
    """Return the mail that this process has sent, newest first."""
    assert isinstance(services.mailer, FakeMailer)
    return [
        MailRead(
            recipient=mail.recipient, subject=mail.subject, body=mail.body, code=find_code(mail)
        )
        for mail in reversed(services.mailer.sent_mails)
        if recipient is None or mail.recipient == recipient.lower()
    ]
