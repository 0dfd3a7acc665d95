import os
from contextlib import contextmanager
from uuid import uuid4

from redis import Redis
from sqlalchemy import NullPool, create_engine, make_url, text

# Any database on the PostgreSQL server that the tests may create their own databases on.
POSTGRES_URL = make_url(os.environ.get("TEST_DATABASE_URL", "postgresql:///postgres"))
REDIS_URL = os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379/15")


def execute_admin_statement(statement):
    url = POSTGRES_URL.set(drivername="postgresql+psycopg2")
    engine = create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text(statement))


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database, and drop it afterwards."""
    database_name = f"parchi_test_{uuid4().hex}"
    execute_admin_statement(f"CREATE DATABASE {database_name} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        yield POSTGRES_URL.set(database=database_name).render_as_string(hide_password=False)
    finally:
        execute_admin_statement(f"DROP DATABASE {database_name} WITH (FORCE)")


@contextmanager
def create_redis_key_prefix():
    """Yield an unused key prefix, and delete its keys afterwards."""
    key_prefix = f"parchi-test-{uuid4().hex}:"
    try:
        yield key_prefix
    finally:
        with Redis.from_url(REDIS_URL) as redis:
            for key in redis.scan_iter(f"{key_prefix}*"):
                redis.delete(key)
