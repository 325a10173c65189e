"""Rules for writing highlights. The caller commits."""

from uuid import UUID

from margent.accounts.models import User
from margent.library.duplicates import hash_text
from margent.library.models import Highlight, Item
from margent.library.schemas import HighlightCreate, HighlightUpdate
from margent.library.tags import resolve_tag_ids
from margent.review.cards import create_card
from margent.sync.lookup import get_merge_target, get_record
from margent.sync.records import Edit, add_record, lock_user, select_newer_fields, update_record


def create_highlight(
    user: User, highlight_id: UUID, fields: HighlightCreate, edit: Edit
) -> Highlight:
    """Create the highlight `highlight_id` and its review card."""
    lock_user(user.id)
    item = get_merge_target(get_record(Item, user.id, fields.item_id))
    highlight = Highlight(
        **fields.model_dump(exclude={"created_at", "item_id", "tag_ids"}),
        id=highlight_id,
        user_id=user.id,
        item_id=item.id,
        created_at=fields.created_at or edit.time,
        tag_ids=resolve_tag_ids(user.id, fields.tag_ids),
        text_hash=hash_text(fields.text),
    )
    add_record(highlight)
    create_card(user, highlight.id, saved_at=edit.time)
    return highlight


def update_highlight(highlight: Highlight, fields: HighlightUpdate, edit: Edit) -> None:
    values = select_newer_fields(highlight, fields.model_dump(exclude_unset=True), edit)
    if "tag_ids" in values:
        values["tag_ids"] = resolve_tag_ids(highlight.user_id, fields.tag_ids)
    update_record(highlight, values, edit)
