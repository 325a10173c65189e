from uuid import UUID

from celery.schedules import crontab

from margent.core.task_queue import BULK_QUEUE, celery_app, enqueue_task
from margent.library.trash import list_user_ids_with_expired_records, purge_expired_records


@celery_app.task
def purge_trash(user_id: str) -> None:
    purge_expired_records(UUID(user_id))


@celery_app.task
def enqueue_trash_purges() -> None:
    for user_id in list_user_ids_with_expired_records():
        enqueue_task(purge_trash, str(user_id), queue=BULK_QUEUE)


celery_app.add_periodic_task(crontab(hour=3, minute=40), enqueue_trash_purges.s())
