"""Keyword search. A record matches when it contains every term of the query."""

from uuid import UUID

from sqlalchemy import ColumnElement, Integer, any_, func, literal, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from margent.core.database import db
from margent.library.models import Highlight, Item, Tag
from margent.search.models import Passage
from margent.search.schemas import MAX_RESULT_COUNT
from margent.search.text import normalize_text
from margent.search.vector_store import PassageScope, load_passages

MAX_TERM_COUNT = 12


def find_keyword_passages(
    model: type[Highlight | Item], scope: PassageScope, query_text: str
) -> list[Passage]:
    """Return the best passage of each matching `model` record in `scope`, best first."""
    terms = _parse_terms(query_text)
    if not terms:
        return []
    record_id = Passage.highlight_id if model is Highlight else Passage.item_id
    whole_words = [f" {term} " for term in terms]
    match_count = count_contained_terms([*terms, *whole_words, " ".join(terms)])
    score = match_count * (1 + (Passage.kind == "heading").cast(Integer))
    term_conditions = _build_term_conditions(model, scope.user_id, terms)
    # The longest term is usually the rarest, so only the records that have it are scored.
    candidate_ids = (
        select(record_id)
        .join_from(Passage, model, model.id == record_id)
        .where(scope.build_condition(), term_conditions[max(terms, key=len)])
        .correlate(None)
        .scalar_subquery()
    )
    statement = (
        select(func.array_agg(aggregate_order_by(Passage.id, score.desc(), Passage.id))[1])
        .join_from(Passage, model, model.id == record_id)
        .where(record_id == any_(func.array(candidate_ids)))
        .where(scope.build_condition(), or_(*term_conditions.values()))
        .group_by(record_id)
        .having(*map(func.bool_or, term_conditions.values()))
        .order_by(func.max(score).desc(), func.sum(score).desc(), func.max(Passage.id).desc())
        .limit(MAX_RESULT_COUNT)
    )
    passage_ids = list(db.session.scalars(statement))
    return sorted(load_passages(passage_ids), key=lambda passage: passage_ids.index(passage.id))


def count_contained_terms(terms: list[str]) -> ColumnElement[int]:
    """Return an expression for how many of `terms` a passage contains."""
    return sum((_contains_term(term).cast(Integer) for term in terms), start=literal(0))


def _parse_terms(query_text: str) -> list[str]:
    """Return the normalized words of `query_text`, without the "#" before a tag name."""
    words = (word.removeprefix("#") for word in normalize_text(query_text).split())
    return [word for word in words if word][:MAX_TERM_COUNT]


def _build_term_conditions(
    model: type[Highlight | Item], user_id: UUID, terms: list[str]
) -> dict[str, ColumnElement[bool]]:
    """A term may be in the passage, in the title or author of its item, or in a tag's name."""
    tags = db.session.scalars(select(Tag).filter_by(user_id=user_id, deleted_at=None)).all()
    conditions = {}
    for term in terms:
        tag_ids = [tag.id for tag in tags if term in normalize_text(tag.name)]
        heading_item_ids = select(Passage.item_id).where(
            Passage.user_id == user_id, Passage.kind == "heading", _contains_term(term)
        )
        is_in_heading = Passage.item_id.in_(heading_item_ids.correlate(None))
        conditions[term] = _contains_term(term) | is_in_heading | model.tag_ids.overlap(tag_ids)
    return conditions


def _contains_term(term: str) -> ColumnElement[bool]:
    return func.strpos(Passage.search_text, term) > 0
