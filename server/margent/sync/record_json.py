"""Encoding of pulled records as JSON.

PostgreSQL encodes the rows, which is several times faster than loading them into their response
schemas. The schemas still define the fields.
"""

from collections.abc import Iterable
from typing import Any, NamedTuple
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, DateTime, Executable, Text, func, select

from margent.sync.entities import Entity
from margent.sync.schemas import SyncResponse

# The `to_char` pattern that equals `margent.core.schemas.format_timestamp`.
TIMESTAMP_PATTERN = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


class EncodedRecord(NamedTuple):
    entity: str
    entity_id: UUID
    data_json: str = "null"


def select_encoded_rows(entity: Entity, condition: ColumnElement[bool]) -> Executable:
    """Select the id and the JSON text of each row of `entity` that matches `condition`."""
    columns = [
        _format_column(getattr(entity.model, name)).label(to_camel(name))
        for name in entity.response_schema.model_fields
    ]
    rows = select(*columns).where(condition).subquery()
    return select(rows.c.id, func.row_to_json(rows.table_valued()).cast(Text))


def encode_response(response: SyncResponse, encoded_records: Iterable[EncodedRecord]) -> str:
    """Return `response` as JSON text, with `encoded_records` appended to its `records`."""
    records = [record.model_dump_json() for record in response.records]
    records += [
        f'{{"entity":"{entity}","entityId":"{entity_id}","data":{data_json}}}'
        for entity, entity_id, data_json in encoded_records
    ]
    other_members = response.model_dump_json(exclude={"records"})[1:-1]
    return f'{{{other_members},"records":[{",".join(records)}]}}'


def _format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone("UTC", column), TIMESTAMP_PATTERN)
    return column
