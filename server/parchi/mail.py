"""Outgoing mail. Only Celery tasks send it, so a slow SMTP server never delays a request."""

import smtplib
import ssl
from typing import Any

from flask import current_app
from flask_mail import Connection, Message
from sqlalchemy.exc import OperationalError

SMTP_TIMEOUT_SECONDS = 10

# Retries a task after an SMTP or TLS error (OSError) or a lost PostgreSQL connection.
MAIL_RETRY_OPTIONS: dict[str, Any] = {
    "autoretry_for": (OSError, OperationalError),
    "dont_autoretry_for": (smtplib.SMTPRecipientsRefused,),
    "retry_backoff": 2,
    "retry_backoff_max": 60,
    "max_retries": 10,
}


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def send_mail(message: Message) -> None:
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
