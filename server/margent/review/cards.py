"""Rules for writing review cards and log entries. The caller commits."""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from margent.accounts.models import User
from margent.core.database import db
from margent.review.models import INITIAL_EASE, INITIAL_INTERVAL_DAYS, ReviewCard, ReviewLog
from margent.review.schemas import ReviewLogCreate
from margent.sync.lookup import find_record
from margent.sync.records import Edit, add_record, delete_record, update_record


def compute_first_due_time(saved_at: datetime, timezone: str) -> datetime:
    """Return the clock time of `saved_at` on the next date in `timezone`."""
    return (saved_at.astimezone(ZoneInfo(timezone)) + timedelta(days=1)).astimezone(UTC)


def create_card(user: User, highlight_id: UUID, saved_at: datetime) -> None:
    due_at = compute_first_due_time(saved_at, user.timezone)
    add_record(ReviewCard(id=highlight_id, user_id=user.id, due_at=due_at, first_due_at=due_at))


def create_review_log(user: User, log_id: UUID, fields: ReviewLogCreate, edit: Edit) -> None:
    log = ReviewLog(**fields.model_dump(), id=log_id, user_id=user.id, created_at=edit.time)
    add_record(log)
    _refresh_card(log)


def delete_review_log(log: ReviewLog, edit: Edit) -> None:
    delete_record(log, edit)
    _refresh_card(log)


def _refresh_card(changed_log: ReviewLog) -> None:
    """Set the card of `changed_log` from its latest undeleted grade, or back to new."""
    if changed_log.is_practice:
        return
    card = find_record(ReviewCard, changed_log.user_id, changed_log.highlight_id)
    if card is None:
        return
    latest_log = db.session.scalar(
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
    update_record(card, _get_schedule(latest_log) if latest_log else _get_initial_schedule(card))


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
