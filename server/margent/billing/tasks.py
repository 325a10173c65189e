from celery.schedules import crontab

from margent.billing.service import list_active_google_purchase_ids, refresh_google_purchase
from margent.core.errors import UnavailableError
from margent.core.task_queue import BULK_QUEUE, celery_app, enqueue_task


@celery_app.task(autoretry_for=(UnavailableError,), retry_backoff=60, max_retries=3)
def check_google_purchase(purchase_id: str) -> None:
    refresh_google_purchase(purchase_id)


@celery_app.task
def enqueue_google_purchase_checks() -> None:
    for purchase_id in list_active_google_purchase_ids():
        enqueue_task(check_google_purchase, purchase_id, queue=BULK_QUEUE)


celery_app.add_periodic_task(crontab(hour=5, minute=0), enqueue_google_purchase_checks.s())
