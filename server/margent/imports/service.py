"""What a user does with an import job. Each function that writes also commits."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from margent.accounts.entitlements import require_entitlement
from margent.accounts.models import User
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.core.encryption import encrypt_secret
from margent.core.errors import ConflictError, InvalidInputError, NotFoundError
from margent.imports.job_files import delete_files_after_commit, get_upload_path
from margent.imports.models import ImportJob, ReviewChoice
from margent.imports.schemas import ImportForm
from margent.imports.sources import CONNECTORS

RECENT_JOB_AGE = timedelta(days=1)
MAX_RECENT_JOB_COUNT = 3


def create_job(user: User, form: ImportForm) -> ImportJob:
    require_entitlement(user)
    job = ImportJob(id=uuid4(), user_id=user.id, source=form.source)
    if form.file is not None:
        job.file_name = form.file_name or (form.file.filename or "").replace("\x00", "")
        form.file.save(get_upload_path(job))
    elif form.source_token is not None and form.source in CONNECTORS:
        job.encrypted_token = encrypt_secret(form.source_token.get_secret_value().strip())
    else:
        raise InvalidInputError(f"source {form.source} takes a file, not a sourceToken")
    db.session.add(job)
    db.session.commit()
    return job


def get_job(user: User, job_id: UUID, *, for_update: bool = False) -> ImportJob:
    job = db.session.get(ImportJob, job_id, with_for_update=for_update)
    if job is None or job.user_id != user.id:
        raise NotFoundError(f"No import has id {job_id}")
    return job


def list_recent_jobs(user: User) -> Sequence[ImportJob]:
    return db.session.scalars(
        select(ImportJob)
        .filter_by(user_id=user.id)
        .where(ImportJob.updated_at > get_current_time() - RECENT_JOB_AGE)
        .order_by(ImportJob.created_at.desc())
        .limit(MAX_RECENT_JOB_COUNT)
    ).all()


def confirm_job(user: User, job_id: UUID, review_choice: ReviewChoice | None) -> ImportJob:
    """Move a previewed job to "importing". Confirming it again changes nothing."""
    job = get_job(user, job_id, for_update=True)
    if job.state == "preview":
        require_entitlement(user)
        job.state = "importing"
        job.review_choice = review_choice
        job.attempt_count = 0
    elif job.state not in ("importing", "done"):
        raise ConflictError(f"state must be preview to confirm an import, got {job.state}")
    db.session.commit()
    return job


def discard_job(user: User, job_id: UUID) -> None:
    job = get_job(user, job_id, for_update=True)
    if job.state != "preview":
        raise ConflictError(f"state must be preview to discard an import, got {job.state}")
    delete_files_after_commit(job)
    db.session.delete(job)
    db.session.commit()
