import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal

import aiosmtplib
from pydantic import NameEmail, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from dawnleaf.mail.mailer import Mail

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 20


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", env_ignore_empty=True)

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: NameEmail


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        try:
            await aiosmtplib.send(
                self._build_message(mail),
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value() if settings.password else None,
                use_tls=settings.security == "tls",
                start_tls=settings.security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError):
            logger.exception("Mail delivery through %s:%d failed", settings.host, settings.port)

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender = self._settings.sender
        message = EmailMessage()
        message["From"] = str(sender)
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender.email.rpartition("@")[2])
        message.set_content(mail.body)
        return message
