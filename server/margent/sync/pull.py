"""Reading the records that a device lacks.

The statements are built once, with bound parameters, because every sync runs them.
"""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    bindparam,
    func,
    literal,
    select,
    union_all,
)

from margent.core.database import db
from margent.library.models import Highlight, Item
from margent.sync.entities import ENTITIES, Entity, RecordKey
from margent.sync.models import SyncedRecord, Tombstone
from margent.sync.record_json import EncodedRecord, select_encoded_rows

MAX_PAGE_RECORD_COUNT = 2000
MAX_PAGE_TEXT_BYTES = 2 * 1024**2

# Every response contains the user's own record, so pages leave it out.
PAGED_ENTITIES = {name: entity for name, entity in ENTITIES.items() if name != "user"}
TOMBSTONE_SOURCE = "tombstone"
TEXT_SIZES: dict[str, ColumnElement[int]] = {
    "item": func.octet_length(Item.annotation),
    "highlight": func.octet_length(Highlight.text)
    + func.octet_length(Highlight.note)
    + func.octet_length(Highlight.anchor),
}


@dataclass(frozen=True)
class Page:
    records: list[EncodedRecord]
    cursor: int


def _match_revision_range(model: type[SyncedRecord | Tombstone]) -> ColumnElement[bool]:
    return (
        (model.user_id == bindparam("user_id"))
        & (model.revision > bindparam("cursor"))
        & (model.revision <= bindparam("end_revision"))
    )


def _build_records_statement(entity: Entity, condition: ColumnElement[bool]) -> Executable:
    return select_encoded_rows(entity, (entity.model.user_id == bindparam("user_id")) & condition)


def _build_sizes_statement() -> Executable:
    """Select the revision, source and text size of the first records in a revision range."""
    models: dict[str, type[SyncedRecord | Tombstone]] = {TOMBSTONE_SOURCE: Tombstone}
    models |= {name: entity.model for name, entity in PAGED_ENTITIES.items()}
    statements = [
        select(model.revision, literal(source), TEXT_SIZES.get(source, literal(0)))
        .where(_match_revision_range(model))
        .order_by(model.revision)
        .limit(MAX_PAGE_RECORD_COUNT)
        for source, model in models.items()
    ]
    return union_all(*statements).order_by("revision").limit(MAX_PAGE_RECORD_COUNT)


SELECT_SIZES = _build_sizes_statement()
SELECT_TOMBSTONES = select(Tombstone.entity, Tombstone.entity_id).where(
    _match_revision_range(Tombstone)
)
SELECT_BY_REVISION = {
    name: _build_records_statement(entity, _match_revision_range(entity.model))
    for name, entity in PAGED_ENTITIES.items()
}
SELECT_BY_ID = {
    name: _build_records_statement(entity, entity.model.id.in_(bindparam("ids", expanding=True)))
    for name, entity in PAGED_ENTITIES.items()
}


def pull_page(user_id: UUID, cursor: int, last_revision: int) -> Page:
    """Return the next records with a revision after `cursor` and up to `last_revision`."""
    if cursor >= last_revision:
        return Page([], last_revision)
    end_revision, sources = _measure_page(user_id, cursor, last_revision)
    parameters = {"user_id": user_id, "cursor": cursor, "end_revision": end_revision}

    records: list[EncodedRecord] = []
    for name, statement in SELECT_BY_REVISION.items():
        if name in sources:
            records += _read_records(name, statement, parameters)
    if TOMBSTONE_SOURCE in sources:
        tombstones = db.session.execute(SELECT_TOMBSTONES, parameters)
        records += [EncodedRecord(name, record_id) for name, record_id in tombstones]
    return Page(records, end_revision)


def load_records(user_id: UUID, keys: Iterable[RecordKey]) -> list[EncodedRecord]:
    """Return the current record for each of `keys`, with null data if it does not exist."""
    ids_by_entity: dict[str, list[UUID]] = defaultdict(list)
    for name, record_id in keys:
        ids_by_entity[name].append(record_id)

    records: list[EncodedRecord] = []
    for name, ids in ids_by_entity.items():
        stored_records = _read_records(name, SELECT_BY_ID[name], {"user_id": user_id, "ids": ids})
        absent_ids = set(ids) - {record.entity_id for record in stored_records}
        records += stored_records
        records += [EncodedRecord(name, record_id) for record_id in absent_ids]
    return records


def _measure_page(user_id: UUID, cursor: int, last_revision: int) -> tuple[int, set[str]]:
    """Return the revision at which the page after `cursor` ends, and the sources of its records."""
    parameters = {"user_id": user_id, "cursor": cursor, "end_revision": last_revision}
    rows = db.session.connection().execute(SELECT_SIZES, parameters).all()
    sources: set[str] = set()
    byte_count = 0
    for record_count, (revision, source, text_size) in enumerate(rows, start=1):
        sources.add(source)
        byte_count += text_size
        if record_count == MAX_PAGE_RECORD_COUNT or byte_count >= MAX_PAGE_TEXT_BYTES:
            return revision, sources
    return last_revision, sources


def _read_records(
    name: str, statement: Executable, parameters: dict[str, Any]
) -> list[EncodedRecord]:
    rows = db.session.connection().execute(statement, parameters).all()
    return [EncodedRecord(name, record_id, data_json) for record_id, data_json in rows]
