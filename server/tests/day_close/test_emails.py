from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest

from parchi.day_close import tasks
from parchi.day_close.tasks import send_pending_summary_emails
from tests.support.concurrency import run_concurrently
from tests.support.day_close import build_close_request, close_day, record_cash_movement
from tests.support.network import LOOPBACK_HOST, find_free_port
from tests.support.processes import start_api


def read_body(mailbox, client, subtype):
    [message] = mailbox.list_messages(client.member.email)
    return message.get_body(subtype).get_content()


def count_messages(mailbox, client):
    return len(mailbox.list_messages(client.member.email))


def test_subject_names_outlet_and_date(mailbox, owner, counter):
    close_day(counter)

    [message] = mailbox.list_messages(owner.member.email)
    assert message["Subject"] == "Spice Route: day close for 8 Jan 2026"


def test_email_has_every_row_of_summary(mailbox, owner, cash_bill):
    sections = close_day(owner, countedCash="250.00")["summary"]["sections"]

    rows = [row for section in sections for row in section["rows"]]
    expected_lines = {f"{row['label']}: {row['amount']}" for row in rows}
    assert expected_lines <= set(read_body(mailbox, owner, "plain").splitlines())


def test_only_active_owners_receive_email(mailbox, outlet, owner, counter):
    second_owner = outlet.create_client("owner")
    removed_owner = outlet.create_client("owner", status="removed")

    close_day(counter)

    clients = [owner, second_owner, removed_owner, counter]
    assert [count_messages(mailbox, client) for client in clients] == [1, 1, 0, 0]


def test_html_email_escapes_user_text(mailbox, owner):
    record_cash_movement(owner, "out", "50.00", reason="<b>Milk</b>")

    close_day(owner)

    assert "&lt;b&gt;Milk&lt;/b&gt;" in read_body(mailbox, owner, "html")


def test_close_without_redis_is_emailed_by_scheduled_run(settings, mailbox, owner):
    with start_api(settings, redis_url=f"redis://{LOOPBACK_HOST}:{find_free_port()}") as api:
        response = api.post_as(owner, "/day-closes", build_close_request())
    assert (response.status_code, count_messages(mailbox, owner)) == (201, 0)

    send_pending_summary_emails()

    assert count_messages(mailbox, owner) == 1


def test_close_without_smtp_is_emailed_by_scheduled_run(mailbox, owner):
    with patch.object(tasks, "send_mail", side_effect=ConnectionRefusedError):
        close_day(owner)

    send_pending_summary_emails()

    assert count_messages(mailbox, owner) == 1


def test_concurrent_runs_send_one_email(mailbox, owner):
    with patch.object(send_pending_summary_emails, "delay"):
        close_day(owner)

    run_concurrently([send_pending_summary_emails] * 4)

    assert count_messages(mailbox, owner) == 1


@pytest.mark.parametrize(("reply_code", "expected_count"), [(450, 1), (550, 0)])
def test_only_temporary_refusal_is_retried(mailbox, owner, reply_code, expected_count):
    refusal = SMTPRecipientsRefused({owner.member.email: (reply_code, b"Refused")})
    with patch.object(tasks, "send_mail", side_effect=refusal):
        close_day(owner)

    send_pending_summary_emails()

    assert count_messages(mailbox, owner) == expected_count
