"""Today's review queue. tests/reviewCases.json keeps it equal to the queue that devices compute."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from margent.accounts.models import User
from margent.core.database import db
from margent.library.models import Highlight, Item
from margent.review.models import ReviewCard, ReviewLog


@dataclass(frozen=True)
class QueueEntry:
    card: ReviewCard
    highlight: Highlight
    item: Item


@dataclass(frozen=True)
class DailyQueue:
    local_date: date
    graded_count: int
    entries: list[QueueEntry]

    @property
    def remaining_count(self) -> int:
        return len(self.entries)


def get_daily_queue(user: User, now: datetime) -> DailyQueue:
    """Return the cards that `user` has left to grade on the local date of `now`, in order."""
    timezone = ZoneInfo(user.timezone)
    local_date = now.astimezone(timezone).date()
    day_end = datetime.combine(local_date + timedelta(days=1), time.min, timezone)
    graded_ids = _list_graded_highlight_ids(user, local_date)
    is_unstarted = ReviewCard.is_deferred & ReviewCard.last_reviewed_at.is_(None)
    rows = db.session.execute(
        select(ReviewCard, Highlight, Item)
        .join(Highlight, Highlight.id == ReviewCard.id)
        .join(Item, Item.id == Highlight.item_id)
        .where(
            ReviewCard.user_id == user.id,
            ReviewCard.due_at < day_end,
            ReviewCard.id.not_in(graded_ids),
            Highlight.in_review,
            Highlight.deleted_at.is_(None),
            Item.deleted_at.is_(None),
        )
        .order_by(is_unstarted, ReviewCard.due_at, ReviewCard.queue_order, ReviewCard.id)
        .limit(max(0, user.daily_card_count - len(graded_ids)))
    )
    return DailyQueue(local_date, len(graded_ids), [QueueEntry(*row) for row in rows])


def _list_graded_highlight_ids(user: User, local_date: date) -> list[UUID]:
    statement = select(ReviewLog.highlight_id).where(
        ReviewLog.user_id == user.id,
        ReviewLog.local_date == local_date,
        ReviewLog.deleted_at.is_(None),
        ~ReviewLog.is_practice,
    )
    return list(db.session.scalars(statement.distinct()))
