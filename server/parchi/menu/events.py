from parchi.menu.models import Category, MenuItem, OptionGroup, Station
from parchi.menu.schemas import (
    CategoryResponse,
    MenuItemResponse,
    OptionGroupResponse,
    StationResponse,
)
from parchi.outlets.events import publish_record
from parchi.outlets.write_log import EventType
from parchi.schemas import RecordResponse

MenuRecord = Station | Category | OptionGroup | MenuItem

SCHEMA_BY_MODEL: dict[type[MenuRecord], type[RecordResponse]] = {
    Station: StationResponse,
    Category: CategoryResponse,
    OptionGroup: OptionGroupResponse,
    MenuItem: MenuItemResponse,
}


def publish_menu_record(record: MenuRecord) -> None:
    publish_record(EventType.MENU_UPDATED, record, SCHEMA_BY_MODEL[type(record)])
