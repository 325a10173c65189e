from uuid import UUID

from margent.core.task_queue import celery_app, enqueue_task
from margent.imports.processing import (
    MAX_ATTEMPT_COUNT,
    STALLED_JOB_AGE,
    advance_job,
    expire_jobs,
    list_stalled_job_ids,
)


@celery_app.task(autoretry_for=(Exception,), retry_backoff=True, max_retries=MAX_ATTEMPT_COUNT)
def advance_import_job(job_id: str) -> None:
    advance_job(UUID(job_id))


@celery_app.task
def maintain_import_jobs() -> None:
    expire_jobs()
    for job_id in list_stalled_job_ids():
        enqueue_task(advance_import_job, str(job_id))


celery_app.add_periodic_task(STALLED_JOB_AGE.total_seconds(), maintain_import_jobs.s())
