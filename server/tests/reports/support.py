import csv
import io

from tests.support.client import read_success
from tests.support.dates import FRIDAY, THURSDAY

BOTH_DAYS = {"startDate": THURSDAY, "endDate": FRIDAY}


def get_report(client, name, **query):
    return read_success(client.get(f"/reports/{name}", **query))


def get_summary(client, **query):
    return read_success(client.get("/sales-summary", **query))


def export_report(client, name, **query):
    response = client.get(f"/reports/{name}/export", **query)
    assert response.status_code == 200, response.text
    return list(csv.reader(io.StringIO(response.data.decode("utf-8-sig"))))


def list_cells(report, *keys):
    return [tuple(row[key] for key in keys) for row in report["items"]]
