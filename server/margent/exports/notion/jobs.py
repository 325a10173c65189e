"""The life cycle of a Notion export. A job that is interrupted is run again from its start."""

import logging
from collections.abc import Sequence
from contextlib import suppress
from datetime import timedelta
from uuid import UUID, uuid5

from sqlalchemy import delete, select
from sqlalchemy.orm.exc import StaleDataError

from margent.core.advisory_lock import try_advisory_lock
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.core.errors import ConflictError
from margent.exports.models import NotionErrorCode, NotionJob
from margent.exports.notion.client import NotionError
from margent.exports.notion.connection import get_connection, open_connection
from margent.exports.notion.page_writer import PageWriter
from margent.exports.scope import ExportScope
from margent.sync.records import lock_user

MAX_ATTEMPT_COUNT = 5
# Also the delay after a transient error. Notion's request budget renews every 60 seconds.
STALLED_JOB_AGE = timedelta(seconds=60)

logger = logging.getLogger(__name__)


def find_job(user_id: UUID) -> NotionJob | None:
    return db.session.scalar(select(NotionJob).filter_by(user_id=user_id))


def create_job(user_id: UUID, parent_page_id: UUID, tag_id: UUID | None) -> None:
    with open_connection(get_connection(user_id)) as client:
        page = client.find_page(str(parent_page_id))
    if page is None:
        raise NotionError("page_unavailable", f"The token cannot reach page {parent_page_id}")
    lock_user(user_id)
    previous_job = find_job(user_id)
    if previous_job is not None and previous_job.state == "running":
        raise ConflictError("A Notion export is already running")
    db.session.execute(delete(NotionJob).filter_by(user_id=user_id))
    job = NotionJob(
        user_id=user_id,
        tag_id=tag_id,
        parent_page_id=page.id,
        parent_page_title=page.title,
        parent_page_url=page.url,
        item_count=len(ExportScope(user_id, tag_id).item_ids),
    )
    db.session.add(job)
    db.session.commit()


def cancel_job(user_id: UUID) -> None:
    db.session.execute(delete(NotionJob).filter_by(user_id=user_id, state="running"))
    db.session.commit()


def run_job(user_id: UUID) -> None:
    """Run the job of `user_id`, unless it has ended or another worker is writing for the user."""
    # Updating a job that was canceled, and so deleted, raises StaleDataError.
    with try_advisory_lock(uuid5(user_id, "notion")) as is_acquired, suppress(StaleDataError):
        job = find_job(user_id) if is_acquired else None
        if job is None or job.state != "running":
            return
        if job.attempt_count >= MAX_ATTEMPT_COUNT:
            _fail_job(job, "notion_unavailable")
            return
        job.attempt_count += 1
        db.session.commit()
        try:
            _write_pages(job)
        except NotionError as error:
            if error.is_transient:
                logger.warning("Notion job %s is paused", job.id, exc_info=error)
            else:
                _fail_job(job, error.error_code)


def list_stalled_user_ids() -> Sequence[UUID]:
    is_stalled = NotionJob.updated_at < get_current_time() - STALLED_JOB_AGE
    statement = select(NotionJob.user_id).where(NotionJob.state == "running", is_stalled)
    return db.session.scalars(statement).all()


def _write_pages(job: NotionJob) -> None:
    connection = get_connection(job.user_id)
    scope = ExportScope(job.user_id, job.tag_id)
    job.item_count = len(scope.item_ids)
    with open_connection(connection) as client:
        writer = PageWriter(client, job, connection.bot_id)
        for finished_item_count, item in enumerate(scope.iterate_items(), start=1):
            writer.write_item(item)
            job.finished_item_count = finished_item_count
            db.session.commit()
    job.state = "done"
    db.session.commit()


def _fail_job(job: NotionJob, error_code: NotionErrorCode) -> None:
    job.state = "failed"
    job.error_code = error_code
    db.session.commit()
