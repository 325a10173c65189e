"""Suggests the user's own tags for a text, and then general tag names."""

from collections import defaultdict
from uuid import UUID

import numpy as np
from sqlalchemy import func, select

from margent.accounts.models import User
from margent.core.database import db
from margent.library.models import Highlight, Tag
from margent.search.embedder import DATA_DIRECTORY, FloatArray, get_embedder, normalize_vectors
from margent.search.indexing import index_recent_changes
from margent.search.models import Passage
from margent.search.schemas import TagSuggestion
from margent.search.text import normalize_text
from margent.search.vector_store import PassageScope, decode_embeddings

GENERAL_TAG_NAMES = (DATA_DIRECTORY / "general_tags.txt").read_text("utf-8").split()
MAX_SUGGESTION_COUNT = 5
MAX_GENERAL_SUGGESTION_COUNT = 3
MIN_SIMILARITY = 0.34
MIN_SHARE_OF_BEST_SIMILARITY = 0.8
MAX_EXAMPLE_COUNT = 5000


def list_tag_suggestions(user: User, text: str) -> list[TagSuggestion]:
    index_recent_changes(user)
    [text_vector] = get_embedder().embed_texts([text])

    tags = list(db.session.scalars(select(Tag).filter_by(user_id=user.id, deleted_at=None)))
    own_suggestions = [
        TagSuggestion(name=tags[index].name, tag_id=tags[index].id)
        for index in _rank_similar_rows(_embed_tags(user.id, tags, text), text_vector)
    ]

    own_stems = {_get_stem(tag.name) for tag in tags}
    general_suggestions = [
        TagSuggestion(name=name, tag_id=None)
        for name in find_general_tag_names(text_vector)
        if _get_stem(name) not in own_stems
    ]
    suggestions = own_suggestions + general_suggestions[:MAX_GENERAL_SUGGESTION_COUNT]
    return suggestions[:MAX_SUGGESTION_COUNT]


def find_general_tag_names(vector: FloatArray) -> list[str]:
    """Return the names of the general subjects that are close to `vector`, the closest first."""
    name_vectors = get_embedder().embed_words(GENERAL_TAG_NAMES)
    return [GENERAL_TAG_NAMES[index] for index in _rank_similar_rows(name_vectors, vector)]


def _embed_tags(user_id: UUID, tags: list[Tag], excluded_text: str) -> FloatArray:
    """Embed each tag as its name plus the centroid of the other highlights that have it."""
    examples = db.session.execute(
        select(Highlight.tag_ids, Passage.embedding)
        .join_from(Passage, Highlight)
        .where(PassageScope(user_id, ("highlight",)).build_condition())
        .where(func.cardinality(Highlight.tag_ids) > 0, Highlight.text != excluded_text)
        .order_by(Passage.id.desc())
        .limit(MAX_EXAMPLE_COUNT)
    )
    embeddings: defaultdict[UUID, list[bytes]] = defaultdict(list)
    for tag_ids, embedding in examples:
        for tag_id in tag_ids:
            embeddings[tag_id].append(embedding)

    vectors = get_embedder().embed_texts([tag.name for tag in tags])
    for index, tag in enumerate(tags):
        vectors[index] += normalize_vectors(decode_embeddings(embeddings[tag.id]).sum(axis=0))
    return normalize_vectors(vectors)


def _rank_similar_rows(vectors: FloatArray, text_vector: FloatArray) -> list[int]:
    similarities = vectors @ text_vector
    cutoff = max(MIN_SIMILARITY, MIN_SHARE_OF_BEST_SIMILARITY * similarities.max(initial=0))
    return [int(index) for index in np.argsort(-similarities) if similarities[index] >= cutoff]


def _get_stem(name: str) -> str:
    return normalize_text(name).removesuffix("s")
