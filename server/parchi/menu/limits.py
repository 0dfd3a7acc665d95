"""Menu limits. Deleted and archived records do not count; docs/menu.md lists them."""

MAX_STATIONS_PER_OUTLET = 20
MAX_CATEGORIES_PER_OUTLET = 500
MAX_OPTION_GROUPS_PER_OUTLET = 200
MAX_ITEMS_PER_OUTLET = 10_000
