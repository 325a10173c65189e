"""Rules for writing review cards and log entries. The caller commits."""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from margent.accounts.models import User
from margent.core.clock import UNIX_EPOCH
from margent.core.database import db
from margent.review.models import INITIAL_EASE, INITIAL_INTERVAL_DAYS, ReviewCard, ReviewLog
from margent.review.schemas import ReviewLogCreate
from margent.sync.lookup import find_record
from margent.sync.records import (
    Edit,
    add_record,
    assign_revision,
    delete_record,
    select_newer_fields,
    update_record,
)


def compute_first_due_time(saved_at: datetime, timezone: str) -> datetime:
    """Return the clock time of `saved_at` on the next date in `timezone`."""
    return (saved_at.astimezone(ZoneInfo(timezone)) + timedelta(days=1)).astimezone(UTC)


def create_card(user: User, highlight_id: UUID, saved_at: datetime) -> None:
    due_at = compute_first_due_time(saved_at, user.timezone)
    add_record(ReviewCard(id=highlight_id, user_id=user.id, due_at=due_at, first_due_at=due_at))


def create_review_log(user: User, log_id: UUID, fields: ReviewLogCreate, edit: Edit) -> None:
    """Store a grade. Its card takes the whole schedule from it, unless it has a later grade."""
    log = ReviewLog(**fields.model_dump(), id=log_id, user_id=user.id, created_at=edit.time)
    # Unlike add_record, this does not flush, so one statement inserts all grades of a batch.
    assign_revision(log, ReviewLogCreate.model_fields)
    db.session.add(log)
    if card := _find_scheduled_card(log):
        update_record(card, select_newer_fields(card, _get_schedule(log), edit), edit)


def delete_review_log(log: ReviewLog, edit: Edit) -> None:
    """Undo a grade. Its card returns to the latest remaining grade, or back to new."""
    delete_record(log, edit)
    card = _find_scheduled_card(log)
    if card is None:
        return
    if latest_log := _find_latest_log(card):
        update_record(card, _get_schedule(latest_log), Edit(latest_log.created_at))
    else:
        update_record(card, _get_initial_schedule(card), Edit(UNIX_EPOCH))


def _find_scheduled_card(log: ReviewLog) -> ReviewCard | None:
    return None if log.is_practice else find_record(ReviewCard, log.user_id, log.highlight_id)


def _find_latest_log(card: ReviewCard) -> ReviewLog | None:
    return db.session.scalar(
        select(ReviewLog)
        .where(
            ReviewLog.highlight_id == card.id,
            ReviewLog.user_id == card.user_id,
            ReviewLog.deleted_at.is_(None),
            ~ReviewLog.is_practice,
        )
        .order_by(ReviewLog.created_at.desc(), ReviewLog.revision.desc())
        .limit(1)
    )


def _get_schedule(log: ReviewLog) -> dict[str, Any]:
    return {
        "ease": log.ease,
        "interval_days": log.interval_days,
        "repetitions": log.repetitions,
        "due_at": log.due_at,
        "last_reviewed_at": log.reviewed_at,
    }


def _get_initial_schedule(card: ReviewCard) -> dict[str, Any]:
    return {
        "ease": INITIAL_EASE,
        "interval_days": INITIAL_INTERVAL_DAYS,
        "repetitions": 0,
        "due_at": card.first_due_at,
        "last_reviewed_at": None,
    }
