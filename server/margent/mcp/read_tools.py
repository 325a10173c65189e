"""Tools that change nothing. Each docstring is the description that the model receives."""

from typing import Literal
from uuid import UUID

from margent.library.models import ItemLocation, ItemType
from margent.mcp.api_client import call_api
from margent.mcp.results import (
    DailyReviewResult,
    HighlightResult,
    ItemResult,
    ItemTextResult,
    ResultPage,
    SearchResult,
    TagResult,
)

DEFAULT_LIMIT = 20


async def search_library(
    query: str, mode: Literal["keyword", "meaning"] = "keyword", limit: int = DEFAULT_LIMIT
) -> SearchResult:
    """Search highlights and items, best match first. Mode "meaning" needs no exact words."""
    return await call_api(SearchResult, "GET", "/search", query=query, mode=mode, limit=limit)


async def list_items(
    location: ItemLocation | None = None,
    item_type: ItemType | None = None,
    tag_id: UUID | None = None,
    cursor: str | None = None,
    limit: int = DEFAULT_LIMIT,
) -> ResultPage[ItemResult]:
    """List saved books, articles and other items, newest first. Pass nextCursor for more."""
    filters = {"location": location, "type": item_type, "tag_id": tag_id}
    return await call_api(
        ResultPage[ItemResult], "GET", "/items", cursor=cursor, limit=limit, **filters
    )


async def get_item(item_id: UUID) -> ItemResult:
    """Get one item's title, author, fetch status, reading progress and annotation."""
    return await call_api(ItemResult, "GET", f"/items/{item_id}")


async def read_item_text(item_id: UUID, offset: int = 0) -> ItemTextResult:
    """Read the text of an article, transcript or file. Pass nextOffset to read the next part."""
    return await call_api(ItemTextResult, "GET", f"/items/{item_id}/text", offset=offset)


async def list_highlights(
    item_id: UUID | None = None,
    tag_id: UUID | None = None,
    is_favorite: bool | None = None,
    cursor: str | None = None,
    limit: int = DEFAULT_LIMIT,
) -> ResultPage[HighlightResult]:
    """List highlights with their notes, newest first. Pass nextCursor for more."""
    filters = {"item_id": item_id, "tag_id": tag_id, "is_favorite": is_favorite}
    return await call_api(
        ResultPage[HighlightResult], "GET", "/highlights", cursor=cursor, limit=limit, **filters
    )


async def get_highlight(highlight_id: UUID) -> HighlightResult:
    """Get one highlight with its note."""
    return await call_api(HighlightResult, "GET", f"/highlights/{highlight_id}")


async def list_tags(cursor: str | None = None) -> ResultPage[TagResult]:
    """List the ids and names of the user's tags. Pass nextCursor for more."""
    return await call_api(ResultPage[TagResult], "GET", "/tags", cursor=cursor)


async def get_daily_review() -> DailyReviewResult:
    """Get the highlights left in today's spaced-repetition review. It grades none of them."""
    return await call_api(DailyReviewResult, "GET", "/review/queue")
