"""The development entry point, for gunicorn, Celery and the `flask` command."""

from dev.environment import apply_default_environment
from dev.notion.routes import blueprint as notion_blueprint
from dev.receipts import FakeReceiptValidator
from dev.reminders import RecordingPushSender
from dev.reminders import blueprint as reminders_blueprint
from dev.routes import blueprint as dev_blueprint
from margent.app import create_app
from margent.core.adapters import Adapters
from margent.core.settings import Settings
from margent.core.task_queue import celery_app

__all__ = ["app", "celery_app"]

apply_default_environment()
settings = Settings()
app = create_app(
    settings,
    Adapters(
        push_sender=RecordingPushSender(settings),
        allows_loopback_fetches=True,
        receipt_validators={"fake": FakeReceiptValidator()},
    ),
)
app.register_blueprint(dev_blueprint)
app.register_blueprint(notion_blueprint)
app.register_blueprint(reminders_blueprint)
