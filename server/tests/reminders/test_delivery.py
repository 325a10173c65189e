from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from threading import Barrier

import pytest
from aiosmtpd.controller import Controller

from margent.reminders import service
from margent.reminders.deliveries import claim_delivery
from margent.reminders.tasks import enqueue_due_reminders, send_reminder_batch
from tests.support.factories import set_fields

pytestmark = pytest.mark.usefixtures("due_highlight")


class RefusingHandler:
    reply = ""
    attempt_count = 0

    async def handle_RCPT(self, *_arguments):  # noqa: N802
        self.attempt_count += 1
        return self.reply


@pytest.fixture
def refusing_handler(settings, free_port):
    handler = RefusingHandler()
    controller = Controller(handler, "127.0.0.1", free_port, ready_timeout=30)
    controller.start()
    settings.smtp_port = free_port
    yield handler
    controller.stop()


def test_two_concurrent_workers_send_one_email(user, list_emails, time_machine, monkeypatch):
    time_machine.move_to(datetime.fromisoformat("2027-03-02T08:00Z"))
    barrier = Barrier(2, timeout=30)

    def claim_concurrently(*args, **kwargs):
        barrier.wait()
        return claim_delivery(*args, **kwargs)

    monkeypatch.setattr(service, "claim_delivery", claim_concurrently)

    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(send_reminder_batch, "email", [str(user.id)]) for _ in range(2)]

    assert [future.exception() for future in futures] == [None, None]
    assert len(list_emails()) == 1


def test_email_is_sent_after_an_smtp_outage(user, settings, free_port, run_tick, request):
    settings.smtp_port = free_port
    run_tick("2027-03-02T08:00Z")
    mailbox = request.getfixturevalue("mailbox")

    run_tick("2027-03-02T11:30Z")

    assert len(mailbox.list_emails(user.email)) == 1


@pytest.mark.parametrize(
    ("reply", "expected_count"), [("450 Mailbox busy", 2), ("550 No such user", 1)]
)
def test_only_a_temporary_refusal_is_retried(refusing_handler, run_tick, reply, expected_count):
    refusing_handler.reply = reply

    run_tick("2027-03-02T08:00Z")
    run_tick("2027-03-02T08:01Z")

    assert refusing_handler.attempt_count == expected_count


def test_reminder_that_is_disabled_after_the_tick_is_not_sent(
    user, list_emails, time_machine, run_queued_tasks
):
    time_machine.move_to(datetime.fromisoformat("2027-03-02T08:00Z"))
    enqueue_due_reminders()
    set_fields(user, is_reminder_enabled=False)

    run_queued_tasks()

    assert list_emails() == []
