from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import event

from margent.core.database import db
from margent.review.models import ReviewCard
from tests.support.factories import create_highlight
from tests.support.sync_requests import build_change, get_error_codes, post_sync


@pytest.fixture
def card(user):
    return db.session.get(ReviewCard, create_highlight(user).id)


@pytest.fixture
def executed_statements(app):
    statements = []

    def record_statement(statement, **_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(db.engine, "before_cursor_execute", record_statement)


def build_grade(highlight_id, interval_days, age_hours=0):
    return build_change(
        "reviewLog",
        "create",
        age=timedelta(hours=age_hours),
        highlightId=highlight_id,
        grade="good",
        reviewedAt="2027-01-14T08:00:00Z",
        localDate="2027-01-14",
        ease=2.5,
        intervalDays=interval_days,
        repetitions=1,
        dueAt="2027-02-01T08:00:00Z",
    )


def build_undo(grade):
    return build_change("reviewLog", "delete", grade["entityId"])


def test_later_grade_sets_the_card_although_it_arrives_first(client, card):
    post_sync(client, build_grade(card.id, 7), device_id="a")
    post_sync(client, build_grade(card.id, 3, age_hours=1), device_id="b")

    assert card.interval_days == 7


def test_undo_in_the_same_batch_restores_the_previous_grade(client, card):
    second_grade = build_grade(card.id, 7)

    post_sync(client, build_grade(card.id, 3), second_grade, build_undo(second_grade))

    assert card.interval_days == 3


def test_undone_grade_does_not_block_an_earlier_one(client, card):
    grade = build_grade(card.id, 7)
    post_sync(client, grade, build_undo(grade), device_id="a")

    post_sync(client, build_grade(card.id, 3, age_hours=1), device_id="b")

    assert card.interval_days == 3


def test_grade_of_an_absent_highlight_is_accepted(client):
    assert get_error_codes(post_sync(client, build_grade(uuid4(), 3))) == [None]


def test_one_statement_updates_cards_whose_changed_fields_differ(client, user, executed_statements):
    grades = [build_grade(create_highlight(user).id, interval_days) for interval_days in (1, 7, 1)]

    post_sync(client, *grades)

    assert sum(sql.startswith("UPDATE review_cards") for sql in executed_statements) == 1
