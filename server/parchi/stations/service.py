"""Station administration. Categories and kitchen printers refer to stations."""

from uuid import UUID

from parchi.extensions import db
from parchi.menu.events import publish_menu_record
from parchi.menu.limits import MAX_STATIONS_PER_OUTLET
from parchi.menu.models import Station
from parchi.menu.queries import list_categories, list_stations
from parchi.outlets.access import get_current_member, get_outlet_record
from parchi.printing.service import list_printers, publish_printer
from parchi.record_rules import check_name_unique, check_record_count


def create_station(name: str) -> Station:
    stations = list_stations()
    check_record_count(len(stations) + 1, MAX_STATIONS_PER_OUTLET, field="name")
    check_name_unique(name, (station.name for station in stations), field="name")
    station = Station(outlet_id=get_current_member().outlet_id, name=name)
    db.session.add(station)
    publish_menu_record(station)
    return station


def rename_station(station_id: UUID, name: str) -> Station:
    station = get_outlet_record(Station, station_id)
    other_names = (other.name for other in list_stations() if other is not station)
    check_name_unique(name, other_names, field="name")
    station.name = name
    publish_menu_record(station)
    return station


def delete_station(station_id: UUID) -> Station:
    station = get_outlet_record(Station, station_id)
    for category in list_categories():
        if category.station_id == station_id:
            category.station_id = None
            publish_menu_record(category)
    for printer in list_printers():
        if printer.station_id == station_id:
            printer.station_id = None
            publish_printer(printer)
    station.deleted = True
    publish_menu_record(station)
    return station
