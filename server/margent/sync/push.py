"""Application of a device's changes."""

import logging
from datetime import UTC, datetime
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.exc import DataError, IntegrityError

from margent.accounts.models import User
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.core.errors import ApiError, InvalidInputError, convert_validation_error
from margent.core.schemas import ErrorResponse
from margent.sync.entities import ENTITIES
from margent.sync.lookup import find_record, get_merge_target, get_record, require_not_purged
from margent.sync.models import AppliedChange, DeviceClock
from margent.sync.records import Edit, lock_user
from margent.sync.schemas import Change, ChangeResult, SyncRequest

UNIX_EPOCH = datetime.fromtimestamp(0, UTC)

logger = logging.getLogger(__name__)


def push_changes(user: User, request: SyncRequest) -> list[ChangeResult]:
    """Apply `request.changes` in order, each at most once, and commit."""
    received_at = get_current_time()
    lock_user(user.id)
    clock = _get_device_clock(user.id, request.device_id)
    applied_ids = _find_applied_ids(user.id, request.changes)

    results = []
    for change in request.changes:
        if change.id in applied_ids:
            results.append(ChangeResult(id=change.id, status="applied"))
            continue
        clock.min_edited_at = compute_edit_time(
            change.created_at, request.sent_at, received_at, clock.min_edited_at
        )
        result = _try_change(user, change, Edit(clock.min_edited_at, request.device_id))
        if result.status == "applied":
            applied_ids.add(change.id)
        results.append(result)

    if not request.has_more_changes:
        clock.min_edited_at = max(clock.min_edited_at, received_at)
    db.session.commit()
    return results


def compute_edit_time(
    created_at: datetime, sent_at: datetime, received_at: datetime, min_edited_at: datetime
) -> datetime:
    """Convert `created_at` from the device's clock, on which `sent_at` was read, to the server's.

    The result is not after `received_at` and not before `min_edited_at`, which keeps one device's
    changes in order even if its clock was set between them.
    """
    age = sent_at - min(created_at, sent_at)
    return received_at - min(age, received_at - min_edited_at)


def _get_device_clock(user_id: UUID, device_id: str) -> DeviceClock:
    clock = db.session.get(DeviceClock, (user_id, device_id))
    if clock is None:
        clock = DeviceClock(user_id=user_id, device_id=device_id, min_edited_at=UNIX_EPOCH)
        db.session.add(clock)
    return clock


def _find_applied_ids(user_id: UUID, changes: list[Change]) -> set[UUID]:
    if not changes:
        return set()
    statement = select(AppliedChange.id).where(
        AppliedChange.user_id == user_id, AppliedChange.id.in_(change.id for change in changes)
    )
    return set(db.session.scalars(statement))


def _try_change(user: User, change: Change, edit: Edit) -> ChangeResult:
    """Apply `change` in a savepoint, so that its failure leaves the other changes intact."""
    try:
        with db.session.begin_nested():
            _apply_change(user, change, edit)
            db.session.add(AppliedChange(user_id=user.id, id=change.id))
    except ApiError as error:
        return _reject_change(change, error)
    except ValidationError as error:
        return _reject_change(change, convert_validation_error(error))
    except (DataError, IntegrityError):
        logger.warning("The database refused change %s of entity %r", change.id, change.entity)
        return _reject_change(change, InvalidInputError("payload violates a database constraint"))
    return ChangeResult(id=change.id, status="applied")


def _reject_change(change: Change, error: ApiError) -> ChangeResult:
    details = ErrorResponse(code=error.code, message=error.message)
    return ChangeResult(id=change.id, status="rejected", error=details)


def _apply_change(user: User, change: Change, edit: Edit) -> None:
    entity = ENTITIES.get(change.entity)
    if entity is None:
        raise InvalidInputError(f"entity must be one of {list(ENTITIES)}, got {change.entity!r}")

    if change.op == "create" and entity.create:
        fields = entity.create.schema.model_validate(change.payload)
        # After a backup is restored, several devices upload the same record.
        if find_record(entity.model, user.id, change.entity_id) is None:
            require_not_purged(entity.model, user.id, change.entity_id)
            entity.create.apply(user, change.entity_id, fields, edit)
    elif change.op == "update" and entity.update:
        fields = entity.update.schema.model_validate(change.payload)
        record = get_merge_target(get_record(entity.model, user.id, change.entity_id))
        entity.update.apply(record, fields, edit)
    elif change.op == "delete" and entity.delete:
        # A delete is not redirected to a merge target, and succeeds for an absent record.
        if existing_record := find_record(entity.model, user.id, change.entity_id):
            entity.delete(existing_record, edit)
    else:
        raise InvalidInputError(f"op {change.op!r} is not allowed for entity {change.entity!r}")
