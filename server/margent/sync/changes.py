"""Validation of changes and dispatch to the rules of their entity."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import any_, func, insert, select

from margent.accounts.models import User
from margent.core.database import bind_id_array, db
from margent.core.errors import InvalidInputError, NotFoundError
from margent.core.schemas import RequestSchema
from margent.review.schemas import ReviewLogCreate
from margent.sync.entities import ENTITIES, RecordKey
from margent.sync.lookup import find_record, get_merge_target, get_record
from margent.sync.models import AppliedChange, SyncedRecord, Tombstone
from margent.sync.records import Edit
from margent.sync.schemas import Change


@dataclass(frozen=True)
class TimedChange:
    change: Change
    edit: Edit


def apply_changes(user: User, timed_changes: list[TimedChange]) -> None:
    """Apply `timed_changes` in order and record their ids. Raises at the first that fails."""
    changes = [timed_change.change for timed_change in timed_changes]
    payloads = [_validate_payload(change) for change in changes]
    stored_records = _load_affected_records(user.id, changes, payloads)
    _require_no_purged_creates(user.id, changes)

    for timed_change, payload in zip(timed_changes, payloads, strict=True):
        change = timed_change.change
        # After a backup is restored, several devices create the same record.
        if change.op != "create" or (change.entity, change.entity_id) not in stored_records:
            _apply_change(user, change, payload, timed_change.edit)
    change_ids = func.unnest(bind_id_array(change.id for change in changes))
    db.session.execute(insert(AppliedChange).values(user_id=user.id, id=change_ids).inline())


def _validate_payload(change: Change) -> RequestSchema | None:
    entity = ENTITIES.get(change.entity)
    if entity is None:
        raise InvalidInputError(f"entity must be one of {list(ENTITIES)}, got {change.entity!r}")
    if change.op == "create" and entity.create:
        return entity.create.schema.model_validate(change.payload)
    if change.op == "update" and entity.update:
        return entity.update.schema.model_validate(change.payload)
    if change.op == "delete" and entity.delete:
        return None
    raise InvalidInputError(f"op {change.op!r} is not allowed for entity {change.entity!r}")


def _apply_change(user: User, change: Change, payload: RequestSchema | None, edit: Edit) -> None:
    entity = ENTITIES[change.entity]
    if change.op == "create" and entity.create:
        entity.create.apply(user, change.entity_id, payload, edit)
    elif change.op == "update" and entity.update:
        record = get_merge_target(get_record(entity.model, user.id, change.entity_id))
        entity.update.apply(record, payload, edit)
    elif change.op == "delete" and entity.delete:
        # A delete is not redirected to a merge target, and succeeds for an absent record.
        existing_record = find_record(entity.model, user.id, change.entity_id)
        if existing_record is not None:
            entity.delete(existing_record, edit)


def _load_affected_records(
    user_id: UUID, changes: list[Change], payloads: list[RequestSchema | None]
) -> dict[RecordKey, SyncedRecord]:
    """Load the targets of `changes` and the cards of their grades, with one query per entity.

    While the result is referenced, `find_record` returns these records without a query.
    """
    ids_by_entity: dict[str, list[UUID]] = defaultdict(list)
    for change, payload in zip(changes, payloads, strict=True):
        ids_by_entity[change.entity].append(change.entity_id)
        if isinstance(payload, ReviewLogCreate):
            ids_by_entity["reviewCard"].append(payload.highlight_id)

    records: dict[RecordKey, SyncedRecord] = {}
    for name, record_ids in ids_by_entity.items():
        model = ENTITIES[name].model
        statement = select(model).where(
            model.user_id == user_id, model.id == any_(bind_id_array(record_ids))
        )
        records |= {(name, record.id): record for record in db.session.scalars(statement)}
    return records


def _require_no_purged_creates(user_id: UUID, changes: list[Change]) -> None:
    creates = [change for change in changes if change.op == "create"]
    if not creates:
        return
    purged_id = db.session.scalar(
        select(Tombstone.entity_id).where(
            Tombstone.user_id == user_id,
            Tombstone.entity.in_({change.entity for change in creates}),
            Tombstone.entity_id == any_(bind_id_array(change.entity_id for change in creates)),
        )
    )
    if purged_id is not None:
        raise NotFoundError(f"The record with id {purged_id} was purged", code="gone")
