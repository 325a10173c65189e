"""Builders that store a record with defaults, so that a test states only what matters to it."""

from datetime import timedelta
from uuid import uuid4

from margent.accounts.service import get_or_create_user
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.library import highlights, items, tags
from margent.library.schemas import HighlightCreate, ItemCreate, TagCreate
from margent.sync.records import Edit, update_record


def set_fields(record, **values):
    update_record(record, values)
    db.session.commit()
    return record


def create_user(email=None, **values):
    user = get_or_create_user(email or f"{uuid4().hex}@example.com", "UTC")
    return set_fields(user, **values)


def end_trial(user):
    return set_fields(user, trial_ends_at=get_current_time() - timedelta(days=1))


def create_item(user, **values):
    """`values` may also hold fields that only the server writes, such as `status`."""
    values = {"type": "book", "title": "Walden", "author": "Henry David Thoreau", **values}
    writable_values = {name: values.pop(name) for name in ItemCreate.model_fields if name in values}
    item = items.create_item(user, uuid4(), ItemCreate(**writable_values), Edit())
    return set_fields(item, **values)


def create_highlight(user, item=None, **values):
    values = {"text": "Our life is frittered away by detail.", **values}
    fields = HighlightCreate(item_id=(item or create_item(user)).id, **values)
    return set_fields(highlights.create_highlight(user, uuid4(), fields, Edit()))


def create_tag(user, name="simplicity"):
    return set_fields(tags.create_tag(user, uuid4(), TagCreate(name=name), Edit()))
