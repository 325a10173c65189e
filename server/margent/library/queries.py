"""Reads of items, highlights and tags for the public API."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from margent.accounts.models import User
from margent.content.models import ItemContent
from margent.core.database import db
from margent.core.errors import NotFoundError
from margent.core.pagination import Page, select_page
from margent.library.api_schemas import (
    HighlightQuery,
    ItemQuery,
    ItemTextQuery,
    ItemTextResponse,
    RecordQuery,
    TaggedRecordQuery,
)
from margent.library.duplicates import hash_url
from margent.library.models import Highlight, Item, Tag
from margent.sync.lookup import RecordT, get_merge_target, get_record
from margent.sync.models import SyncedRecord


def resolve_record(
    model: type[RecordT], user: User, record_id: UUID, *, include_deleted: bool = False
) -> RecordT:
    """Return the record `record_id`, or the one into which it was merged.

    Unless `include_deleted` is set, a record in Trash and a highlight of one count as absent.
    """
    record = get_merge_target(get_record(model, user.id, record_id))
    if include_deleted:
        return record
    if record.deleted_at is not None:
        raise NotFoundError(f"The {model.entity} with id {record_id} is deleted")
    if isinstance(record, Highlight):
        resolve_record(Item, user, record.item_id)
    return record


def select_items(user: User, query: ItemQuery) -> Page:
    conditions = [*_build_tagged_conditions(Item, user, query), Item.merged_into_id.is_(None)]
    if query.url:
        conditions.append(Item.url_hash == hash_url(query.url))
    if query.type:
        conditions.append(Item.type == query.type)
    if query.location:
        conditions.append(Item.location == query.location)
    return select_page(Item, query, conditions)


def select_item_text(item: Item, query: ItemTextQuery) -> ItemTextResponse:
    # One extra character shows whether another part follows. SQL counts positions from 1.
    substring = func.substr(ItemContent.content_text, query.offset + 1, query.limit + 1)
    text = db.session.scalar(select(substring).where(ItemContent.item_id == item.id)) or ""
    next_offset = query.offset + query.limit if len(text) > query.limit else None
    return ItemTextResponse(text=text[: query.limit], next_offset=next_offset)


def select_highlights(user: User, query: HighlightQuery) -> Page:
    conditions = _build_tagged_conditions(Highlight, user, query)
    if query.item_id:
        item = resolve_record(Item, user, query.item_id, include_deleted=query.include_deleted)
        conditions.append(Highlight.item_id == item.id)
    else:
        item_ids = select(Item.id).where(*_build_conditions(Item, user, query))
        conditions.append(Highlight.item_id.in_(item_ids))
    return select_page(Highlight, query, conditions)


def select_tags(user: User, query: RecordQuery) -> Page:
    return select_page(Tag, query, _build_conditions(Tag, user, query))


def _build_conditions(
    model: type[SyncedRecord], user: User, query: RecordQuery
) -> list[ColumnElement[bool]]:
    conditions = [model.user_id == user.id]
    if not query.include_deleted:
        conditions.append(model.deleted_at.is_(None))
    return conditions


def _build_tagged_conditions(
    model: type[Item | Highlight], user: User, query: TaggedRecordQuery
) -> list[ColumnElement[bool]]:
    conditions = _build_conditions(model, user, query)
    if query.tag_id:
        conditions.append(model.tag_ids.contains([resolve_record(Tag, user, query.tag_id).id]))
    if query.is_favorite is not None:
        conditions.append(model.is_favorite == query.is_favorite)
    return conditions
