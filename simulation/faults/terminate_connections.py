"""Terminates the other client connections to one database, and prints their count."""

import sys
from contextlib import closing

import psycopg2

TERMINATE_STATEMENT = """
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database()
      AND backend_type = 'client backend'
      AND pid <> pg_backend_pid()
"""


def terminate_connections(database_url: str) -> int:
    with closing(psycopg2.connect(database_url)) as connection, connection.cursor() as cursor:
        cursor.execute(TERMINATE_STATEMENT)
        return cursor.rowcount


if __name__ == "__main__":
    sys.stdout.write(f"{terminate_connections(sys.argv[1])}\n")
