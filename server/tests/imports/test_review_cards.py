from datetime import UTC, datetime, timedelta

import pytest

from margent.core.clock import get_current_time
from margent.library.models import Highlight, Item
from margent.review.models import ReviewCard
from tests.support.imports import build_clipping, build_clippings, list_records


def test_cards_of_one_import_are_all_due_a_day_after_it(imports, time_machine):
    now = get_current_time().replace(microsecond=0) + timedelta(seconds=1)
    time_machine.move_to(now, tick=False)

    imports.import_file(build_clippings(3))

    assert {card.due_at for card in list_records(ReviewCard)} == {now + timedelta(days=1)}


def test_highlight_keeps_its_original_date(imports):
    imports.import_file(build_clipping())

    assert list_records(Highlight)[0].created_at == datetime(2024, 3, 3, 21, 5, 12, tzinfo=UTC)


def test_queue_order_interleaves_books(imports):
    imports.import_file(build_clippings(3, "A") + build_clippings(1, "B") + build_clippings(2, "C"))

    titles = {highlight.id: highlight.text[0] for highlight in list_records(Highlight)}
    cards = sorted(list_records(ReviewCard), key=lambda card: card.queue_order)
    assert "".join(titles[card.id] for card in cards) == "ABCACA"


@pytest.mark.parametrize(("highlight_count", "expected"), [(30, False), (31, True)])
def test_preview_asks_above_three_times_daily_card_count(imports, highlight_count, expected):
    job = imports.preview_file(build_clippings(highlight_count))

    assert job["summary"]["needsReviewChoice"] is expected


@pytest.mark.parametrize(("highlight_count", "expected"), [(30, False), (31, True)])
def test_only_a_large_import_is_deferred_by_default(imports, highlight_count, expected):
    imports.import_file(build_clippings(highlight_count))

    assert {card.is_deferred for card in list_records(ReviewCard)} == {expected}


@pytest.mark.parametrize(
    ("review_choice", "is_deferred", "in_review"),
    [("gradual", True, True), ("tomorrow", False, True), ("none", False, False)],
)
def test_review_choice_sets_the_cards(imports, review_choice, is_deferred, in_review):
    imports.import_file(build_clippings(31), reviewChoice=review_choice)

    assert {card.is_deferred for card in list_records(ReviewCard)} == {is_deferred}
    assert {highlight.in_review for highlight in list_records(Highlight)} == {in_review}


def test_finished_job_offers_one_day_of_cards_for_practice(imports):
    job = imports.import_file(build_clippings(12))

    expected = [str(card.id) for card in list_records(ReviewCard)[:10]]
    assert job["summary"]["practiceHighlightIds"] == expected


def test_revisions_put_the_book_first_and_each_card_after_its_highlight(imports):
    imports.import_file(build_clippings(2))

    records = [record for model in (ReviewCard, Highlight, Item) for record in list_records(model)]
    entities = [record.entity for record in sorted(records, key=lambda record: record.revision)]
    assert entities == ["item", "highlight", "reviewCard", "highlight", "reviewCard"]
