"""Rules for writing tags. The caller commits."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from margent.accounts.models import User
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.library.duplicates import normalize_name
from margent.library.models import Highlight, Item, Tag
from margent.library.schemas import TagCreate, TagUpdate
from margent.sync.lookup import get_merge_target
from margent.sync.records import (
    Edit,
    add_record,
    assign_revision,
    lock_user,
    select_newer_fields,
    update_record,
)


def find_tag_by_name(user_id: UUID, name: str) -> Tag | None:
    """Return the undeleted tag whose name equals `name`, ignoring case."""
    return db.session.scalar(
        select(Tag).where(
            Tag.user_id == user_id,
            Tag.normalized_name == normalize_name(name),
            Tag.deleted_at.is_(None),
        )
    )


def resolve_tag_ids(user_id: UUID, tag_ids: Sequence[UUID]) -> list[UUID]:
    """Replace merged tags with their targets, and drop repeated and unknown ids."""
    if not tag_ids:
        return []
    tags = db.session.scalars(select(Tag).where(Tag.user_id == user_id, Tag.id.in_(tag_ids))).all()
    target_ids = {tag.id: get_merge_target(tag).id for tag in tags}
    return list(dict.fromkeys(target_ids[tag_id] for tag_id in tag_ids if tag_id in target_ids))


def create_tag(user: User, tag_id: UUID, fields: TagCreate, edit: Edit) -> Tag:
    """Create the tag `tag_id`, or return the existing tag with the same name."""
    lock_user(user.id)
    tag = find_tag_by_name(user.id, fields.name)
    if tag is None:
        tag = _build_tag(user, tag_id, fields, edit)
        add_record(tag)
    return tag


def create_or_merge_tag(user: User, tag_id: UUID, fields: TagCreate, edit: Edit) -> None:
    """Create a tag whose id a device chose. A duplicate's id becomes an alias of the first."""
    tag = create_tag(user, tag_id, fields, edit)
    if tag.id != tag_id:
        alias = _build_tag(user, tag_id, fields, edit)
        alias.merged_into_id = tag.id
        alias.deleted_at = get_current_time()
        add_record(alias)


def update_tag(tag: Tag, fields: TagUpdate, edit: Edit) -> None:
    """Rename or restore `tag`. If another tag then has its name, merge it into that one."""
    values = select_newer_fields(tag, fields.model_dump(exclude_unset=True), edit)
    name = values.get("name", tag.name)
    is_deleted = values.get("deleted_at", tag.deleted_at) is not None
    target = None if is_deleted else find_tag_by_name(tag.user_id, name)
    if target is None or target.id == tag.id:
        update_record(tag, {**values, "normalized_name": normalize_name(name)}, edit)
    else:
        _merge_tag(tag, target)


def _build_tag(user: User, tag_id: UUID, fields: TagCreate, edit: Edit) -> Tag:
    return Tag(
        id=tag_id,
        user_id=user.id,
        name=fields.name,
        normalized_name=normalize_name(fields.name),
        created_at=edit.time,
    )


def _merge_tag(tag: Tag, target: Tag) -> None:
    update_record(tag, {"merged_into_id": target.id, "deleted_at": get_current_time()})
    items = select(Item).where(Item.user_id == tag.user_id, Item.tag_ids.contains([tag.id]))
    highlights = select(Highlight).where(
        Highlight.user_id == tag.user_id, Highlight.tag_ids.contains([tag.id])
    )
    records: list[Item | Highlight] = [*db.session.scalars(items), *db.session.scalars(highlights)]
    for record in records:
        # The timestamp of tag_ids is kept, so the merge does not override a device's pending edit.
        tag_ids = (target.id if tag_id == tag.id else tag_id for tag_id in record.tag_ids)
        record.tag_ids = list(dict.fromkeys(tag_ids))
        assign_revision(record, ["tag_ids"])
