"""The production entry point, for gunicorn, Celery and the `flask` command."""

from margent.app import create_app
from margent.core.adapters import Adapters
from margent.core.settings import Settings
from margent.core.task_queue import celery_app

__all__ = ["app", "celery_app"]

app = create_app(Settings(), Adapters())
