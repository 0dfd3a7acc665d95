import re
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.network import LOOPBACK_HOST, find_free_port


class Mailbox:
    """Keeps the messages that an SMTP server on loopback receives."""

    def __init__(self, port):
        self.port = port
        self.envelopes = []
        self.remaining_failure_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.remaining_failure_count:
            self.remaining_failure_count -= 1
            return "451 Temporary failure"
        self.envelopes.append(envelope)
        return "250 OK"

    def list_messages(self, recipient):
        return [
            message_from_bytes(envelope.content, policy=policy.default)
            for envelope in self.envelopes
            if recipient in envelope.rcpt_tos
        ]

    def read_latest_code(self, recipient):
        return re.search(r"\b[0-9]{6}\b", self.list_messages(recipient)[-1].get_content()).group()


@contextmanager
def start_smtp_server(**options):
    mailbox = Mailbox(find_free_port())
    controller = Controller(mailbox, LOOPBACK_HOST, mailbox.port, ready_timeout=60, **options)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
