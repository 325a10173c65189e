"""The writes of the public API. Each applies the rules that sync applies, and commits."""

from collections.abc import Callable
from typing import TypeVar
from uuid import UUID, uuid4

from margent.accounts.models import User
from margent.core.database import db
from margent.core.errors import ConflictError
from margent.core.schemas import RequestSchema
from margent.library.api_schemas import CreateHighlightRequest, CreateItemRequest
from margent.library.highlights import create_highlight
from margent.library.items import create_item
from margent.library.models import Highlight, Item, Tag
from margent.library.queries import resolve_record
from margent.library.schemas import ItemCreate, TagCreate
from margent.library.tags import create_tag
from margent.sync.lookup import RecordT, get_merge_target, get_record, require_not_purged
from margent.sync.records import Edit, delete_record, lock_user

FieldsT = TypeVar("FieldsT", bound=RequestSchema)


def save_item(user: User, request: CreateItemRequest) -> tuple[Item, bool]:
    """Return the item, and whether it is new."""
    fields = ItemCreate(
        **request.model_dump(exclude={"url", "type"}),
        source_url=request.url,
        type=request.type or ("article" if request.url else "book"),
    )
    item_id = uuid4()
    item = create_item(user, item_id, fields, Edit())
    db.session.commit()
    return item, item.id == item_id


def save_highlight(user: User, request: CreateHighlightRequest) -> tuple[Highlight, bool]:
    """Return the highlight with `request.id`, and whether it is new."""
    lock_user(user.id)
    if existing_highlight := db.session.get(Highlight, request.id):
        if existing_highlight.user_id != user.id:
            raise ConflictError(f"id {request.id} is not available")
        return existing_highlight, False

    require_not_purged(Highlight, user.id, request.id)
    resolve_record(Item, user, request.item_id)
    highlight = create_highlight(user, request.id, request, Edit())
    db.session.commit()
    return highlight, True


def save_tag(user: User, fields: TagCreate) -> tuple[Tag, bool]:
    """Return the tag with `fields.name`, and whether it is new."""
    tag_id = uuid4()
    tag = create_tag(user, tag_id, fields, Edit())
    db.session.commit()
    return tag, tag.id == tag_id


def edit_record(
    model: type[RecordT],
    user: User,
    record_id: UUID,
    fields: FieldsT,
    apply_update: Callable[[RecordT, FieldsT, Edit], None],
) -> RecordT:
    """Write `fields`. A record in Trash is found only by an edit that restores it."""
    lock_user(user.id)
    is_restore = "deleted_at" in fields.model_fields_set
    record = resolve_record(model, user, record_id, include_deleted=is_restore)
    apply_update(record, fields, Edit())
    db.session.commit()
    return get_merge_target(record)


def move_to_trash(model: type[RecordT], user: User, record_id: UUID) -> None:
    delete_record(get_record(model, user.id, record_id), Edit())
    db.session.commit()
