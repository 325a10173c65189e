"""Margent's own Markdown and Obsidian exports."""

from pydantic import ConfigDict, Field, ValidationError

from margent.core.schemas import RequestSchema, RequestTimestamp
from margent.imports.parsed import ParsedHighlight, ParsedImport, ParsedItem
from margent.library.markdown_layout import read_blocks
from margent.library.models import HighlightColor, ItemLocation, ItemType


class _Properties(RequestSchema):
    # A later version may export more properties.
    model_config = ConfigDict(extra="ignore")

    tag_names: tuple[str, ...] = Field(default=(), alias="tags")
    is_favorite: bool = False
    created_at: RequestTimestamp | None = None


class _ItemProperties(_Properties):
    title: str = ""
    author: str = ""
    type: ItemType = "book"
    source_url: str | None = None
    location: ItemLocation = "inbox"
    is_read: bool = False
    read_at: RequestTimestamp | None = None


class _HighlightProperties(_Properties):
    color: HighlightColor = "yellow"
    location_label: str = ""
    in_review: bool = True


def is_margent_markdown(text: str) -> bool:
    return "\n<!-- margent:item " in f"\n{text}"


def add_exported_items(text: str, file_stem: str, parsed: ParsedImport) -> None:
    """A callout belongs to the item above it, and a note or properties to the quote above."""
    item: ParsedItem | None = None
    for kind, content in read_blocks(text):
        if item is None or kind == "item":
            item = ParsedItem(file_stem, is_standalone=kind == "item")
            parsed.items.append(item)
        if kind == "item":
            _apply_properties(item, _ItemProperties, content, parsed)
        elif kind == "quote":
            item.highlights.append(ParsedHighlight(content))
        elif kind == "highlight" and item.highlights:
            _apply_properties(item.highlights[-1], _HighlightProperties, content, parsed)
        elif kind == "note" and item.highlights:
            item.highlights[-1].notes += (content,)
        elif kind in ("abstract", "note"):
            item.notes.append(content)


def _apply_properties(
    target: ParsedItem | ParsedHighlight, schema: type[_Properties], json: str, parsed: ParsedImport
) -> None:
    try:
        properties = schema.model_validate_json(json)
    except ValidationError:
        parsed.skipped["unreadable"] += 1
        return
    for name in properties.model_fields_set:
        setattr(target, name, getattr(properties, name))
