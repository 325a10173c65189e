"""Decides which items are fetched next. PostgreSQL holds this queue, so Redis may lose it."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, insert, or_, select, update

from margent.content.models import FetchJob
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.core.errors import ConflictError
from margent.library.models import Item
from margent.sync.records import lock_user, update_record

LEASE_DURATION = timedelta(minutes=5)
# Per user and priority. It keeps Celery's queues short, so no user's backlog delays another user.
MAX_LEASED_JOB_COUNT = 8
IS_AWAITING_FETCH = (Item.status == "fetching") & Item.source_url.is_not(None)


def defer_fetches(user_id: UUID, item_ids: Sequence[UUID]) -> None:
    """Fetch the new items `item_ids` at low priority. Call it in the transaction that adds them."""
    rows = [{"item_id": item_id, "user_id": user_id, "is_deferred": True} for item_id in item_ids]
    if rows:
        db.session.execute(insert(FetchJob), rows)


def request_fetch(item: Item, capture: dict[str, Any] | None = None) -> None:
    """Replace any pending fetch of `item` with one at normal priority. The caller commits."""
    lock_user(item.user_id)
    db.session.execute(delete(FetchJob).where(FetchJob.item_id == item.id))
    db.session.add(FetchJob(item_id=item.id, user_id=item.user_id, capture=capture))
    update_record(item, {"status": "fetching"})


def retry_fetch(item: Item) -> None:
    """Fetch `item` again after an error, or immediately if it is deferred. The caller commits."""
    lock_user(item.user_id)
    if item.source_url is None:
        raise ConflictError(f"The item with id {item.id} has no sourceUrl to fetch")
    is_complete = item.content_updated_at is not None and item.fetch_error is None
    is_pending = exists().where(FetchJob.item_id == item.id, ~FetchJob.is_deferred)
    if not is_complete and not db.session.scalar(select(is_pending)):
        request_fetch(item)


def is_awaiting_fetches(user_id: UUID) -> bool:
    statement = select(exists().where(Item.user_id == user_id, IS_AWAITING_FETCH))
    return db.session.execute(statement).scalar_one()


def list_users_awaiting_fetches() -> Sequence[UUID]:
    return db.session.scalars(select(Item.user_id).where(IS_AWAITING_FETCH).distinct()).all()


def create_missing_jobs(user_id: UUID) -> None:
    """Give a job to each item of `user_id` that sync or the API left with status "fetching"."""
    lock_user(user_id)
    items = select(Item.id, Item.user_id).where(
        Item.user_id == user_id, IS_AWAITING_FETCH, ~exists().where(FetchJob.item_id == Item.id)
    )
    db.session.execute(insert(FetchJob).from_select(["item_id", "user_id"], items))


def lease_jobs(user_id: UUID, *, is_deferred: bool) -> Sequence[UUID]:
    """Return the ids of the jobs to enqueue now, newest item first. The caller commits."""
    lock_user(user_id)
    now = get_current_time()
    is_selected: ColumnElement[bool] = (FetchJob.user_id == user_id) & (
        FetchJob.is_deferred == is_deferred
    )
    leased_count = db.session.execute(
        select(func.count()).where(is_selected, FetchJob.lease_expires_at > now)
    ).scalar_one()
    job_ids = db.session.scalars(
        select(FetchJob.id)
        .join(Item, Item.id == FetchJob.item_id)
        .where(
            is_selected, or_(FetchJob.lease_expires_at.is_(None), FetchJob.lease_expires_at <= now)
        )
        .order_by(Item.created_at.desc())
        .limit(max(0, MAX_LEASED_JOB_COUNT - leased_count))
    ).all()
    db.session.execute(
        update(FetchJob)
        .where(FetchJob.id.in_(job_ids))
        .values(lease_expires_at=now + LEASE_DURATION)
    )
    return job_ids
