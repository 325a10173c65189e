from cachetools import LRUCache

from margent.core.clock import get_current_time
from margent.search import embedding_matrix
from margent.search.embedding_matrix import load_embedding_matrix
from margent.search.indexing import index_next_batch
from margent.search.vector_store import PassageScope, load_passages
from tests.support.factories import create_highlight, set_fields
from tests.support.search import ASTRONOMY_TEXTS, SLEEP_TEXTS, create_highlights


def load_highlight_matrix(user):
    index_next_batch(user.id)
    return load_embedding_matrix(PassageScope(user.id, ("highlight",)))


def list_matrix_texts(user):
    passages = load_passages(load_highlight_matrix(user).passage_ids.tolist())
    return [passage.text for passage in passages]


def test_unchanged_library_reuses_the_cached_matrix(user):
    create_highlights(user, SLEEP_TEXTS)

    assert load_highlight_matrix(user) is load_highlight_matrix(user)


def test_new_highlight_joins_the_cached_matrix(user):
    create_highlight(user, text="First")
    load_highlight_matrix(user)

    create_highlight(user, text="Second")

    assert list_matrix_texts(user) == ["First", "Second"]


def test_deleted_highlight_leaves_the_cached_matrix(user):
    highlight = create_highlight(user)
    load_highlight_matrix(user)

    set_fields(highlight, deleted_at=get_current_time())

    assert len(load_highlight_matrix(user).rows) == 0


def test_rows_stay_aligned_with_their_ids_after_an_edit(user):
    highlights = create_highlights(user, SLEEP_TEXTS)
    load_highlight_matrix(user)

    set_fields(highlights[1], text=ASTRONOMY_TEXTS[0])
    matrix = load_highlight_matrix(user)

    embeddings = dict(zip(matrix.passage_ids.tolist(), map(bytes, matrix.rows), strict=True))
    passages = load_passages(list(embeddings))
    assert embeddings == {passage.id: passage.embedding for passage in passages}


def test_matrix_larger_than_the_cache_is_still_returned(user, monkeypatch):
    monkeypatch.setattr(embedding_matrix, "_cache", LRUCache(maxsize=0))
    create_highlight(user, text="First")

    assert list_matrix_texts(user) == ["First"]
