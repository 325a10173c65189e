from celery.schedules import crontab

from margent.auth.codes import delete_expired_codes, render_code_email
from margent.auth.sessions import delete_expired_sessions
from margent.core.email import send_email
from margent.core.task_queue import celery_app


@celery_app.task(autoretry_for=(OSError,), retry_backoff=2, max_retries=6)
def send_code_email(email: str, code: str) -> None:
    send_email(render_code_email(email, code))


@celery_app.task
def purge_expired_credentials() -> None:
    delete_expired_codes()
    delete_expired_sessions()


celery_app.add_periodic_task(crontab(hour=4, minute=0), purge_expired_credentials.s())
