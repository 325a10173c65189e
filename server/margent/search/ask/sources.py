"""Selection of the passages from which a question is answered."""

import re
from dataclasses import dataclass, replace
from uuid import UUID

from sqlalchemy import select

from margent.core.database import db
from margent.library.models import Item
from margent.search.embedder import get_embedder, normalize_vectors
from margent.search.embedding_matrix import load_embedding_matrix
from margent.search.meaning import find_similar_passages
from margent.search.models import Passage
from margent.search.schemas import Citation
from margent.search.service import load_items
from margent.search.text import split_words
from margent.search.vector_store import PassageScope, load_passages

MAX_SOURCE_COUNT = 8
# Shorter content is usually a heading or a caption.
MIN_CONTENT_LENGTH = 40
# A lowercase word with a lower weight is an ordinary word, even if it is also an author's surname.
MIN_SURNAME_WEIGHT = 6
# Words that frame a question and say nothing about its subject.
FRAMING_WORDS = frozenset(
    split_words("""a about according an and any anything are article author book can could did do
    does episode explain for from give has have highlight highlighted highlights how i idea ideas in
    is it its key library main me my of on piece please point points said saved say says should
    summarise summarize summary takeaways tell that the there this to video was were what when where
    which who why would""")
)
FRAMING_PHRASE = re.compile(r"\b(?:know|learn|learned|read|think|write) about\b", re.IGNORECASE)


@dataclass(frozen=True)
class Retrieval:
    subject: str
    """What the question is about. Empty when it asks for an overview."""
    sources: list[Citation]
    """Numbered from 1, the most relevant first."""


def retrieve_sources(user_id: UUID, question: str, item_id: UUID | None) -> Retrieval:
    """Search `item_id`, or else the items of an author whom `question` names, or else all items."""
    all_words = split_words(FRAMING_PHRASE.sub("", question))
    words = [word for word in all_words if word not in FRAMING_WORDS]
    scope = PassageScope(user_id, ("highlight", "content"), (item_id,) if item_id else None)
    if author_item_ids := _find_author_items(user_id, question, item_id):
        author_words = {word for author in author_item_ids.values() for word in author}
        subject = " ".join(word for word in words if word not in author_words)
        retrieval = _retrieve_in_scope(replace(scope, item_ids=tuple(author_item_ids)), subject)
        if retrieval.sources:
            return retrieval
    return _retrieve_in_scope(scope, " ".join(words))


def _find_author_items(user_id: UUID, question: str, item_id: UUID | None) -> dict[UUID, list[str]]:
    """Return the words of the author of each item whose author's surname is in `question`."""
    words = split_words(question)
    weights = get_embedder().get_word_weights(words)
    names = {
        word
        for word, weight in zip(words, weights, strict=True)
        if weight == 0 or weight >= MIN_SURNAME_WEIGHT or f" {word.title()}" in question
    }
    statement = select(Item.id, Item.author).filter_by(user_id=user_id, deleted_at=None)
    rows = db.session.execute(statement.filter_by(id=item_id) if item_id else statement)
    authors = {row.id: split_words(row.author) for row in rows}
    return {key: author for key, author in authors.items() if author and author[-1] in names}


def _retrieve_in_scope(scope: PassageScope, subject: str) -> Retrieval:
    if subject:
        passages = find_similar_passages(scope, subject)
    elif scope.item_ids:
        passages = _find_typical_passages(scope)
    else:
        passages = []
    passages = [
        passage
        for passage in passages
        if passage.highlight_id or len(passage.text) >= MIN_CONTENT_LENGTH
    ][:MAX_SOURCE_COUNT]
    items = load_items(passage.item_id for passage in passages)
    sources = [
        Citation(
            number=number,
            text=passage.text,
            item_id=passage.item_id,
            highlight_id=passage.highlight_id,
            title=items[passage.item_id].title,
            author=items[passage.item_id].author,
        )
        for number, passage in enumerate(passages, start=1)
    ]
    return Retrieval(subject, sources)


def _find_typical_passages(scope: PassageScope) -> list[Passage]:
    matrix = load_embedding_matrix(scope)
    centroid = normalize_vectors(matrix.rows.sum(axis=0))
    return load_passages(matrix.find_nearest_ids(centroid, MAX_SOURCE_COUNT))
