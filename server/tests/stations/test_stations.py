from parchi.menu.limits import MAX_STATIONS_PER_OUTLET
from parchi.menu.models import Category
from parchi.printing.models import Printer
from tests.support.client import read_error, read_success


def test_created_station_is_listed(owner, kitchen):
    station = read_success(owner.post("/stations", {"name": "Tandoor"}))

    assert read_success(kitchen.get("/stations"))["items"] == [station]


def test_name_is_unique(owner, bar):
    assert read_error(owner.post("/stations", {"name": bar.name})) == (422, "duplicate_name")


def test_station_is_renamed(owner, bar):
    assert read_success(owner.patch(f"/stations/{bar.id}", {"name": "BAR"}))["name"] == "BAR"


def test_station_count_is_limited(owner, outlet):
    for index in range(MAX_STATIONS_PER_OUTLET):
        outlet.create_station(f"Station {index}")

    assert read_error(owner.post("/stations", {"name": "Bar"})) == (422, "limit_exceeded")


def test_deletion_clears_the_station_from_categories(owner, outlet, bar):
    category = outlet.create_category("Beer", station_id=bar.id)

    read_success(owner.delete(f"/stations/{bar.id}"))

    assert outlet.get_row(Category, category.id).station_id is None


def test_deletion_clears_the_station_from_printers(owner, outlet, bar):
    printer = outlet.create_printer(station_id=bar.id)

    read_success(owner.delete(f"/stations/{bar.id}"))

    assert outlet.get_row(Printer, printer.id).station_id is None


def test_deletion_publishes_only_the_affected_records(owner, outlet, bar):
    outlet.create_category("Beer", station_id=bar.id)
    outlet.create_printer("Bar printer", station_id=bar.id)
    outlet.create_printer("Kitchen printer")

    read_success(owner.delete(f"/stations/{bar.id}"))

    names = [event["record"]["name"] for event in outlet.get_last_events()]
    assert names == ["Beer", "Bar printer", "Bar"]
