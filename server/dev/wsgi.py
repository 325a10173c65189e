"""The development entry point, for gunicorn, Celery and the `flask` command."""

from dev.environment import apply_default_environment
from dev.receipts import FakeReceiptValidator
from dev.routes import blueprint as dev_blueprint
from margent.app import create_app
from margent.core.adapters import Adapters
from margent.core.settings import Settings
from margent.core.task_queue import celery_app

__all__ = ["app", "celery_app"]

apply_default_environment()
app = create_app(
    Settings(),
    Adapters(allows_loopback_fetches=True, receipt_validators={"fake": FakeReceiptValidator()}),
)
app.register_blueprint(dev_blueprint)
