"""Keyset pagination of lists, newest first.

The key is `(created_at, id)`, which no edit changes, so a client that writes while it pages sees
each row once.
"""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, select, tuple_

from margent.core.database import db
from margent.core.errors import InvalidInputError
from margent.core.schemas import RequestSchema, RequestTimestamp, ResponseSchema

MAX_PAGE_SIZE = 500
PAGE_KEY_ADAPTER: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[RequestTimestamp, UUID])

ResultT = TypeVar("ResultT")


class PageQuery(RequestSchema):
    cursor: str | None = Field(default=None, max_length=200)
    """The `nextCursor` of the previous page."""
    limit: int = Field(default=100, ge=1, le=MAX_PAGE_SIZE)
    updated_after: RequestTimestamp | None = None
    """Return only what was created or changed after this time."""


class PageResponse(ResponseSchema, Generic[ResultT]):
    results: list[ResultT]
    next_cursor: str | None
    """Null on the last page."""


@dataclass(frozen=True)
class Page:
    results: Sequence[Any]
    next_cursor: str | None


def select_page(
    model: type[Any], query: PageQuery, conditions: Sequence[ColumnElement[bool]]
) -> Page:
    """Return the page that `query` names, of the rows of `model` that meet `conditions`.

    `model` must have the columns `id`, `created_at` and `updated_at`.
    """
    statement = select(model).where(*conditions).order_by(model.created_at.desc(), model.id.desc())
    if query.updated_after:
        statement = statement.where(model.updated_at > query.updated_after)
    if query.cursor:
        last_key = _decode_cursor(query.cursor)
        statement = statement.where(tuple_(model.created_at, model.id) < last_key)

    rows = db.session.scalars(statement.limit(query.limit + 1)).all()
    if len(rows) <= query.limit:
        return Page(rows, next_cursor=None)
    last_row = rows[query.limit - 1]
    return Page(rows[: query.limit], _encode_cursor((last_row.created_at, last_row.id)))


def _encode_cursor(key: tuple[datetime, UUID]) -> str:
    return urlsafe_b64encode(PAGE_KEY_ADAPTER.dump_json(key)).decode()


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return PAGE_KEY_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError(f"cursor must be a nextCursor value, got {cursor!r}") from error
