from itertools import count
from uuid import uuid4

from tests.support.client import read_success

ADDRESS_NUMBERS = count(1)


def create_email():
    return f"{uuid4().hex}@example.com"


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def create_ip_address():
    """Return a client address that has its own rate-limit counts. Nothing connects to it."""
    return f"2001:db8::{next(ADDRESS_NUMBERS):x}"


class UserClient:
    """Calls the API as a person who signs in by email and has not chosen an outlet."""

    def __init__(self, app, mailbox, email=None, ip_address=None):
        self.client = app.test_client()
        self.client.environ_base["REMOTE_ADDR"] = ip_address or create_ip_address()
        self.mailbox = mailbox
        self.email = email or create_email()
        self.headers = {}

    def request(self, method, path, body=None, idempotency_key=None):
        key_header = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
        return self.client.open(path, method=method, json=body, headers=self.headers | key_header)

    def request_code(self):
        return self.request("POST", "/auth/request-code", {"email": self.email})

    def receive_code(self):
        read_success(self.request_code())
        return self.mailbox.read_latest_code(self.email.lower())

    def verify_code(self, code, idempotency_key=None, **fields):
        body = {"email": self.email, "code": code, **fields}
        return self.request("POST", "/auth/verify", body, idempotency_key)

    def use_token(self, token):
        self.headers["Authorization"] = f"Bearer {token}"

    def sign_in(self):
        session = read_success(self.verify_code(self.receive_code()))
        self.use_token(session["token"])
        return session

    def get_memberships(self):
        return self.request("GET", "/memberships")

    def list_memberships(self):
        return read_success(self.get_memberships())["items"]

    def post_outlet(self, idempotency_key=None, **fields):
        body = {"name": "Spice Route", "taxRate": "5", **fields}
        return self.request("POST", "/outlets", body, idempotency_key)

    def post_join(self, code, **fields):
        return self.request("POST", "/outlets/join", {"code": code, **fields})
