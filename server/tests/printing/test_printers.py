import pytest

from parchi import limits
from tests.support.client import list_invalid_fields, read_error

PRINTER_FIELDS = {"name": "Kitchen", "host": "127.0.0.1", "role": "kitchen"}


def test_port_defaults_to_9100(owner):
    assert owner.post("/printers", PRINTER_FIELDS).json["port"] == 9100


@pytest.mark.parametrize(("field", "value"), [("host", "not a host"), ("port", 65536)])
def test_invalid_address_error_names_the_field(owner, field, value):
    response = owner.post("/printers", PRINTER_FIELDS | {field: value})

    assert list_invalid_fields(response) == [field]


def test_address_change_resets_last_status(owner, printer):
    owner.post(f"/printers/{printer.id}/status", {"status": "unreachable"})

    assert owner.patch(f"/printers/{printer.id}", {"port": 9101}).json["lastStatus"] == "unknown"


def test_required_field_cannot_be_set_to_null(owner, printer):
    response = owner.patch(f"/printers/{printer.id}", {"name": None})

    assert read_error(response) == (422, "validation_failed")


def test_deleted_printer_is_not_listed(owner, printer):
    owner.delete(f"/printers/{printer.id}")

    assert owner.get("/printers").json["items"] == []


def test_printer_count_is_limited(outlet, owner):
    for index in range(limits.MAX_PRINTERS_PER_OUTLET):
        outlet.create_printer(f"Printer {index}")

    assert read_error(owner.post("/printers", PRINTER_FIELDS)) == (422, "limit_exceeded")
