from uuid import UUID

from margent.core.task_queue import celery_app, enqueue_task
from margent.newsletters.service import (
    convert_email_to_item,
    delete_expired_emails,
    list_deliverable_emails,
)
from margent.sync.records import records_committed

SOFT_TIME_LIMIT_SECONDS = 120
RECOVERY_INTERVAL_SECONDS = 300
PURGE_INTERVAL_SECONDS = 3600


@records_committed.connect
def release_emails_on_subscription(user_id: UUID, changed_fields: set[str]) -> None:
    if "user.subscription_expires_at" in changed_fields:
        enqueue_task(release_emails, user_id)


@celery_app.task
def release_emails(user_id: UUID | None = None) -> None:
    """Deliver the new and held mail of `user_id`, or of every user, unless they are lapsed."""
    for email_id in list_deliverable_emails(user_id):
        enqueue_task(deliver_email, email_id)


@celery_app.task(soft_time_limit=SOFT_TIME_LIMIT_SECONDS)
def deliver_email(email_id: UUID) -> None:
    convert_email_to_item(email_id)


@celery_app.task
def purge_expired_emails() -> None:
    delete_expired_emails()


celery_app.add_periodic_task(RECOVERY_INTERVAL_SECONDS, release_emails.s())
celery_app.add_periodic_task(PURGE_INTERVAL_SECONDS, purge_expired_emails.s())
