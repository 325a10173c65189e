from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import select

from margent.core.clock import get_current_time
from margent.core.database import db
from margent.core.file_storage import build_item_file_key, prepare_file_path
from margent.library import trash
from margent.library.models import Highlight, Item, Tag
from margent.library.tasks import enqueue_trash_purges
from margent.review.models import ReviewCard, ReviewLog
from tests.support.factories import create_highlight, create_item, create_tag, set_fields
from tests.support.sync_requests import build_change, get_error_codes, get_record_data, post_sync


@pytest.fixture
def run_purge(run_queued_tasks):
    def run_periodic_task():
        enqueue_trash_purges()
        run_queued_tasks()

    return run_periodic_task


def mark_deleted(record, age_days):
    return set_fields(record, deleted_at=get_current_time() - timedelta(days=age_days)).id


def list_ids(model):
    return set(db.session.scalars(select(model.id)))


def create_item_with_alias(user):
    item = create_item(user)
    alias = create_item(user, merged_into_id=item.id)
    return item, alias


def test_an_item_is_purged_only_after_30_days(user, run_purge):
    mark_deleted(create_item(user), age_days=30.1)
    recent_item_id = mark_deleted(create_item(user), age_days=29.9)
    undeleted_item = create_item(user)

    run_purge()

    assert list_ids(Item) == {recent_item_id, undeleted_item.id}


def test_devices_learn_that_an_item_its_highlight_and_its_card_are_purged(client, user, run_purge):
    item = create_item(user)
    highlight_id = create_highlight(user, item).id
    item_id = mark_deleted(item, age_days=31)
    cursor = post_sync(client)["cursor"]

    run_purge()

    response = post_sync(client, cursor=cursor)
    assert get_record_data(response, "item", item_id) is None
    assert get_record_data(response, "highlight", highlight_id) is None
    assert get_record_data(response, "reviewCard", highlight_id) is None


def test_purging_a_highlight_keeps_the_others_of_its_item(user, run_purge):
    item = create_item(user)
    mark_deleted(create_highlight(user, item), age_days=31)
    other_highlight = create_highlight(user, item, text="Simplify, simplify.")

    run_purge()

    assert list_ids(Highlight) == list_ids(ReviewCard) == {other_highlight.id}


def test_log_entries_outlive_a_purged_highlight(client, user, run_purge):
    highlight = create_highlight(user)
    change = build_change(
        "reviewLog",
        "create",
        highlightId=str(highlight.id),
        grade="good",
        reviewedAt=get_current_time().isoformat(),
        localDate=get_current_time().date().isoformat(),
        isPractice=True,
    )
    post_sync(client, change)
    mark_deleted(highlight, age_days=31)

    run_purge()

    assert list_ids(ReviewLog) == {UUID(change["entityId"])}


def test_the_files_of_a_purged_item_are_deleted(user, run_purge):
    item_id = mark_deleted(create_item(user), age_days=31)
    path = prepare_file_path(build_item_file_key(user.id, item_id, "walden.epub"))
    path.write_bytes(b"content")

    run_purge()

    assert not path.parent.exists()


def test_an_alias_is_kept_while_its_target_exists(user, run_purge):
    item, alias = create_item_with_alias(user)
    mark_deleted(alias, age_days=400)

    run_purge()

    assert list_ids(Item) == {item.id, alias.id}


def test_an_alias_is_purged_with_its_target(user, run_purge):
    item, alias = create_item_with_alias(user)
    mark_deleted(alias, age_days=40)
    mark_deleted(item, age_days=31)

    run_purge()

    assert list_ids(Item) == set()


def test_a_chain_of_merged_tags_is_purged_with_its_last_target(user, run_purge):
    first_tag, second_tag, last_tag = (create_tag(user, name) for name in ("a", "b", "c"))
    mark_deleted(set_fields(first_tag, merged_into_id=second_tag.id), age_days=50)
    mark_deleted(set_fields(second_tag, merged_into_id=last_tag.id), age_days=40)
    mark_deleted(last_tag, age_days=31)

    run_purge()

    assert list_ids(Tag) == set()


def test_an_item_that_is_restored_while_its_purge_is_queued_is_kept(user, run_queued_tasks):
    item = create_item(user)
    mark_deleted(item, age_days=31)
    enqueue_trash_purges()
    set_fields(item, deleted_at=None)

    run_queued_tasks()

    assert list_ids(Item) == {item.id}


def test_restoring_a_purged_item_is_rejected_as_gone(client, user, run_purge):
    item_id = mark_deleted(create_item(user), age_days=31)
    run_purge()

    response = post_sync(client, build_change("item", "update", item_id, deletedAt=None))

    assert get_error_codes(response) == ["gone"]


def test_a_trash_larger_than_one_batch_is_purged_completely(user, run_purge, monkeypatch):
    monkeypatch.setattr(trash, "PURGE_BATCH_SIZE", 2)
    monkeypatch.setattr(trash, "MAX_IDS_PER_STATEMENT", 1)
    for _ in range(5):
        item = create_item(user)
        create_highlight(user, item)
        mark_deleted(item, age_days=31)

    run_purge()

    assert list_ids(Item) == list_ids(Highlight) == set()
