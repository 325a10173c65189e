"""Creation and removal of PostgreSQL databases and Redis keys for development and tests."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from redis import Redis, RedisError
from sqlalchemy import make_url


def check_connections(database_url: str, redis_url: str) -> None:
    """Exit with one line that names the variable to set if either server is unreachable."""
    try:
        _connect_to_server(database_url).close()
    except psycopg.OperationalError:
        address = make_url(database_url).render_as_string()
        raise SystemExit(f"Cannot connect to PostgreSQL at {address}; set DATABASE_URL.") from None
    try:
        Redis.from_url(redis_url).ping()
    except RedisError:
        address = make_url(redis_url).render_as_string()
        raise SystemExit(f"Cannot connect to Redis at {address}; set REDIS_URL.") from None


def create_database(database_url: str) -> None:
    """Create the database named in `database_url` unless it exists."""
    name = str(make_url(database_url).database)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(str(make_url(database_url).database))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def create_alembic_config(database_url: str) -> Config:
    config_path = Path(__file__).parents[1] / "alembic.ini"
    return Config(config_path, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def delete_redis_keys(redis_url: str, key_prefix: str) -> None:
    redis = Redis.from_url(redis_url)
    for key in redis.scan_iter(f"{key_prefix}*", count=1000):
        redis.delete(key)


@contextmanager
def use_temporary_storage() -> Iterator[None]:
    """Point the environment at a new database, Redis key prefix and file directory."""
    name = f"margent_test_{secrets.token_hex(4)}"
    url = make_url(os.environ["DATABASE_URL"]).set(database=name)
    database_url = url.render_as_string(hide_password=False)
    create_database(database_url)
    try:
        with TemporaryDirectory(prefix=name) as file_directory:
            os.environ.update(
                DATABASE_URL=database_url,
                REDIS_KEY_PREFIX=f"{name}:",
                FILE_DIRECTORY=file_directory,
            )
            yield
    finally:
        drop_database(database_url)
        delete_redis_keys(os.environ["REDIS_URL"], f"{name}:")


def _connect_to_server(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
    )
