"""All embeddings of a scope as one matrix, which each process caches between searches."""

from contextlib import suppress
from dataclasses import dataclass
from threading import Lock
from typing import cast
from uuid import UUID

import numpy as np
import psycopg
from cachetools import TTLCache
from numpy.typing import NDArray
from sqlalchemy import ColumnElement, SQLColumnExpression, func, select

from margent.accounts.models import User
from margent.core.database import db
from margent.search.embedder import FloatArray
from margent.search.models import IndexCursor, Passage
from margent.search.vector_store import PassageScope, build_id_condition, parse_embedding_rows

MAX_CACHE_BYTE_COUNT = 256 * 2**20
CACHE_TTL_SECONDS = 15 * 60
# PostgreSQL's int8send writes big-endian integers.
PASSAGE_ID_TYPE = ">i8"


@dataclass(frozen=True)
class EmbeddingMatrix:
    passage_ids: NDArray[np.int64]
    rows: NDArray[np.int8]

    def find_nearest_ids(self, vector: FloatArray, limit: int) -> list[int]:
        # Unlike the @ operator, einsum does not make a float copy of all the rows.
        similarities = np.einsum("ij,j->i", self.rows, vector)
        return cast(list[int], self.passage_ids[np.argsort(-similarities)[:limit]].tolist())


@dataclass(frozen=True)
class CacheEntry:
    matrix: EmbeddingMatrix
    revisions: tuple[int, ...]
    """Those of the library and of its index. While they are unchanged, so are the passages."""


_cache: TTLCache[PassageScope, CacheEntry] = TTLCache(
    MAX_CACHE_BYTE_COUNT, CACHE_TTL_SECONDS, getsizeof=lambda entry: entry.matrix.rows.nbytes
)
_cache_lock = Lock()


def load_embedding_matrix(scope: PassageScope) -> EmbeddingMatrix:
    """Return the current embeddings in `scope`, reading only those that are not cached."""
    revisions = _read_revisions(scope.user_id)
    with _cache_lock:
        entry = _cache.get(scope)
    if entry and entry.revisions == revisions:
        return entry.matrix

    condition = scope.build_condition()
    matrix = _refresh_matrix(entry.matrix, condition) if entry else _read_matrix(condition)
    # The cache raises ValueError for a matrix above MAX_CACHE_BYTE_COUNT.
    with _cache_lock, suppress(ValueError):
        _cache[scope] = CacheEntry(matrix, revisions)
    return matrix


def _read_revisions(user_id: UUID) -> tuple[int, ...]:
    statement = select(User.last_revision, IndexCursor.revision).join_from(User, IndexCursor)
    return tuple(db.session.execute(statement.where(User.id == user_id)).first() or ())


def _refresh_matrix(matrix: EmbeddingMatrix, condition: ColumnElement[bool]) -> EmbeddingMatrix:
    """A passage is never updated, so a row of `matrix` is current while its id is selected."""
    [id_bytes] = _concatenate_columns(condition, func.int8send(Passage.id))
    current_ids = np.frombuffer(id_bytes, PASSAGE_ID_TYPE)
    is_current = np.isin(matrix.passage_ids, current_ids)
    missing_ids = current_ids[~np.isin(current_ids, matrix.passage_ids)]
    if is_current.all() and len(missing_ids) == 0:
        return matrix

    addition = _read_matrix(build_id_condition(missing_ids.tolist()))
    return EmbeddingMatrix(
        np.concatenate([matrix.passage_ids[is_current], addition.passage_ids]),
        np.concatenate([matrix.rows[is_current], addition.rows]),
    )


def _read_matrix(condition: ColumnElement[bool]) -> EmbeddingMatrix:
    id_bytes, row_bytes = _concatenate_columns(
        condition, func.int8send(Passage.id), Passage.embedding
    )
    return EmbeddingMatrix(
        np.frombuffer(id_bytes, PASSAGE_ID_TYPE), parse_embedding_rows(row_bytes)
    )


def _concatenate_columns(
    condition: ColumnElement[bool], *columns: SQLColumnExpression[bytes]
) -> list[bytes]:
    """Read each of `columns` as one binary value, which is far faster than row by row."""
    statement = select(*(func.string_agg(column, b"") for column in columns)).where(condition)
    compiled = statement.compile(db.engine, compile_kwargs={"render_postcompile": True})
    # SQLAlchemy requests results as text, in which each byte takes two hexadecimal digits.
    connection = cast(psycopg.Connection, db.session.connection().connection.driver_connection)
    [values] = connection.execute(str(compiled), compiled.params, binary=True)
    return [value or b"" for value in values]
