"""Storage of embeddings in PostgreSQL, as one signed byte per dimension."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import cast, get_args
from uuid import UUID

import numpy as np
import psycopg
from numpy.typing import NDArray
from sqlalchemy import BigInteger, ColumnElement, Uuid, and_, any_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from margent.core.database import db
from margent.library.models import Highlight, Item
from margent.search.embedder import FloatArray, get_embedder, normalize_vectors
from margent.search.models import Passage, PassageKind

QUANTIZATION_SCALE = np.iinfo(np.int8).max


@dataclass(frozen=True)
class PassageScope:
    """The passages that one request may read. All belong to `user_id`."""

    user_id: UUID
    kinds: Sequence[PassageKind] = get_args(PassageKind)
    item_ids: list[UUID] | None = None
    """None selects every item."""

    def build_condition(self) -> ColumnElement[bool]:
        # An item in Trash keeps its passages, so that restoring it needs no indexing.
        deleted_item_ids = select(Item.id).where(
            Item.user_id == self.user_id, Item.deleted_at.is_not(None)
        )
        condition = and_(
            Passage.user_id == self.user_id,
            Passage.kind.in_(self.kinds),
            Passage.model_id == get_embedder().model_id,
            Passage.item_id.not_in(deleted_item_ids.correlate(None)),
        )
        if self.item_ids is not None:
            condition &= Passage.item_id == any_(literal(self.item_ids, ARRAY(Uuid)))
        return condition


@dataclass(frozen=True)
class EmbeddingMatrix:
    passage_ids: NDArray[np.int64]
    rows: NDArray[np.int8]

    def find_nearest_ids(self, vector: FloatArray, limit: int) -> list[int]:
        # Unlike the @ operator, einsum does not make a float copy of all the rows.
        similarities = np.einsum("ij,j->i", self.rows, vector)
        return cast(list[int], self.passage_ids[np.argsort(-similarities)[:limit]].tolist())


def encode_embedding(vector: FloatArray) -> bytes:
    return bytes(np.rint(vector * QUANTIZATION_SCALE).astype(np.int8))


def decode_embeddings(embeddings: Sequence[bytes]) -> FloatArray:
    return normalize_vectors(_parse_rows(b"".join(embeddings)))


def load_embedding_matrix(scope: PassageScope) -> EmbeddingMatrix:
    """Read all embeddings in `scope` as one binary value, which is far faster than row by row."""
    statement = select(
        func.string_agg(func.int8send(Passage.id), b""), func.string_agg(Passage.embedding, b"")
    ).where(scope.build_condition())
    compiled = statement.compile(db.engine, compile_kwargs={"render_postcompile": True})
    # SQLAlchemy requests results as text, in which each byte takes two hexadecimal digits.
    connection = cast(psycopg.Connection, db.session.connection().connection.driver_connection)
    [(id_bytes, row_bytes)] = connection.execute(str(compiled), compiled.params, binary=True)
    return EmbeddingMatrix(np.frombuffer(id_bytes or b"", ">i8"), _parse_rows(row_bytes or b""))


def load_passages(passage_ids: list[int]) -> list[Passage]:
    """Return the passages with `passage_ids`, in the order in which they were indexed."""
    statement = (
        select(Passage)
        .outerjoin(Highlight, Highlight.id == Passage.highlight_id)
        # The index can lag behind the deletion of a highlight.
        .where(Highlight.deleted_at.is_(None))
        .where(Passage.id == any_(literal(passage_ids, ARRAY(BigInteger))))
        .order_by(Passage.id)
    )
    return list(db.session.scalars(statement))


def _parse_rows(row_bytes: bytes) -> NDArray[np.int8]:
    return np.frombuffer(row_bytes, np.int8).reshape(-1, get_embedder().dimension_count)
