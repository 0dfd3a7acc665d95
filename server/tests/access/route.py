import json
import re
from dataclasses import dataclass
from io import BytesIO

PLACEHOLDER_PATTERN = re.compile(r"<(\w+)>")


@dataclass(frozen=True)
class Route:
    """A valid request and the roles that may send it. OutletRecords resolves each <placeholder>."""

    request_line: str
    roles: tuple[str, ...] = ()
    body: dict | None = None
    csv_file: bytes | None = None

    def __str__(self):
        return self.request_line

    def list_placeholders(self):
        return sorted(set(PLACEHOLDER_PATTERN.findall(self.request_line + json.dumps(self.body))))

    def resolve_placeholders(self, get_value):
        text = json.dumps([self.request_line, self.body])
        resolved_text = PLACEHOLDER_PATTERN.sub(lambda match: get_value(match[1]), text)
        request_line, body = json.loads(resolved_text)
        return Route(request_line, self.roles, body, self.csv_file)

    def send_request(self, client, headers=None):
        method, path = self.request_line.split()
        upload = {"data": {"file": (BytesIO(self.csv_file), "menu.csv")}} if self.csv_file else {}
        return client.request(method, path, self.body, headers, buffered=True, **upload)
