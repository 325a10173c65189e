from uuid import UUID

from celery.schedules import crontab

from margent.accounts.deletion import list_purgeable_user_ids, purge_account
from margent.core.task_queue import BULK_QUEUE, celery_app, enqueue_task


@celery_app.task
def purge_closed_account(user_id: str) -> None:
    purge_account(UUID(user_id))


@celery_app.task
def enqueue_account_purges() -> None:
    for user_id in list_purgeable_user_ids():
        enqueue_task(purge_closed_account, str(user_id), queue=BULK_QUEUE)


celery_app.add_periodic_task(crontab(minute=20), enqueue_account_purges.s())
