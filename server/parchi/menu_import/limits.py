"""Limits of one imported file."""

MAX_UPLOAD_BYTES = 2 * 1024 * 1024
MAX_UNCOMPRESSED_BYTES = 10 * 1024 * 1024
MAX_ITEM_ROWS = 5000
MAX_WORKSHEETS = 50
MAX_COLUMNS = 50
MAX_TITLE_ROWS = 30

# The worker serves its other requests while it waits for PostgreSQL between batches.
DATABASE_BATCH_SIZE = 100
