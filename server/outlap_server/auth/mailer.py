"""Delivery of sign-in codes."""

import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from outlap_server.auth.codes import CODE_LIFETIME_MINUTES
from outlap_server.settings import SmtpSettings

# Shorter than the app's 15 s, so that the app receives the error response.
SMTP_TIMEOUT_SECONDS = 10


class MailError(Exception):
    """The mail server did not accept the message."""


class Mailer(Protocol):
    async def send_sign_in_code(self, email: str, code: str) -> None:
        """Sends `code` to `email`, or raises `MailError`."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    async def send_sign_in_code(self, email: str, code: str) -> None:
        settings = self.settings
        try:
            async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    self.build_message(email, code),
                    recipients=[email],
                    hostname=settings.host,
                    port=settings.port,
                    username=settings.username,
                    password=settings.password.get_secret_value() if settings.password else None,
                    use_tls=settings.security == "tls",
                    start_tls=settings.security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailError from error

    def build_message(self, email: str, code: str) -> EmailMessage:
        sender = self.settings.sender
        message = EmailMessage()
        message["From"] = str(sender)
        message["To"] = email
        message["Subject"] = f"{code} is your Outlap sign-in code"
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.email.rpartition("@")[2])
        message.set_content(
            f"Your Outlap sign-in code is {code}.\n\n"
            f"It works once, for {CODE_LIFETIME_MINUTES} minutes.\n"
            "If you didn't ask for it, you can ignore this email.\n"
        )
        return message
