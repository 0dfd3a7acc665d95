"""Input limits. Each is above real use; docs/api.md lists them."""

from decimal import Decimal

MAX_BODY_BYTES = 256 * 1024
MAX_NAME_LENGTH = 80
MAX_LABEL_LENGTH = 24
MAX_NOTE_LENGTH = 200
MAX_PARAGRAPH_LENGTH = 300
MAX_QTY = 999
MAX_LINES_PER_ORDER = 500
MAX_OPTIONS_PER_GROUP = 50
MAX_OPTION_GROUPS_PER_ITEM = 10
MAX_OPTIONS_PER_LINE = 50
MAX_PAYMENTS_PER_BILL = 50
MAX_PRINTERS_PER_OUTLET = 20
MAX_TABLES_PER_OUTLET = 500
MAX_PAGE_SIZE = 200
DEFAULT_PAGE_SIZE = 50
MAX_PRICE = Decimal("999999.99")
# Low enough that the sum of a bill's payments fits a NUMERIC(16, 2) column.
MAX_AMOUNT = Decimal("999999999999.99")
# The largest integer that a JavaScript client represents exactly.
MAX_CURSOR = 2**53 - 1
