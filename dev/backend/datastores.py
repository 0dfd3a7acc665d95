"""Creates or drops the data stores named by DATABASE_URL, REDIS_URL and REDIS_KEY_PREFIX.

This uses the server's own drivers, because Node's resolve the same URL differently.
"""

import os
import sys
from contextlib import closing

import psycopg2
import redis
from psycopg2 import sql
from psycopg2.extensions import connection, parse_dsn

DATABASE_URL = os.environ["DATABASE_URL"]
DATABASE_NAME = parse_dsn(DATABASE_URL)["dbname"]


def get_first_line(error: Exception) -> str:
    return str(error).splitlines()[0]


def connect_to_postgres() -> connection:
    try:
        postgres = psycopg2.connect(DATABASE_URL, dbname="postgres", connect_timeout=10)
    except psycopg2.OperationalError as error:
        sys.exit(f"PostgreSQL is not available: {get_first_line(error)}")
    postgres.autocommit = True
    return postgres


def connect_to_redis() -> redis.Redis:
    client = redis.Redis.from_url(os.environ["REDIS_URL"], socket_connect_timeout=10)
    try:
        client.ping()
    except redis.RedisError as error:
        sys.exit(f"Redis is not available: {get_first_line(error)}")
    return client


def create_datastores() -> None:
    connect_to_redis().close()
    with closing(connect_to_postgres()) as postgres, postgres.cursor() as cursor:
        cursor.execute("SELECT FROM pg_database WHERE datname = %s", [DATABASE_NAME])
        if cursor.rowcount > 0:
            return
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
        try:
            cursor.execute(statement.format(sql.Identifier(DATABASE_NAME)))
        except psycopg2.Error as error:
            sys.exit(f"PostgreSQL cannot create {DATABASE_NAME}: {get_first_line(error)}")


def drop_datastores() -> None:
    with closing(connect_to_postgres()) as postgres, postgres.cursor() as cursor:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        cursor.execute(statement.format(sql.Identifier(DATABASE_NAME)))
    with connect_to_redis() as client:
        for key in client.scan_iter(f"{os.environ['REDIS_KEY_PREFIX']}*"):
            client.delete(key)


if __name__ == "__main__":
    commands = {"create": create_datastores, "drop": drop_datastores}
    commands[sys.argv[1]]()
