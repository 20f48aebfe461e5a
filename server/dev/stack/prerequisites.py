"""Checks that PostgreSQL and Redis are reachable, and prepares their databases."""

import sys
from urllib.parse import urlsplit

import psycopg
import redis
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_SECONDS = 5


def prepare_postgres(database_url: str, *, should_reset: bool) -> None:
    """Create the database if it is missing. With `should_reset`, drop it first."""
    database_name = str(conninfo_to_dict(database_url)["dbname"])
    identifier = sql.Identifier(database_name)
    with connect_to_postgres(database_url) as connection:
        if should_reset:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
        if connection.execute("SELECT FROM pg_database WHERE datname = %s", [database_name]).rowcount == 0:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))


def connect_to_postgres(database_url: str) -> psycopg.Connection:
    """Connect to the server's maintenance database, or exit with an explanation."""
    try:
        return psycopg.connect(
            database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        )
    except psycopg.OperationalError as error:
        sys.exit(format_connection_error("PostgreSQL", "DATABASE_URL", database_url, error))


def connect_to_redis(redis_url: str) -> redis.Redis:
    """Connect to Redis, or exit with an explanation."""
    client = redis.Redis.from_url(redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        client.ping()
    except redis.RedisError as error:
        sys.exit(format_connection_error("Redis", "REDIS_URL", redis_url, error))
    return client


def format_connection_error(service_name: str, variable_name: str, url: str, error: Exception) -> str:
    address = urlsplit(url).netloc.rpartition("@")[2]
    return f"Cannot connect to {service_name} at {address}. Start it, or set {variable_name} to its address.\n{error}"
