"""Runs one fetch job and records its outcome on the item."""

import logging
from uuid import UUID

from sqlalchemy import select

from margent.content.captures import is_content_replaceable
from margent.content.errors import FetchError
from margent.content.models import FetchJob
from margent.content.readable import ReadableContent
from margent.content.schemas import CaptureRequest
from margent.content.service import store_content
from margent.content.sources import read_capture, read_link
from margent.core.database import db
from margent.core.errors import ApiError
from margent.files.service import attach_file
from margent.files.validation import ValidatedFile
from margent.library.models import Item
from margent.sync.records import lock_user, update_record

MAX_FAILURE_COUNT = 3
BACKOFF_BASE_SECONDS = 3
# "timeout" is absent: the user has already waited 30 s, and sees the failure immediately.
TRANSIENT_ERROR_CODES = ("site_unavailable", "unreachable")

logger = logging.getLogger(__name__)


def run_fetch_job(job_id: UUID) -> int | None:
    """Return the seconds after which to run the job again, or None if it is finished."""
    job = db.session.get(FetchJob, job_id)
    if job is None:
        return None
    user_id = job.user_id
    url = db.session.get_one(Item, job.item_id).source_url or ""
    job.attempt_count += 1
    db.session.commit()  # This also releases the database connection during the fetch.
    if job.attempt_count > MAX_FAILURE_COUNT:
        return _record_failure(job_id, user_id, "unknown")
    try:
        result = read_capture(CaptureRequest(**job.capture)) if job.capture else read_link(url)
        _record_success(job_id, user_id, result)
    except (FetchError, ApiError) as error:
        return _record_failure(job_id, user_id, error.code)
    # A page that breaks a parser or exceeds the task's time limit must not stay "fetching".
    except Exception:
        logger.exception("Fetch job %s raised an unexpected error", job_id)
        return _record_failure(job_id, user_id, "unknown")
    return None


def _record_success(job_id: UUID, user_id: UUID, result: ReadableContent | ValidatedFile) -> None:
    job = _lock_job(job_id, user_id)
    if job is None:
        return
    item = db.session.get_one(Item, job.item_id)
    if not is_content_replaceable(item):
        update_record(item, {"status": "ready"})
    elif isinstance(result, ValidatedFile):
        attach_file(item, result)
    elif result.transcript_error and item.content_updated_at is not None:
        # A second attempt that also got no transcript may lack the description as well.
        update_record(item, {"status": "ready"})
    else:
        store_content(item, result)
    db.session.delete(job)
    db.session.commit()


def _record_failure(job_id: UUID, user_id: UUID, error_code: str) -> int | None:
    db.session.rollback()
    job = _lock_job(job_id, user_id)
    if job is None:
        return None
    item = db.session.get_one(Item, job.item_id)
    failure_count = min(item.fetch_failure_count + 1, MAX_FAILURE_COUNT)
    retry_delay: int | None = None
    if item.content_updated_at is not None:
        update_record(item, {"status": "ready"})
    elif error_code in TRANSIENT_ERROR_CODES and failure_count < MAX_FAILURE_COUNT:
        update_record(item, {"fetch_failure_count": failure_count})
        retry_delay = BACKOFF_BASE_SECONDS**failure_count
    else:
        values = {
            "status": "failed",
            "fetch_error": error_code,
            "fetch_failure_count": failure_count,
        }
        update_record(item, values)
    if retry_delay is None:
        db.session.delete(job)
    db.session.commit()
    return retry_delay


def _lock_job(job_id: UUID, user_id: UUID) -> FetchJob | None:
    """Return None if the job was finished, replaced or purged during the fetch."""
    lock_user(user_id)
    return db.session.scalar(select(FetchJob).where(FetchJob.id == job_id))
