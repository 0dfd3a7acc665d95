from datetime import timedelta

from celery import shared_task
from flask_mail import Message

from parchi.auth.codes import CODE_LIFETIME, issue_code
from parchi.mail import MAIL_RETRY_OPTIONS, send_mail


@shared_task(expires=CODE_LIFETIME.seconds, **MAIL_RETRY_OPTIONS)
def send_sign_in_code(email: str) -> None:
    """Generate the code here, because task arguments reach Redis and the logs."""
    code = issue_code(email)
    body = (
        f"Your Parchi sign-in code is {code}.\n\n"
        f"It works once, for {CODE_LIFETIME // timedelta(minutes=1)} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    send_mail(Message("Your Parchi sign-in code", recipients=[email], body=body))
