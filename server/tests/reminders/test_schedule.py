from datetime import date, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from margent.core.database import db
from margent.reminders.models import ReminderDelivery
from margent.reminders.tasks import purge_reminder_deliveries
from margent.review.cards import create_review_log
from margent.review.schemas import ReviewLogCreate
from margent.sync.records import Edit
from tests.support.factories import create_highlight, end_trial, set_fields

pytestmark = pytest.mark.usefixtures("due_highlight")


def grade_new_cards(user, card_count, timestamp):
    reviewed_at = datetime.fromisoformat(timestamp)
    for _ in range(card_count):
        fields = ReviewLogCreate(
            highlight_id=create_highlight(user).id,
            grade="good",
            reviewed_at=reviewed_at,
            local_date=reviewed_at.date(),
            ease=2.5,
            interval_days=1,
            repetitions=1,
            due_at=reviewed_at + timedelta(days=1),
        )
        create_review_log(user, uuid4(), fields, Edit())
    db.session.commit()


@pytest.mark.parametrize(
    ("timezone", "review_time", "timestamp", "expected_count"),
    [
        ("UTC", "08:00", "2027-03-02T07:59Z", 0),
        ("UTC", "08:00", "2027-03-02T08:00Z", 1),
        ("UTC", "00:00", "2027-03-02T00:00Z", 1),
        ("Asia/Kathmandu", "08:00", "2027-03-02T02:14Z", 0),
        ("Asia/Kathmandu", "08:00", "2027-03-02T02:15Z", 1),
        # On 14 March, 01:59 EST (06:59Z) is followed by 03:00 EDT.
        ("America/New_York", "02:30", "2027-03-14T06:59Z", 0),
        ("America/New_York", "02:30", "2027-03-14T07:00Z", 1),
        ("America/New_York", "08:00", "2027-03-14T12:00Z", 1),
        # On 7 November, 08:00 is 13:00Z again.
        ("America/New_York", "08:00", "2027-11-07T12:00Z", 0),
        ("America/New_York", "08:00", "2027-11-07T13:00Z", 1),
    ],
)
def test_reminder_is_due_from_the_local_review_time(
    user, run_tick, list_emails, timezone, review_time, timestamp, expected_count
):
    set_fields(user, timezone=timezone, review_time=review_time)

    run_tick(timestamp)

    assert len(list_emails()) == expected_count


def test_review_time_that_occurs_twice_sends_one_reminder(user, run_tick, list_emails):
    set_fields(user, timezone="America/New_York", review_time="01:30")

    run_tick("2027-11-07T05:30Z")
    run_tick("2027-11-07T06:30Z")

    assert len(list_emails()) == 1


def test_each_day_has_its_own_reminder(run_tick, list_emails):
    run_tick("2027-03-02T08:00Z")
    run_tick("2027-03-03T08:00Z")

    assert len(list_emails()) == 2


def test_changing_review_time_does_not_repeat_the_reminder(user, run_tick, list_emails):
    run_tick("2027-03-02T08:00Z")
    set_fields(user, review_time="20:00")

    run_tick("2027-03-02T20:00Z")

    assert len(list_emails()) == 1


def test_reminder_is_sent_later_that_day_after_missed_ticks(run_tick, list_emails):
    run_tick("2027-03-02T17:42Z")

    assert len(list_emails()) == 1


def test_disabled_reminder_is_not_sent(user, run_tick, list_emails):
    set_fields(user, is_reminder_enabled=False)

    run_tick("2027-03-02T08:00Z")

    assert list_emails() == []


def test_lapsed_user_is_reminded(user, run_tick, list_emails):
    end_trial(user)

    run_tick("2027-03-02T08:00Z")

    assert len(list_emails()) == 1


def test_reminder_is_skipped_when_nothing_is_due(run_tick, list_emails):
    run_tick("2027-03-01T13:00Z")

    assert list_emails() == []


def test_reminder_is_skipped_when_the_quota_is_met(user, run_tick, list_emails):
    set_fields(user, daily_card_count=5)
    grade_new_cards(user, 5, "2027-03-02T07:00Z")

    run_tick("2027-03-02T08:00Z")

    assert list_emails() == []


def test_reminder_counts_the_remaining_quota_and_not_the_backlog(user, run_tick, list_emails):
    set_fields(user, daily_card_count=5)
    for _ in range(7):
        create_highlight(user)
    grade_new_cards(user, 2, "2027-03-02T07:00Z")

    run_tick("2027-03-02T08:00Z")

    assert list_emails()[0].subject == "3 highlights to review today"


@pytest.mark.parametrize(("review_time", "expected_count"), [("08:00", 0), ("20:00", 1)])
def test_skipped_reminder_is_due_again_only_at_a_new_review_time(
    user, due_highlight, run_tick, list_emails, review_time, expected_count
):
    set_fields(due_highlight, in_review=False)
    run_tick("2027-03-02T08:00Z")
    set_fields(due_highlight, in_review=True)
    set_fields(user, review_time=review_time)

    run_tick("2027-03-02T20:00Z")

    assert len(list_emails()) == expected_count


@pytest.mark.usefixtures("mailbox")
def test_purge_keeps_the_dates_that_are_current_in_some_time_zone(run_tick):
    for day in (2, 3, 4):
        run_tick(f"2027-03-0{day}T08:00Z")

    purge_reminder_deliveries()

    local_dates = set(db.session.scalars(select(ReminderDelivery.local_date)))
    assert local_dates == {date(2027, 3, 3), date(2027, 3, 4)}
