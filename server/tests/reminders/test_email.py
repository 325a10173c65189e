import pytest
from bs4 import BeautifulSoup

from tests.support.factories import create_highlight, create_item, set_fields

ONE_CLICK_FORM = {"List-Unsubscribe": "One-Click"}


@pytest.fixture
def receive_email(run_tick, list_emails):
    def run_tick_and_read_email():
        run_tick("2027-03-02T08:00Z")
        return list_emails()[0]

    return run_tick_and_read_email


@pytest.fixture
def email(due_highlight, receive_email):
    return receive_email()


@pytest.fixture
def unsubscribe_url(email):
    return email.headers["List-Unsubscribe"].strip("<>")


def test_both_parts_hold_the_highlight_with_its_source_and_note(user, receive_email):
    create_highlight(user, text="Simplify, simplify.", note="Start with the desk.")

    email = receive_email()

    for expected in ("Simplify, simplify.", "Start with the desk.", "Walden", "Thoreau"):
        assert expected in email.text
        assert expected in email.html


def test_markup_in_user_text_stays_text(user, receive_email):
    text = '<b>a & "b"</b> {{ 7 * 7 }} 学而时习之'
    create_highlight(user, create_item(user, title=text, author=text), text=text, note=text)

    email = receive_email()

    assert BeautifulSoup(email.html, "lxml").select_one(".panel").get_text().count(text) == 4
    assert email.text.count(text) == 4


def test_email_offers_one_click_unsubscribe(email):
    assert email.headers["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


def test_following_the_links_changes_nothing(user, settings, email, anonymous_client):
    links = BeautifulSoup(email.html, "lxml").select(f'a[href^="{settings.api_url}"]')
    expected_revision = user.last_revision

    status_codes = [anonymous_client.get(link["href"]).status_code for link in links]

    assert status_codes == [302, 200]
    assert user.last_revision == expected_revision


def test_unsubscribing_stops_the_email(unsubscribe_url, anonymous_client, run_tick, list_emails):
    anonymous_client.post(unsubscribe_url, data=ONE_CLICK_FORM)

    run_tick("2027-03-03T08:00Z")

    assert len(list_emails()) == 1


def test_unsubscribing_twice_keeps_push_reminders(user, unsubscribe_url, anonymous_client):
    set_fields(user, review_channel="both")

    anonymous_client.post(unsubscribe_url, data=ONE_CLICK_FORM)
    anonymous_client.post(unsubscribe_url, data=ONE_CLICK_FORM)

    assert (user.is_reminder_enabled, user.review_channel) == (True, "push")


def test_truncated_unsubscribe_link_changes_nothing(user, unsubscribe_url, anonymous_client):
    response = anonymous_client.post(unsubscribe_url[:-4], data=ONE_CLICK_FORM)

    assert response.status_code == 404
    assert user.is_reminder_enabled
