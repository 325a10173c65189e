"""For each entity: its model, what a device may write, and the function that writes it."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from margent.accounts.models import User
from margent.accounts.schemas import UserResponse, UserUpdate
from margent.core.schemas import RequestSchema, ResponseSchema
from margent.library import schemas as library_schemas
from margent.library.highlights import create_highlight, update_highlight
from margent.library.items import create_or_merge_item, update_item
from margent.library.models import Highlight, Item, Tag
from margent.library.tags import create_or_merge_tag, update_tag
from margent.reading import schemas as reading_schemas
from margent.reading.models import ReadingSession
from margent.reading.service import create_reading_session
from margent.review import schemas as review_schemas
from margent.review.cards import create_review_log, delete_review_log
from margent.review.models import ReviewCard, ReviewLog
from margent.sync.models import SyncedRecord
from margent.sync.records import Edit, delete_record, merge_fields

RecordKey = tuple[str, UUID]
"""An entity name and a record id."""


@dataclass(frozen=True)
class CreateOperation:
    schema: type[RequestSchema]
    apply: Callable[[User, UUID, Any, Edit], object]


@dataclass(frozen=True)
class UpdateOperation:
    schema: type[RequestSchema]
    apply: Callable[[Any, Any, Edit], None]


@dataclass(frozen=True)
class Entity:
    model: type[SyncedRecord]
    response_schema: type[ResponseSchema]
    create: CreateOperation | None = None
    update: UpdateOperation | None = None
    delete: Callable[[Any, Edit], None] | None = None


ENTITIES: dict[str, Entity] = {
    "user": Entity(User, UserResponse, update=UpdateOperation(UserUpdate, merge_fields)),
    "tag": Entity(
        Tag,
        library_schemas.TagResponse,
        create=CreateOperation(library_schemas.TagCreate, create_or_merge_tag),
        update=UpdateOperation(library_schemas.TagUpdate, update_tag),
        delete=delete_record,
    ),
    "item": Entity(
        Item,
        library_schemas.ItemResponse,
        create=CreateOperation(library_schemas.ItemCreate, create_or_merge_item),
        update=UpdateOperation(library_schemas.ItemUpdate, update_item),
        delete=delete_record,
    ),
    "highlight": Entity(
        Highlight,
        library_schemas.HighlightResponse,
        create=CreateOperation(library_schemas.HighlightCreate, create_highlight),
        update=UpdateOperation(library_schemas.HighlightUpdate, update_highlight),
        delete=delete_record,
    ),
    "reviewCard": Entity(
        ReviewCard,
        review_schemas.ReviewCardResponse,
        update=UpdateOperation(review_schemas.ReviewCardUpdate, merge_fields),
    ),
    "reviewLog": Entity(
        ReviewLog,
        review_schemas.ReviewLogResponse,
        create=CreateOperation(review_schemas.ReviewLogCreate, create_review_log),
        delete=delete_review_log,
    ),
    "readingSession": Entity(
        ReadingSession,
        reading_schemas.ReadingSessionResponse,
        create=CreateOperation(reading_schemas.ReadingSessionCreate, create_reading_session),
        update=UpdateOperation(reading_schemas.ReadingSessionUpdate, merge_fields),
    ),
}

PAYLOAD_SCHEMAS = [
    operation.schema
    for entity in ENTITIES.values()
    for operation in (entity.create, entity.update)
    if operation is not None
]
