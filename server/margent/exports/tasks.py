from uuid import UUID

from margent.core.task_queue import BULK_QUEUE, celery_app, enqueue_task
from margent.exports.notion.jobs import STALLED_JOB_AGE, list_stalled_user_ids, run_job


@celery_app.task
def run_notion_job(user_id: str) -> None:
    run_job(UUID(user_id))


@celery_app.task
def resume_notion_jobs() -> None:
    for user_id in list_stalled_user_ids():
        enqueue_notion_job(user_id)


def enqueue_notion_job(user_id: UUID) -> None:
    enqueue_task(run_notion_job, str(user_id), queue=BULK_QUEUE)


celery_app.add_periodic_task(STALLED_JOB_AGE.total_seconds() / 2, resume_notion_jobs.s())
