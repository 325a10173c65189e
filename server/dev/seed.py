"""Sample accounts, filled with public-domain text."""

import random
import tomllib
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any, Literal
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select

from dev.sample_items import add_sample_items
from margent.accounts.models import User
from margent.accounts.service import get_or_create_user
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.library.highlights import create_highlight
from margent.library.items import create_item
from margent.library.schemas import HighlightCreate, ItemCreate, TagCreate
from margent.library.tags import create_tag
from margent.reading.schemas import ReadingSessionCreate
from margent.reading.service import create_reading_session
from margent.review.cards import create_review_log
from margent.review.models import Grade
from margent.review.schemas import ReviewLogCreate
from margent.sync.records import Edit, update_record

AccountPreset = Literal["empty", "library", "lapsed"]

TEST_LOGINS: dict[str, AccountPreset] = {
    "ada@example.com": "library",
    "lapsed@example.com": "lapsed",
}
BOOKS_PATH = Path(__file__).with_name("sample_books.toml")
STREAK_DAY_COUNT = 12
# The latest grade of a card and its result: (grade, ease, interval_days, repetitions).
SAMPLE_GRADES: list[tuple[Grade, float, float, int]] = [
    ("good", 2.5, 7.5, 3),
    ("good", 2.5, 3, 2),
    ("easy", 2.65, 9.75, 3),
    ("hard", 2.35, 9, 4),
    ("good", 2.5, 7.5, 3),
    ("easy", 2.8, 11.2, 2),
    ("again", 2.3, 1, 0),
]


def create_sample_account(email: str, preset: AccountPreset, timezone: str) -> User:
    """Return the user with `email`, creating it from `preset` if it does not exist."""
    existing_user = db.session.scalar(select(User).where(User.email == email))
    if existing_user is not None:
        return existing_user

    user = get_or_create_user(email, timezone)
    if preset != "empty":
        _add_library(user)
    if preset == "lapsed":
        update_record(user, {"trial_ends_at": _subtract_days(3)})
    db.session.commit()
    return user


def _add_library(user: User) -> None:
    generator = random.Random(1)
    highlight_ids: list[UUID] = []
    for book_index, book in enumerate(tomllib.loads(BOOKS_PATH.read_text("utf-8"))["books"]):
        edit = Edit(_subtract_days(20 + book_index))
        item_id = _add_book(user, book, edit)
        highlight_ids += _add_highlights(user, item_id, book["highlights"], edit)
        for day_count in (book_index, book_index + 8):
            session = ReadingSessionCreate(
                item_id=item_id,
                started_at=_subtract_days(day_count),
                seconds=generator.randint(10, 55) * 60,
            )
            create_reading_session(user, uuid4(), session, edit)
    generator.shuffle(highlight_ids)
    _add_review_history(user, highlight_ids)
    add_sample_items(user)
    update_record(user, {"has_seen_grade_guide": True})


def _add_book(user: User, book: dict[str, Any], edit: Edit) -> UUID:
    fields = ItemCreate(
        type="book",
        title=book["title"],
        author=book["author"],
        annotation=book.get("annotation", ""),
        location=book.get("location", "inbox"),
        is_favorite=book.get("is_favorite", False),
        tag_ids=_add_tags(user, book.get("tags", []), edit),
    )
    return create_item(user, uuid4(), fields, edit).id


def _add_highlights(
    user: User, item_id: UUID, highlights: list[dict[str, Any]], edit: Edit
) -> list[UUID]:
    highlight_ids = []
    for index, highlight in enumerate(highlights):
        fields = HighlightCreate(
            **{name: value for name, value in highlight.items() if name != "tags"},
            item_id=item_id,
            sort_order=index,
            origin="import",
            tag_ids=_add_tags(user, highlight.get("tags", []), edit),
        )
        highlight_ids.append(create_highlight(user, uuid4(), fields, edit).id)
    return highlight_ids


def _add_tags(user: User, names: list[str], edit: Edit) -> list[UUID]:
    return [create_tag(user, uuid4(), TagCreate(name=name), edit).id for name in names]


def _add_review_history(user: User, highlight_ids: list[UUID]) -> None:
    """Grade each card once, on one of the STREAK_DAY_COUNT days before today."""
    for index, highlight_id in enumerate(highlight_ids):
        grade, ease, interval_days, repetitions = SAMPLE_GRADES[index % len(SAMPLE_GRADES)]
        reviewed_at = _subtract_days(1 + index % STREAK_DAY_COUNT)
        log = ReviewLogCreate(
            highlight_id=highlight_id,
            grade=grade,
            reviewed_at=reviewed_at,
            local_date=reviewed_at.astimezone(ZoneInfo(user.timezone)).date(),
            ease=ease,
            interval_days=interval_days,
            repetitions=repetitions,
            due_at=reviewed_at + timedelta(days=interval_days),
        )
        create_review_log(user, uuid4(), log, Edit(reviewed_at))


def _subtract_days(day_count: int) -> datetime:
    return get_current_time() - timedelta(days=day_count)
