"""Meaning search: the nearest embeddings and the literal matches, ranked together."""

from sqlalchemy import select

from margent.core.database import db
from margent.search.embedder import get_embedder
from margent.search.embedding_matrix import load_embedding_matrix
from margent.search.keyword import count_contained_terms
from margent.search.models import Passage
from margent.search.ranking import MeaningQuery
from margent.search.vector_store import PassageScope, decode_embeddings, load_passages

DEFAULT_CANDIDATE_COUNT = 40


def find_similar_passages(
    scope: PassageScope,
    query_text: str,
    *,
    candidate_count: int = DEFAULT_CANDIDATE_COUNT,
    include_weak_matches: bool = False,
) -> list[Passage]:
    """Return the passages in `scope` that are relevant to `query_text`, best first."""
    query = MeaningQuery(get_embedder(), query_text)
    candidate_ids = load_embedding_matrix(scope).find_nearest_ids(query.vector, candidate_count)
    if query.unknown_words:
        candidate_ids += _find_literal_match_ids(scope, query.unknown_words, candidate_count)

    passages = load_passages(candidate_ids)
    texts = [passage.text for passage in passages]
    vectors = decode_embeddings([passage.embedding for passage in passages])
    indexes = query.rank_texts(texts, vectors, include_weak_matches=include_weak_matches)
    return [passages[index] for index in indexes]


def _find_literal_match_ids(scope: PassageScope, words: list[str], limit: int) -> list[int]:
    match_count = count_contained_terms(words)
    statement = (
        select(Passage.id)
        .where(scope.build_condition(), match_count > 0)
        .order_by(match_count.desc(), Passage.id.desc())
        .limit(limit)
    )
    return list(db.session.scalars(statement))
