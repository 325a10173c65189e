"""Storage of embeddings in PostgreSQL, as one signed byte per dimension."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import get_args
from uuid import UUID

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import BigInteger, ColumnElement, and_, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from margent.core.database import bind_id_array, db
from margent.library.models import Highlight, Item
from margent.search.embedder import FloatArray, get_embedder, normalize_vectors
from margent.search.models import Passage, PassageKind

QUANTIZATION_SCALE = np.iinfo(np.int8).max


@dataclass(frozen=True)
class PassageScope:
    """The passages that one request may read. All belong to `user_id`."""

    user_id: UUID
    kinds: tuple[PassageKind, ...] = get_args(PassageKind)
    item_ids: tuple[UUID, ...] | None = None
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
            condition &= Passage.item_id == any_(bind_id_array(self.item_ids))
        return condition


def encode_embedding(vector: FloatArray) -> bytes:
    return bytes(np.rint(vector * QUANTIZATION_SCALE).astype(np.int8))


def decode_embeddings(embeddings: Sequence[bytes]) -> FloatArray:
    return normalize_vectors(parse_embedding_rows(b"".join(embeddings)))


def parse_embedding_rows(row_bytes: bytes) -> NDArray[np.int8]:
    return np.frombuffer(row_bytes, np.int8).reshape(-1, get_embedder().dimension_count)


def build_id_condition(passage_ids: list[int]) -> ColumnElement[bool]:
    return Passage.id == any_(literal(passage_ids, ARRAY(BigInteger)))


def load_passages(passage_ids: list[int]) -> list[Passage]:
    """Return the passages with `passage_ids`, in the order in which they were indexed."""
    statement = (
        select(Passage)
        .outerjoin(Highlight, Highlight.id == Passage.highlight_id)
        # The index can lag behind the deletion of a highlight.
        .where(Highlight.deleted_at.is_(None))
        .where(build_id_condition(passage_ids))
        .order_by(Passage.id)
    )
    return list(db.session.scalars(statement))
