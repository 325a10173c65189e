"""The cases that the app's tests also run, so that both sides compute the same queue."""

from datetime import date, datetime
from uuid import UUID, uuid4

import pytest

from margent.core.clock import get_current_time
from margent.core.database import db
from margent.library.highlights import create_highlight
from margent.library.schemas import HighlightCreate
from margent.review.cards import compute_first_due_time, create_review_log, delete_review_log
from margent.review.models import ReviewCard, ReviewLog
from margent.review.queue import get_daily_queue
from margent.review.schemas import ReviewLogCreate
from margent.sync.records import Edit
from tests.support.factories import create_item, set_fields
from tests.support.shared_cases import get_case_name, load_shared_cases

CASES = load_shared_cases("reviewCases.json")


def create_case_log(user, highlight, case_log):
    log_id = uuid4()
    fields = ReviewLogCreate(
        highlight_id=highlight.id,
        grade="good",
        reviewed_at=get_current_time(),
        local_date=date.fromisoformat(case_log["localDate"]),
        is_practice=case_log.get("isPractice", False),
        ease=2.5,
        interval_days=1,
        repetitions=1,
        due_at=get_current_time(),
    )
    create_review_log(user, log_id, fields, Edit())
    if case_log.get("isUndone"):
        delete_review_log(db.session.get(ReviewLog, log_id), Edit())


def create_case_card(user, highlight_id, case_card):
    item = create_item(user, location=case_card.get("location", "inbox"))
    fields = HighlightCreate(
        item_id=item.id, text=case_card["name"], in_review=case_card.get("inReview", True)
    )
    highlight = create_highlight(user, highlight_id, fields, Edit())
    for case_log in case_card.get("logs", []):
        create_case_log(user, highlight, case_log)
    if deleted_entity := case_card.get("deletedEntity"):
        set_fields(item if deleted_entity == "item" else highlight, deleted_at=get_current_time())
    set_fields(
        db.session.get(ReviewCard, highlight.id),
        due_at=datetime.fromisoformat(case_card["dueAt"]),
        queue_order=case_card.get("queueOrder", 0),
        is_deferred=case_card.get("isDeferred", False),
    )


@pytest.mark.parametrize("case", CASES["firstDueTimes"], ids=get_case_name)
def test_new_card_is_due_at_the_same_clock_time_tomorrow(case):
    due_at = compute_first_due_time(datetime.fromisoformat(case["savedAt"]), case["timezone"])

    assert due_at == datetime.fromisoformat(case["expected"])


@pytest.mark.parametrize("case", CASES["queues"], ids=get_case_name)
def test_daily_queue(user, case):
    set_fields(user, timezone=case["timezone"], daily_card_count=case["dailyCardCount"])
    for index, case_card in enumerate(case["cards"], start=1):
        create_case_card(user, UUID(int=index), case_card)

    queue = get_daily_queue(user, datetime.fromisoformat(case["now"]))

    assert [entry.highlight.text for entry in queue.entries] == case["expected"]
