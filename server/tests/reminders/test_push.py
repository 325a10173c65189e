import pytest

from tests.support.factories import set_fields

pytestmark = pytest.mark.usefixtures("due_highlight")


@pytest.mark.parametrize(
    ("channel", "expected_counts"), [("email", (1, 0)), ("push", (0, 1)), ("both", (1, 1))]
)
def test_reminder_uses_the_chosen_channels(
    user, push_sender, list_emails, run_tick, channel, expected_counts
):
    set_fields(user, review_channel=channel)

    run_tick("2027-03-02T08:00Z")

    assert (len(list_emails()), len(push_sender.list_pushes(user.id))) == expected_counts


def test_push_reaches_the_registered_device(user, client, push_sender, run_tick):
    set_fields(user, review_channel="push")
    client.post("/devices", json={"token": "device-token"})

    run_tick("2027-03-02T08:00Z")

    (push,) = push_sender.list_pushes(user.id)
    assert (push.body, push.tokens) == ("1 highlight to review today", ["device-token"])


@pytest.mark.usefixtures("mailbox")
def test_changing_the_channel_does_not_repeat_the_reminder(user, push_sender, run_tick):
    run_tick("2027-03-02T08:00Z")
    set_fields(user, review_channel="push")

    run_tick("2027-03-02T08:01Z")

    assert push_sender.list_pushes(user.id) == []


def test_smtp_outage_does_not_repeat_the_push(user, settings, free_port, push_sender, run_tick):
    settings.smtp_port = free_port
    set_fields(user, review_channel="both")

    run_tick("2027-03-02T08:00Z")
    run_tick("2027-03-02T08:01Z")

    assert len(push_sender.list_pushes(user.id)) == 1


@pytest.mark.usefixtures("push_sender")
def test_push_mode_is_server_with_a_push_sender(client):
    assert client.get("/reminders/config").json == {"pushMode": "server"}


def test_push_mode_is_local_without_a_push_sender(client):
    assert client.get("/reminders/config").json == {"pushMode": "local"}


def test_device_registration_is_refused_without_a_push_sender(client):
    response = client.post("/devices", json={"token": "device-token"})

    assert (response.status_code, response.json["code"]) == (409, "push_unavailable")
