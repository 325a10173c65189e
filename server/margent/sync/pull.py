"""Reading the records that a device lacks."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any, TypedDict
from uuid import UUID

from sqlalchemy import ColumnElement, func, literal, select, union_all

from margent.core.database import db
from margent.library.models import Highlight, Item
from margent.sync.entities import ENTITIES, RecordKey
from margent.sync.models import Tombstone

MAX_PAGE_RECORD_COUNT = 2000
MAX_PAGE_TEXT_BYTES = 2 * 1024**2

TEXT_SIZES: dict[str, ColumnElement[int]] = {
    "item": func.octet_length(Item.annotation),
    "highlight": func.octet_length(Highlight.text)
    + func.octet_length(Highlight.note)
    + func.octet_length(Highlight.anchor),
}


class RecordFields(TypedDict):
    entity: str
    entity_id: UUID
    data: Any


@dataclass(frozen=True)
class Page:
    records: list[RecordFields]
    cursor: int


def pull_page(user_id: UUID, cursor: int, last_revision: int) -> Page:
    """Return the next records with a revision after `cursor` and up to `last_revision`.

    The user's own record is left out, because every response contains it.
    """
    if cursor >= last_revision:
        return Page([], last_revision)
    end_revision = _find_page_end(user_id, cursor, last_revision)
    records: list[RecordFields] = []
    for name, entity in ENTITIES.items():
        if name != "user":
            in_page = entity.model.revision.between(cursor + 1, end_revision)
            records += _select_records(name, user_id, in_page)
    tombstones = db.session.execute(
        select(Tombstone.entity, Tombstone.entity_id).where(
            Tombstone.user_id == user_id, Tombstone.revision.between(cursor + 1, end_revision)
        )
    )
    records += [_build_absent_record(name, record_id) for name, record_id in tombstones]
    return Page(records, end_revision)


def load_records(user_id: UUID, keys: Iterable[RecordKey]) -> list[RecordFields]:
    """Return the current record for each of `keys`, with `data` None if it does not exist."""
    ids_by_entity: dict[str, set[UUID]] = defaultdict(set)
    for name, record_id in keys:
        ids_by_entity[name].add(record_id)

    records: list[RecordFields] = []
    for name, record_ids in ids_by_entity.items():
        existing_records = _select_records(name, user_id, ENTITIES[name].model.id.in_(record_ids))
        absent_ids = record_ids - {record["entity_id"] for record in existing_records}
        records += existing_records
        records += [_build_absent_record(name, record_id) for record_id in absent_ids]
    return records


def _find_page_end(user_id: UUID, cursor: int, last_revision: int) -> int:
    """Return the revision at which a page that starts after `cursor` reaches a size limit."""
    sources: list[tuple[Any, ColumnElement[int]]] = [
        (entity.model, TEXT_SIZES.get(name, literal(0))) for name, entity in ENTITIES.items()
    ]
    revisions = union_all(
        *(
            select(model.revision, text_size)
            .where(model.user_id == user_id, model.revision.between(cursor + 1, last_revision))
            .order_by(model.revision)
            .limit(MAX_PAGE_RECORD_COUNT)
            for model, text_size in [*sources, (Tombstone, literal(0))]
        )
    )
    rows = db.session.execute(revisions.order_by("revision").limit(MAX_PAGE_RECORD_COUNT))
    byte_count = 0
    for record_count, (revision, text_size) in enumerate(rows, start=1):
        byte_count += text_size
        if record_count == MAX_PAGE_RECORD_COUNT or byte_count >= MAX_PAGE_TEXT_BYTES:
            return int(revision)
    return last_revision


def _select_records(name: str, user_id: UUID, condition: ColumnElement[bool]) -> list[RecordFields]:
    entity = ENTITIES[name]
    columns = [entity.model.__table__.c[field] for field in entity.response_schema.model_fields]
    rows = db.session.execute(select(*columns).where(entity.model.user_id == user_id, condition))
    return [{"entity": name, "entity_id": row.id, "data": row} for row in rows]


def _build_absent_record(name: str, record_id: UUID) -> RecordFields:
    return {"entity": name, "entity_id": record_id, "data": None}
