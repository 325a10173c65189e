import os

import pytest
from aiosmtpd.controller import Controller
from hypothesis import settings as hypothesis_settings

from dev.databases import (
    check_connections,
    delete_redis_keys,
    migrate_database,
    use_temporary_storage,
)
from dev.environment import apply_default_environment
from dev.mailbox import Mailbox
from dev.ports import find_free_port
from margent.app import create_app
from margent.auth.sessions import create_session_token
from margent.core.adapters import Adapters
from margent.core.database import Base, db
from margent.core.settings import Settings
from margent.core.task_queue import QUEUE_NAMES, celery_app
from tests.support.api_client import ApiClient
from tests.support.factories import create_user

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def session_app():
    apply_default_environment()
    check_connections(os.environ["DATABASE_URL"], os.environ["REDIS_URL"])
    with use_temporary_storage():
        migrate_database(os.environ["DATABASE_URL"])
        app = create_app(Settings(), Adapters(allows_loopback_fetches=True))
        app.testing = True
        app.test_client_class = ApiClient
        yield app


@pytest.fixture
def app(session_app, monkeypatch):
    """The application, with an application context, empty storage and its own copy of settings."""
    settings = session_app.config["SETTINGS"].model_copy(deep=True)
    monkeypatch.setitem(session_app.config, "SETTINGS", settings)
    monkeypatch.setitem(session_app.config, "ADAPTERS", session_app.config["ADAPTERS"])
    with session_app.app_context():
        yield session_app
        db.session.rollback()
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
    for key_prefix in ("limits", "mailbox", *QUEUE_NAMES):
        delete_redis_keys(settings.redis_url, settings.redis_key_prefix + key_prefix)


@pytest.fixture
def settings(app):
    return app.config["SETTINGS"]


@pytest.fixture
def user(app):
    return create_user()


@pytest.fixture
def create_client(app):
    def create_client_for_user(user):
        client = app.test_client()
        client.set_token(create_session_token(user))
        return client

    return create_client_for_user


@pytest.fixture
def client(create_client, user):
    """A client with a session token of `user`."""
    return create_client(user)


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def free_port():
    return find_free_port()


@pytest.fixture
def mailbox(settings, free_port):
    """A running SMTP server that receives the application's email."""
    mailbox = Mailbox(settings.redis_url, settings.redis_key_prefix)
    controller = Controller(mailbox, "127.0.0.1", free_port, ready_timeout=30)
    controller.start()
    settings.smtp_port = free_port
    yield mailbox
    controller.stop()


@pytest.fixture
def run_queued_tasks(app):
    """Run the tasks in Redis, and those that they enqueue. Retries run without their delay."""

    def pop_message(channel):
        messages = (channel.basic_get(name, no_ack=True) for name in QUEUE_NAMES)
        return next(filter(None, messages), None)

    def run_tasks():
        db.session.commit()
        with celery_app.connection_for_read() as connection:
            while message := pop_message(connection.default_channel):
                args, kwargs, _options = message.payload
                celery_app.tasks[message.headers["task"]].apply(args, kwargs).get()
        db.session.expire_all()

    return run_tasks
