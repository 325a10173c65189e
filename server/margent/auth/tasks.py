from celery.schedules import crontab

from margent.auth.apple_authorizations import list_revocable_subjects, revoke_authorization
from margent.auth.codes import delete_expired_codes, render_code_email
from margent.auth.sessions import delete_expired_sessions
from margent.core.email import send_email
from margent.core.task_queue import celery_app, enqueue_task


@celery_app.task(autoretry_for=(OSError,), retry_backoff=2, max_retries=6)
def send_code_email(email: str, code: str) -> None:
    send_email(render_code_email(email, code))


@celery_app.task
def purge_expired_credentials() -> None:
    delete_expired_codes()
    delete_expired_sessions()


@celery_app.task
def revoke_apple_authorization(subject: str) -> None:
    revoke_authorization(subject)


@celery_app.task
def enqueue_apple_revocations() -> None:
    for subject in list_revocable_subjects():
        enqueue_task(revoke_apple_authorization, subject)


celery_app.add_periodic_task(crontab(minute="*/10"), enqueue_apple_revocations.s())
celery_app.add_periodic_task(crontab(hour=4, minute=0), purge_expired_credentials.s())
