from uuid import UUID

from margent.content.fetch_queue import (
    create_missing_jobs,
    is_awaiting_fetches,
    lease_jobs,
    list_users_awaiting_fetches,
)
from margent.content.fetching import run_fetch_job
from margent.content.images import download_image, lease_due_images
from margent.core.database import db
from margent.core.task_queue import BULK_QUEUE, DEFAULT_QUEUE, celery_app, enqueue_task
from margent.sync.records import records_committed

# An episode takes up to seven requests of 30 s. Both limits are shorter than the job's lease.
SOFT_TIME_LIMIT_SECONDS = 240
HARD_TIME_LIMIT_SECONDS = 270
RECOVERY_INTERVAL_SECONDS = 60


@records_committed.connect
def enqueue_content_tasks(user_id: UUID, changed_fields: set[str]) -> None:
    # A finished fetch also changes a status, which dispatches the user's next jobs.
    if "item.status" in changed_fields:
        enqueue_task(dispatch_fetches, user_id)
    if "item.content_updated_at" in changed_fields:
        enqueue_task(dispatch_image_downloads)


@celery_app.task
def dispatch_fetches(user_id: UUID) -> None:
    if not is_awaiting_fetches(user_id):
        return
    create_missing_jobs(user_id)
    job_ids_by_queue = {
        DEFAULT_QUEUE: lease_jobs(user_id, is_deferred=False),
        BULK_QUEUE: lease_jobs(user_id, is_deferred=True),
    }
    db.session.commit()
    for queue, job_ids in job_ids_by_queue.items():
        for job_id in job_ids:
            enqueue_task(fetch_item, job_id, queue, queue=queue)


@celery_app.task(soft_time_limit=SOFT_TIME_LIMIT_SECONDS, time_limit=HARD_TIME_LIMIT_SECONDS)
def fetch_item(job_id: UUID, queue: str) -> None:
    retry_delay = run_fetch_job(job_id)
    if retry_delay is not None:
        fetch_item.apply_async((job_id, queue), queue=queue, countdown=retry_delay)


@celery_app.task
def dispatch_image_downloads() -> None:
    for name in lease_due_images():
        enqueue_task(cache_image, name, queue=BULK_QUEUE)


@celery_app.task
def cache_image(name: str) -> None:
    download_image(name)


@celery_app.task
def recover_stalled_fetches() -> None:
    for user_id in list_users_awaiting_fetches():
        enqueue_task(dispatch_fetches, user_id)
    enqueue_task(dispatch_image_downloads)


celery_app.add_periodic_task(RECOVERY_INTERVAL_SECONDS, recover_stalled_fetches.s())
