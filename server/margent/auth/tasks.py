from margent.auth.codes import render_code_email
from margent.core.email import send_email
from margent.core.task_queue import celery_app


@celery_app.task(autoretry_for=(OSError,), retry_backoff=2, max_retries=6)
def send_code_email(email: str, code: str) -> None:
    send_email(render_code_email(email, code))
