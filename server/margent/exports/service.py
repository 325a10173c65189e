from uuid import UUID

from margent.accounts.models import User
from margent.core.database import db
from margent.exports.models import NotionConnection
from margent.exports.notion.jobs import find_job
from margent.exports.schemas import NotionStatusResponse
from margent.library.models import Tag
from margent.library.queries import resolve_record


def resolve_tag_id(user: User, tag_id: UUID | None) -> UUID | None:
    """Return the id that replaces a merged `tag_id`. Raise NotFoundError for an unknown one."""
    return None if tag_id is None else resolve_record(Tag, user, tag_id).id


def get_notion_status(user: User) -> NotionStatusResponse:
    connection = db.session.get(NotionConnection, user.id)
    return NotionStatusResponse.model_validate({"connection": connection, "job": find_job(user.id)})
