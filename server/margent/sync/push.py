"""Application of the changes in one request, each at most once."""

import logging
from datetime import datetime
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import any_, select
from sqlalchemy.exc import DataError, IntegrityError

from margent.accounts.models import User
from margent.core.clock import get_current_time
from margent.core.database import bind_id_array, db
from margent.core.errors import ApiError, InvalidInputError, convert_validation_error
from margent.core.schemas import ErrorResponse
from margent.sync.changes import TimedChange, apply_changes
from margent.sync.device_clocks import advance_device_clock, read_device_clock
from margent.sync.models import AppliedChange
from margent.sync.records import Edit, lock_user
from margent.sync.schemas import Change, ChangeResult, SyncRequest

logger = logging.getLogger(__name__)


def push_changes(user: User, request: SyncRequest) -> list[ChangeResult]:
    """Apply `request.changes` in order and commit. A change that fails leaves the others intact."""
    received_at = get_current_time()
    timed_changes = _assign_edit_times(user.id, request, received_at) if request.changes else []
    errors = _apply_valid_changes(user, timed_changes)

    edit_times = [timed_change.edit.time for timed_change in timed_changes]
    if not request.has_more_changes:
        edit_times.append(received_at)
    if edit_times:
        advance_device_clock(user.id, request.device_id, max(edit_times))
    db.session.commit()
    return [_build_result(change, errors.get(change.id)) for change in request.changes]


def compute_edit_time(
    created_at: datetime, sent_at: datetime, received_at: datetime, min_edited_at: datetime
) -> datetime:
    """Convert `created_at` from the device's clock, on which `sent_at` was read, to the server's.

    The result is not after `received_at` and not before `min_edited_at`, which keeps one device's
    changes in order even if its clock was set between them.
    """
    age = sent_at - min(created_at, sent_at)
    return received_at - min(age, received_at - min_edited_at)


def _assign_edit_times(
    user_id: UUID, request: SyncRequest, received_at: datetime
) -> list[TimedChange]:
    """Lock the user, and return the unapplied changes of `request` with their edit times."""
    lock_user(user_id)
    edited_at = read_device_clock(user_id, request.device_id)
    timed_changes = []
    for change in _select_unapplied_changes(user_id, request.changes):
        edited_at = compute_edit_time(change.created_at, request.sent_at, received_at, edited_at)
        timed_changes.append(TimedChange(change, Edit(edited_at, request.device_id)))
    return timed_changes


def _select_unapplied_changes(user_id: UUID, changes: list[Change]) -> list[Change]:
    changes_by_id = {change.id: change for change in changes}
    statement = select(AppliedChange.id).where(
        AppliedChange.user_id == user_id, AppliedChange.id == any_(bind_id_array(changes_by_id))
    )
    applied_ids = set(db.session.scalars(statement))
    return [change for change in changes_by_id.values() if change.id not in applied_ids]


def _apply_valid_changes(user: User, timed_changes: list[TimedChange]) -> dict[UUID, ApiError]:
    """Apply the changes that can be applied, and return the errors of the others by change id.

    One savepoint for the whole batch needs far fewer statements. Only if that fails does each
    change get its own.
    """
    if not timed_changes or _apply_in_savepoint(user, timed_changes) is None:
        return {}
    return {
        timed_change.change.id: error
        for timed_change in timed_changes
        if (error := _apply_in_savepoint(user, [timed_change]))
    }


def _apply_in_savepoint(user: User, timed_changes: list[TimedChange]) -> ApiError | None:
    try:
        with db.session.begin_nested():
            apply_changes(user, timed_changes)
    except ApiError as error:
        return error
    except ValidationError as error:
        return convert_validation_error(error)
    except (DataError, IntegrityError) as error:
        logger.warning("The database refused a change: %s", type(error.orig).__name__)
        return InvalidInputError("payload violates a database constraint")
    return None


def _build_result(change: Change, error: ApiError | None) -> ChangeResult:
    if error is None:
        return ChangeResult(id=change.id, status="applied")
    return ChangeResult(id=change.id, status="rejected", error=ErrorResponse.model_validate(error))
