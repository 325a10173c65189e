from dataclasses import replace
from datetime import datetime

import pytest

from dev.reminders import RecordingPushSender
from margent.reminders.tasks import enqueue_due_reminders
from tests.support.factories import create_highlight, create_user


@pytest.fixture
def user(app, time_machine):
    """A user created on 1 March 2027. A highlight that a test adds is due on 2 March."""
    time_machine.move_to(datetime.fromisoformat("2027-03-01T12:00Z"))
    return create_user()


@pytest.fixture
def due_highlight(user):
    return create_highlight(user)


@pytest.fixture
def run_tick(time_machine, run_queued_tasks):
    def run_tick_at(timestamp):
        time_machine.move_to(datetime.fromisoformat(timestamp))
        enqueue_due_reminders()
        run_queued_tasks()

    return run_tick_at


@pytest.fixture
def list_emails(mailbox, user):
    return lambda: mailbox.list_emails(user.email)


@pytest.fixture
def push_sender(app, settings):
    sender = RecordingPushSender(settings)
    app.config["ADAPTERS"] = replace(app.config["ADAPTERS"], push_sender=sender)
    return sender
