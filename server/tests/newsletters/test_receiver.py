"""Every message here goes through a real SMTP connection."""

import smtplib
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy.exc import OperationalError

from dev.sample_files import SENTENCE
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.newsletters.models import InboundEmail
from margent.newsletters.receiver import MAX_MESSAGE_BYTES, MailReceiver
from margent.newsletters.tasks import purge_expired_emails
from tests.support.content import add_highlight, get_content, list_texts_due_tomorrow
from tests.support.factories import create_user, end_trial, set_fields

SENDER_ADDRESS = "letters@example.com"


def build_message(html=f"<p>{SENTENCE}</p>"):
    return (
        f"From: The Sunday Margin <{SENDER_ADDRESS}>\r\nTo: subscribers@example.com\r\n"
        "Subject: On walking\r\nMessage-ID: <1@example.com>\r\n"
        f"Content-Type: text/html\r\n\r\n{html}"
    )


@pytest.fixture
def send_mail(app, settings, free_port, user, run_queued_tasks):
    def send_and_deliver(message=None, recipients=None):
        with smtplib.SMTP("127.0.0.1", free_port, local_hostname="localhost") as smtp:
            smtp.sendmail(
                "bounce@example.org", recipients or [user.inbox_address], message or build_message()
            )
        run_queued_tasks()

    settings.inbound_smtp_port = free_port
    receiver = MailReceiver(app)
    receiver.start()
    yield send_and_deliver
    receiver.stop()


def list_items(client):
    return client.get("/items").json["results"]


def block_sender(client, address=SENDER_ADDRESS):
    return client.post("/blocked-senders", json={"address": address}).json


def start_subscription(user):
    set_fields(user, subscription_expires_at=get_current_time() + timedelta(days=365))


def test_a_message_becomes_a_newsletter(client, send_mail):
    send_mail()
    (item,) = list_items(client)
    assert (item["type"], item["title"], item["author"], item["senderAddress"]) == (
        "newsletter",
        "On walking",
        "The Sunday Margin",
        SENDER_ADDRESS,
    )


def test_the_content_is_sanitized(client, send_mail):
    send_mail(build_message('<p onclick="run()">Text</p><script>run()</script>'))
    assert get_content(client, list_items(client)[0])["contentHtml"] == "<p>Text</p>"


def test_a_highlight_in_a_newsletter_reaches_the_review_queue(client, send_mail):
    send_mail()
    add_highlight(client, list_items(client)[0], SENTENCE)
    assert list_texts_due_tomorrow(client) == [SENTENCE]


def test_the_recipient_may_differ_in_case_and_have_a_label(client, user, send_mail):
    send_mail(recipients=[user.inbox_address.replace("@", "+news@").upper()])
    assert len(list_items(client)) == 1


def test_each_recipient_gets_a_copy(client, create_client, user, send_mail):
    other_user = create_user()
    send_mail(recipients=[user.inbox_address, other_user.inbox_address])
    assert len(list_items(client)) == len(list_items(create_client(other_user))) == 1


def test_mail_to_an_unknown_address_is_dropped(send_mail, settings):
    send_mail(recipients=[f"nobody@{settings.inbox_domain}"])
    assert db.session.query(InboundEmail).count() == 0


def test_a_redelivered_message_is_stored_once(client, send_mail):
    send_mail()
    send_mail(f"Received: by another relay\r\n{build_message()}")
    assert len(list_items(client)) == 1


def test_accepts_a_body_on_one_long_line(client, send_mail):
    send_mail(build_message("word " * 1000))
    assert list_items(client)[0]["wordCount"] == 1000


def test_a_message_over_the_size_limit_is_refused(send_mail):
    with pytest.raises(smtplib.SMTPSenderRefused, match="552"):
        send_mail(bytes(MAX_MESSAGE_BYTES + 1))


def test_mail_that_cannot_be_stored_is_not_acknowledged(send_mail, monkeypatch):
    def fail_commit():
        raise OperationalError("COMMIT", None, ConnectionError())

    with monkeypatch.context() as patch:
        patch.setattr(db.session, "commit", fail_commit)
        with pytest.raises(smtplib.SMTPDataError, match="451"):
            send_mail()


def test_mail_from_a_blocked_sender_is_dropped(client, send_mail):
    block_sender(client, SENDER_ADDRESS.upper())
    send_mail()
    assert list_items(client) == []


def test_mail_arrives_again_after_unblocking(client, send_mail):
    client.delete(f"/blocked-senders/{block_sender(client)['id']}")
    send_mail()
    assert len(list_items(client)) == 1


def test_a_block_applies_to_one_user(client, create_client, send_mail):
    block_sender(create_client(create_user()))
    send_mail()
    assert len(list_items(client)) == 1


def test_blocking_twice_lists_the_sender_once(client):
    blocked_sender = block_sender(client)
    block_sender(client)
    assert client.get("/newsletter-inbox").json["blockedSenders"] == [blocked_sender]


def test_another_users_block_is_not_found(client, create_client):
    path = f"/blocked-senders/{block_sender(client)['id']}"
    assert create_client(create_user()).delete(path).status_code == 404


def test_mail_is_held_while_the_user_is_lapsed(client, user, send_mail):
    end_trial(user)
    send_mail()
    assert (list_items(client), client.get("/newsletter-inbox").json["heldCount"]) == ([], 1)


@pytest.mark.parametrize(("day_count", "expected_count"), [(29, 1), (31, 0)])
def test_subscribing_releases_the_mail_of_the_last_30_days(
    client, user, send_mail, run_queued_tasks, day_count, expected_count
):
    end_trial(user)
    send_mail()
    with time_machine.travel(get_current_time() + timedelta(days=day_count)):
        start_subscription(user)
        run_queued_tasks()
    assert len(list_items(client)) == expected_count


def test_held_mail_is_deleted_after_30_days(user, send_mail):
    end_trial(user)
    send_mail()
    with time_machine.travel(get_current_time() + timedelta(days=31)):
        purge_expired_emails()
    assert db.session.query(InboundEmail).count() == 0
