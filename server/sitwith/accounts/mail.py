"""Delivery of sign-in codes by SMTP."""

import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl, NameEmail

from sitwith.accounts.errors import MailUnavailableError
from sitwith.accounts.sign_in_codes import CODE_LIFETIME_MINUTES

# Below the app's request timeout of 10 s, so that the user sees this error and not a timeout.
SMTP_TIMEOUT_SECONDS = 8

logger = logging.getLogger(__name__)


class Mailer(Protocol):
    async def send_sign_in_code(self, email: str, code: str) -> None:
        """Deliver `code` to `email`, or raise `MailUnavailableError`."""


def build_code_message(sender: NameEmail, email: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = str(sender)
    message["To"] = email
    message["Subject"] = f"{code} is your Sitwith code"
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender.email.rpartition("@")[2])
    message.set_content(
        f"Your Sitwith sign-in code is {code}.\n\n"
        f"It works once, within {CODE_LIFETIME_MINUTES} minutes.\n"
        "If you did not ask for it, you can ignore this e-mail.\n"
    )
    return message


class SmtpMailer:
    def __init__(self, smtp_url: AnyUrl, sender: NameEmail) -> None:
        self._smtp_url = smtp_url
        self._sender = sender

    async def send_sign_in_code(self, email: str, code: str) -> None:
        url = self._smtp_url
        uses_implicit_tls = url.scheme == "smtps"
        try:
            await aiosmtplib.send(
                build_code_message(self._sender, email, code),
                recipients=[email],
                hostname=url.host,
                port=url.port,
                username=url.username and unquote(url.username),
                password=url.password and unquote(url.password),
                use_tls=uses_implicit_tls,
                # True requires STARTTLS before credentials are sent; None uses it when offered.
                start_tls=True if url.username and not uses_implicit_tls else None,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.exception("SMTP delivery through host=%s failed", url.host)
            raise MailUnavailableError("the SMTP server did not accept the message") from error
