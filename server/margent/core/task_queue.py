"""The Celery application. Tasks are idempotent, acknowledged late and enqueued after a commit."""

import logging
from typing import Any

from celery import Celery, Task
from flask import Flask
from kombu import Queue
from kombu.exceptions import OperationalError

from margent.core.redis_options import REDIS_TIMEOUT_OPTIONS
from margent.core.settings import Settings

# A worker reads its queues in turn, so a backlog in one does not delay the others.
DEFAULT_QUEUE = "default"
EMAIL_QUEUE = "email"
BULK_QUEUE = "bulk"
REMINDER_QUEUE = "reminders"
QUEUE_NAMES = (DEFAULT_QUEUE, EMAIL_QUEUE, BULK_QUEUE, REMINDER_QUEUE)
# A process that exceeded this is replaced after its task, which frees what a large file needed.
MAX_POOL_PROCESS_KIBIBYTES = 800 * 1024

logger = logging.getLogger(__name__)


class FlaskTask(Task):  # type: ignore[type-arg]  # Task is generic only in the type stubs.
    """Runs each task in its own Flask application context, with its own database session."""

    flask_app: Flask

    def __call__(self, *args: object, **kwargs: object) -> object:
        with self.flask_app.app_context():
            return self.run(*args, **kwargs)


celery_app = Celery("margent", task_cls=FlaskTask)


def configure_task_queue(app: Flask, settings: Settings) -> None:
    FlaskTask.flask_app = app
    celery_app.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            **REDIS_TIMEOUT_OPTIONS,
            "global_keyprefix": settings.redis_key_prefix,
            # By default, each enqueue tries to reconnect for 6 s, even with retry=False.
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_queues=[Queue(name, routing_key=name) for name in QUEUE_NAMES],
        task_default_queue=DEFAULT_QUEUE,
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
        worker_max_memory_per_child=MAX_POOL_PROCESS_KIBIBYTES,
    )


def enqueue_task(task: "Task[..., Any]", *args: object, queue: str = DEFAULT_QUEUE) -> None:
    """Enqueue `task` for work that is already recorded in PostgreSQL.

    A Redis outage is logged and not raised: the periodic task of the domain enqueues it again.
    """
    try:
        task.apply_async(args, queue=queue, retry=False)
    except OperationalError:
        logger.exception("Could not enqueue task %s", task.name)
