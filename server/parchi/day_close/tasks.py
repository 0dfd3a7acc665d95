import logging
from smtplib import SMTPDataError, SMTPRecipientsRefused

from celery import shared_task
from sqlalchemy import select

from parchi.day_close.emails import create_summary_message
from parchi.day_close.models import DayClose, PendingSummaryEmail
from parchi.extensions import db
from parchi.mail import send_mail

FIRST_PERMANENT_REPLY_CODE = 500

logger = logging.getLogger(__name__)


@shared_task
def send_pending_summary_emails() -> None:
    """Empty the outbox. If SMTP is unreachable, the task fails and the schedule repeats it."""
    query = select(PendingSummaryEmail.id).order_by(PendingSummaryEmail.id)
    for email_id in db.session.scalars(query).all():
        send_pending_email(email_id)
        db.session.commit()


def send_pending_email(email_id: int) -> None:
    # The row lock keeps a second worker from sending the same email.
    email = db.session.get(PendingSummaryEmail, email_id, with_for_update={"skip_locked": True})
    if email is None:
        return
    day_close = db.session.get_one(DayClose, email.day_close_id)
    try:
        send_mail(create_summary_message(day_close, email.recipient))
    except (SMTPRecipientsRefused, SMTPDataError) as error:
        reply_code = get_reply_code(error)
        details = {"day_close_id": str(day_close.id), "reply_code": reply_code}
        logger.warning("SMTP server refused a summary email", extra=details)
        if reply_code < FIRST_PERMANENT_REPLY_CODE:
            return
    db.session.delete(email)


def get_reply_code(error: SMTPRecipientsRefused | SMTPDataError) -> int:
    if isinstance(error, SMTPDataError):
        return error.smtp_code
    [(reply_code, _reply_text)] = error.recipients.values()
    return reply_code
