"""Turns ranked passages into the highlights and items of a search response."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from margent.accounts.entitlements import require_entitlement
from margent.accounts.models import User
from margent.core.database import db
from margent.library.models import Highlight, Item
from margent.library.schemas import HighlightResponse, ItemResponse
from margent.search.indexing import index_recent_changes
from margent.search.keyword import find_keyword_passages
from margent.search.meaning import DEFAULT_CANDIDATE_COUNT, find_similar_passages
from margent.search.models import Passage
from margent.search.schemas import HighlightMatch, ItemMatch, SearchQuery, SearchResponse
from margent.search.vector_store import PassageScope


def search_library(user: User, query: SearchQuery) -> SearchResponse:
    is_index_complete = index_recent_changes(user)
    highlight_scope = PassageScope(user.id, ("highlight", "note"))
    item_scope = PassageScope(user.id, ("heading", "annotation", "content"))
    if query.mode == "meaning":
        require_entitlement(user)
        highlight_passages = _find_by_meaning(highlight_scope, query)
        item_passages = _find_by_meaning(item_scope, query)
    else:
        highlight_passages = find_keyword_passages(Highlight, highlight_scope, query.query)
        item_passages = find_keyword_passages(Item, item_scope, query.query)
    return SearchResponse(
        highlights=_list_highlight_matches(highlight_passages, query.limit),
        items=_list_item_matches(item_passages, query.limit),
        is_index_complete=is_index_complete,
    )


def load_items(item_ids: Iterable[UUID]) -> dict[UUID, Item]:
    items = db.session.scalars(select(Item).where(Item.id.in_(list(item_ids))))
    return {item.id: item for item in items}


def _find_by_meaning(scope: PassageScope, query: SearchQuery) -> list[Passage]:
    return find_similar_passages(
        scope,
        query.query,
        # Several candidates can be passages of one record.
        candidate_count=max(DEFAULT_CANDIDATE_COUNT, 2 * query.limit),
        include_weak_matches=query.include_weak_matches,
    )


def _list_highlight_matches(passages: list[Passage], limit: int) -> list[HighlightMatch]:
    highlight_ids = list(dict.fromkeys(passage.highlight_id for passage in passages))[:limit]
    rows = db.session.execute(
        select(Highlight, Item.title, Item.author).join(Item).where(Highlight.id.in_(highlight_ids))
    )
    matches = [
        HighlightMatch(
            **dict(HighlightResponse.model_validate(highlight)), title=title, author=author
        )
        for highlight, title, author in rows
    ]
    return sorted(matches, key=lambda match: highlight_ids.index(match.id))


def _list_item_matches(passages: list[Passage], limit: int) -> list[ItemMatch]:
    excerpts: dict[UUID, str | None] = {}
    for passage in passages:
        excerpts.setdefault(passage.item_id, passage.text if passage.kind == "content" else None)
    item_ids = list(excerpts)[:limit]
    matches = [
        ItemMatch(**dict(ItemResponse.model_validate(item)), excerpt=excerpts[item.id])
        for item in load_items(item_ids).values()
    ]
    return sorted(matches, key=lambda match: item_ids.index(match.id))
