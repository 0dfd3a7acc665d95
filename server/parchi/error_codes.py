from enum import StrEnum, auto


class ErrorCode(StrEnum):
    """Identifies the cause of an error. The JSON value is the lower-case name."""

    # Any request
    VALIDATION_FAILED = auto()
    BAD_REQUEST = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    BODY_TOO_LARGE = auto()
    LIMIT_EXCEEDED = auto()
    RATE_LIMITED = auto()
    IDEMPOTENCY_KEY_REUSED = auto()
    DUPLICATE_ID = auto()
    DUPLICATE_NAME = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()

    # Accounts, members and synchronization
    INVALID_TOKEN = auto()
    INVALID_CODE = auto()
    EMAIL_LOCKED = auto()
    OUTLET_FORBIDDEN = auto()
    ROLE_FORBIDDEN = auto()
    INVALID_JOIN_CODE = auto()
    LAST_OWNER = auto()
    CURSOR_EXPIRED = auto()

    # Menu and tables
    ITEM_UNAVAILABLE = auto()
    INVALID_OPTIONS = auto()
    CATEGORY_NOT_EMPTY = auto()
    TABLE_HAS_ORDER = auto()
    TABLE_DELETED = auto()
    IMPORT_FILE_INVALID = auto()
    IMPORT_ROWS_INVALID = auto()

    # Orders and KOTs
    ORDER_CLOSED = auto()
    ORDER_BILLED = auto()
    ORDER_HAS_SENT_LINES = auto()
    STALE_WRITE = auto()
    LINE_ALREADY_SENT = auto()
    LINE_NOT_SENT = auto()
    LINE_ALREADY_CANCELLED = auto()
    LINE_MOVED = auto()
    QTY_EXCEEDS_LINE = auto()
    VERSION_CONFLICT = auto()
    PRINT_NOT_CLAIMABLE = auto()

    # Billing
    ORDER_EMPTY = auto()
    UNSENT_LINES = auto()
    TOTAL_CHANGED = auto()
    DISCOUNT_EXCEEDS_SUBTOTAL = auto()
    DISCOUNT_LIMIT_EXCEEDED = auto()
    BILL_ALREADY_SETTLED = auto()
    BILL_NOT_SETTLED = auto()
    BILL_VOID = auto()
    PAYMENT_SHORTFALL = auto()
    PAYMENT_EXCEEDS_TOTAL = auto()

    # Day close
    DAY_ALREADY_CLOSED = auto()
    DAY_NOT_STARTED = auto()
