"""The worker's side of an import job.

uploaded -> parsing -> preview, and after Confirm, importing -> done. Each step takes effect in its
last commit, so a step that a killed worker left unfinished is simply run again.
"""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select

from margent.accounts.models import User
from margent.core.advisory_lock import try_advisory_lock
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.core.encryption import decrypt_secret
from margent.files.service import attach_file
from margent.files.validation import validate_file
from margent.imports import job_files
from margent.imports.errors import SourceError
from margent.imports.models import ImportJob, ImportState
from margent.imports.normalization import normalize_import, require_highlight_count_within_limit
from margent.imports.parsed import ParsedImport
from margent.imports.parsers.source_file import SourceFile
from margent.imports.plan import ImportPlan, plan_import
from margent.imports.sources import CONNECTORS, parse_file
from margent.imports.summary import count_plan, summarize_plan
from margent.imports.writer import write_plan
from margent.library.models import Item
from margent.sync.lookup import get_record
from margent.sync.records import lock_user

ACTIVE_STATES = ("uploaded", "parsing", "importing")
MAX_ATTEMPT_COUNT = 3
STALLED_JOB_AGE = timedelta(seconds=30)
PREVIEW_LIFETIME = timedelta(days=1)
ENDED_JOB_LIFETIME = timedelta(days=30)


def advance_job(job_id: UUID) -> None:
    """Run the pending step of the job, unless it has none or another worker is running it."""
    with try_advisory_lock(job_id) as is_acquired:
        job = db.session.get(ImportJob, job_id) if is_acquired else None
        if job is None or job.state not in ACTIVE_STATES:
            return
        try:
            _run_step(job)
        except SourceError as error:
            db.session.rollback()
            _fail_job(job, error)
        db.session.commit()


def list_stalled_job_ids() -> Sequence[UUID]:
    return db.session.scalars(
        select(ImportJob.id).where(
            ImportJob.state.in_(ACTIVE_STATES),
            ImportJob.updated_at < get_current_time() - STALLED_JOB_AGE,
        )
    ).all()


def expire_jobs() -> None:
    """Fail previews that nobody confirmed, which deletes their files, and delete old jobs."""
    now = get_current_time()
    expired_previews = select(ImportJob).where(
        ImportJob.state == "preview", ImportJob.updated_at < now - PREVIEW_LIFETIME
    )
    for job in db.session.scalars(expired_previews.with_for_update()):
        _fail_job(job, SourceError("expired", "The preview was not confirmed within a day"))
    db.session.execute(delete(ImportJob).where(ImportJob.updated_at < now - ENDED_JOB_LIFETIME))
    db.session.commit()


def _run_step(job: ImportJob) -> None:
    if job.attempt_count >= MAX_ATTEMPT_COUNT:
        raise SourceError("internal_error", f"The import failed {MAX_ATTEMPT_COUNT} times")
    # Committed first, so that an input that crashes the worker is not retried forever.
    job.attempt_count += 1
    if job.state == "uploaded":
        job.state = "parsing"
    db.session.commit()
    if job.state == "parsing":
        _prepare_preview(job)
    else:
        _write_import(job)


def _prepare_preview(job: ImportJob) -> None:
    user = db.session.get_one(User, job.user_id)
    parsed = _read_source(job, user)
    normalize_import(parsed)
    job_files.write_parsed_import(job, parsed)
    plan = plan_import(user.id, parsed)
    job.counts = count_plan(plan).model_dump(by_alias=False)
    job.summary = summarize_plan(user, plan).model_dump(mode="json", by_alias=False)
    job.encrypted_token = None
    job.state = "preview"


def _read_source(job: ImportJob, user: User) -> ParsedImport:
    if job.encrypted_token is None:
        path = job_files.get_upload_path(job)
        return parse_file(
            job.source, SourceFile(path, job.file_name or "", ZoneInfo(user.timezone))
        )

    def report_progress(fetched_count: int) -> None:
        require_highlight_count_within_limit(fetched_count)
        job.fetched_count = fetched_count
        db.session.commit()

    return CONNECTORS[job.source](decrypt_secret(job.encrypted_token), report_progress)


def _write_import(job: ImportJob) -> None:
    parsed = job_files.read_parsed_import(job)
    user = lock_user(job.user_id)
    # Planned again, because the library may have changed since the preview.
    plan = plan_import(user.id, parsed)
    write_plan(user, plan, job.review_choice, get_current_time())
    _attach_upload(job, plan)
    summary = summarize_plan(user, plan)
    highlight_ids = [new.id for new in plan.interleave_highlights() if new.parsed.in_review]
    summary.practice_highlight_ids = highlight_ids[: user.daily_card_count]
    job.counts = count_plan(plan).model_dump(by_alias=False)
    job.summary = summary.model_dump(mode="json", by_alias=False)
    _end_job(job, "done")


def _attach_upload(job: ImportJob, plan: ImportPlan) -> None:
    for item in plan.items:
        if item.stored is None and item.parsed.file_hash is not None:
            with job_files.get_upload_path(job).open("rb") as stream:
                file = validate_file(stream, job.file_name or "")
                attach_file(get_record(Item, job.user_id, item.id), file)


def _fail_job(job: ImportJob, error: SourceError) -> None:
    job.error = error.message
    job.error_code = error.error_code
    job.detected_source = error.detected_source
    _end_job(job, "failed")


def _end_job(job: ImportJob, state: ImportState) -> None:
    job.state = state
    job.encrypted_token = None
    job_files.delete_files_after_commit(job)
