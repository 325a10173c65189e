from sqlalchemy import select

from margent.core.clock import get_current_time
from margent.core.database import db
from margent.search import indexing, tasks
from margent.search.embedder import get_embedder
from margent.search.models import Passage
from margent.sync.records import records_committed
from tests.support.factories import create_highlight, create_item, set_fields
from tests.support.search import (
    ASTRONOMY_TEXTS,
    SLEEP_TEXTS,
    create_article,
    create_highlights,
    find_highlight_texts,
    replace_content,
    search_library,
)


def list_passage_values(column, kind):
    return db.session.scalars(select(column).where(Passage.kind == kind)).all()


def test_worker_indexes_a_backlog_of_several_batches(user, run_queued_tasks, monkeypatch):
    monkeypatch.setattr(indexing, "BATCH_REVISION_COUNT", 1)
    create_highlights(user, SLEEP_TEXTS)

    run_queued_tasks()

    assert sorted(list_passage_values(Passage.text, "highlight")) == sorted(SLEEP_TEXTS)


def test_edit_replaces_the_embedding(client, user, run_queued_tasks):
    highlight = create_highlight(user, text=SLEEP_TEXTS[0])
    run_queued_tasks()

    set_fields(highlight, text=ASTRONOMY_TEXTS[0])

    assert find_highlight_texts(client, "afternoon siesta", "meaning") == []
    assert find_highlight_texts(client, "astronomy", "meaning") == [ASTRONOMY_TEXTS[0]]


def test_deleted_highlight_loses_its_passages(user, run_queued_tasks):
    highlight = create_highlight(user)
    run_queued_tasks()

    set_fields(highlight, deleted_at=get_current_time())
    run_queued_tasks()

    assert list_passage_values(Passage.text, "highlight") == []


def test_highlights_are_hidden_only_while_their_item_is_in_trash(client, user):
    item = create_item(user)
    create_highlight(user, item, text=ASTRONOMY_TEXTS[0])

    set_fields(item, deleted_at=get_current_time())
    assert find_highlight_texts(client, "astronomy", "meaning") == []

    set_fields(item, deleted_at=None)
    assert find_highlight_texts(client, "astronomy", "meaning") == [ASTRONOMY_TEXTS[0]]


def test_new_content_replaces_the_old_passages(user, run_queued_tasks):
    article = create_article(user, ["The first version."])
    run_queued_tasks()

    replace_content(article, ["The second version."])
    run_queued_tasks()

    assert list_passage_values(Passage.text, "content") == ["The second version."]


def test_title_edit_does_not_embed_the_content_again(user, run_queued_tasks):
    article = create_article(user, ["The only version."])
    run_queued_tasks()
    [passage_id] = list_passage_values(Passage.id, "content")

    set_fields(article, title="A new title")
    run_queued_tasks()

    assert list_passage_values(Passage.id, "content") == [passage_id]


def test_periodic_task_recovers_from_a_lost_message(user, run_queued_tasks):
    with records_committed.muted():
        highlight = create_highlight(user)

    tasks.index_stale_libraries.delay()
    run_queued_tasks()

    assert list_passage_values(Passage.text, "highlight") == [highlight.text]


def test_change_of_model_embeds_content_again(user, run_queued_tasks, monkeypatch):
    create_article(user, ["The only version."])
    run_queued_tasks()

    monkeypatch.setattr(get_embedder(), "model_id", "next-model")
    tasks.index_stale_libraries.delay()
    run_queued_tasks()

    assert list_passage_values(Passage.model_id, "content") == ["next-model"]


def test_search_reports_a_backlog_that_it_leaves_to_the_workers(client, user, monkeypatch):
    monkeypatch.setattr(indexing, "BATCH_REVISION_COUNT", 1)
    create_highlights(user, SLEEP_TEXTS)

    assert search_library(client, "insomnia", "meaning")["isIndexComplete"] is False
