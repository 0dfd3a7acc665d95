import smtplib
import socket
import ssl
import subprocess
from unittest.mock import DEFAULT, Mock

import pytest
from flask_mail import Message
from sqlalchemy.exc import OperationalError

from parchi import mail
from parchi.auth import tasks
from tests.support.mail import start_smtp_server
from tests.support.network import LOOPBACK_HOST

RECIPIENT = "owner@example.com"


@pytest.fixture
def send_message(app, monkeypatch):
    def send_with_settings(**mail_settings):
        for name, value in mail_settings.items():
            monkeypatch.setattr(app.extensions["mail"], name, value)
        with app.app_context():
            mail.send_mail(Message("Subject", recipients=[RECIPIENT], body="Text"))

    return send_with_settings


@pytest.fixture
def certificate_path(tmp_path):
    """Create a self-signed certificate, with its key beside it in key.pem."""
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem"
        f" -subj /CN=smtp -addext subjectAltName=IP:{LOOPBACK_HOST}"
    )
    subprocess.run(command.split(), cwd=tmp_path, check=True, capture_output=True)
    return tmp_path / "certificate.pem"


@pytest.fixture
def tls_mailbox(certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path, certificate_path.with_name("key.pem"))
    with start_smtp_server(tls_context=context, require_starttls=True) as mailbox:
        yield mailbox


def test_mail_is_sent_to_trusted_tls_server(
    send_message, tls_mailbox, certificate_path, monkeypatch
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send_message(port=tls_mailbox.port, use_tls=True)

    assert len(tls_mailbox.list_messages(RECIPIENT)) == 1


def test_untrusted_certificate_is_refused(send_message, tls_mailbox):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_message(port=tls_mailbox.port, use_tls=True)


def test_server_without_tls_is_refused(send_message):
    with pytest.raises(smtplib.SMTPNotSupportedError):
        send_message(use_tls=True)


def test_unresponsive_server_times_out(send_message, monkeypatch):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.1)

    with (
        socket.create_server((LOOPBACK_HOST, 0)) as listener,
        pytest.raises(smtplib.SMTPServerDisconnected, match="timed out"),
    ):
        send_message(port=listener.getsockname()[1])


def test_sign_in_code_is_sent_after_temporary_smtp_failure(user, mailbox):
    mailbox.remaining_failure_count = 2

    assert user.verify_code(user.receive_code()).status_code == 200


def test_sign_in_code_is_sent_after_lost_database_connection(user, monkeypatch):
    error = OperationalError(None, None, ConnectionResetError())
    monkeypatch.setattr(
        tasks, "issue_code", Mock(wraps=tasks.issue_code, side_effect=[error, DEFAULT])
    )

    assert user.verify_code(user.receive_code()).status_code == 200
