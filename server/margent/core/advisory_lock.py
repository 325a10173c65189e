from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import BigInteger, func, literal, select

from margent.core.database import db


@contextmanager
def try_advisory_lock(resource_id: UUID) -> Iterator[bool]:
    """Yield whether this process acquired the lock on `resource_id`.

    The lock has its own connection: it outlasts the session's commits, and PostgreSQL releases it
    if the process is killed.
    """
    key = literal(int.from_bytes(resource_id.bytes[:8], signed=True), BigInteger)
    with db.engine.begin() as connection:
        yield bool(connection.scalar(select(func.pg_try_advisory_xact_lock(key))))
