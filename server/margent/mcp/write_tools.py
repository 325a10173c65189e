"""Tools that change the library. Each docstring is the description that the model receives."""

from collections.abc import Sequence
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from margent.library.models import HighlightColor, ItemLocation
from margent.mcp.api_client import call_api
from margent.mcp.results import HighlightResult, ItemResult, TaggedResult, TagResult


async def save_url(url: str, location: ItemLocation = "inbox") -> ItemResult:
    """Save an article, video, podcast or post. Its text is readable once status is "ready"."""
    return await call_api(ItemResult, "POST", "/items", url=url, location=location)


async def update_item(
    item_id: UUID,
    location: ItemLocation | None = None,
    is_favorite: bool | None = None,
    annotation: str | None = None,
) -> ItemResult:
    """Move, favorite or annotate an item. Each given field replaces the stored value."""
    fields = {"location": location, "is_favorite": is_favorite, "annotation": annotation}
    return await call_api(ItemResult, "PATCH", f"/items/{item_id}", **fields)


async def create_highlight(
    item_id: UUID, text: str, note: str = "", color: HighlightColor = "yellow"
) -> HighlightResult:
    """Highlight a passage of an item. Quote it exactly, so that the reader can mark it."""
    return await call_api(
        HighlightResult, "POST", "/highlights", item_id=item_id, text=text, note=note, color=color
    )


async def update_highlight(
    highlight_id: UUID,
    text: str | None = None,
    note: str | None = None,
    color: HighlightColor | None = None,
    is_favorite: bool | None = None,
    in_review: bool | None = None,
) -> HighlightResult:
    """Edit a highlight. Each given field replaces the stored value."""
    return await call_api(
        HighlightResult,
        "PATCH",
        f"/highlights/{highlight_id}",
        text=text,
        note=note,
        color=color,
        is_favorite=is_favorite,
        in_review=in_review,
    )


async def update_tags(
    record_type: Literal["item", "highlight"],
    record_id: UUID,
    added_names: Annotated[Sequence[str], Field(max_length=20)] = (),
    removed_ids: Sequence[UUID] = (),
) -> TaggedResult:
    """Tag an item or a highlight. Unknown names become new tags, and its other tags are kept."""
    path = f"/{record_type}s/{record_id}"
    record = await call_api(TaggedResult, "GET", path)
    tag_ids = [tag_id for tag_id in record.tag_ids if tag_id not in removed_ids]
    for name in added_names:
        tag = await call_api(TagResult, "POST", "/tags", name=name)
        tag_ids.append(tag.id)
    return await call_api(TaggedResult, "PATCH", path, tag_ids=tag_ids)
