from uuid import UUID

from margent.accounts.models import User
from margent.reading.models import ReadingSession
from margent.reading.schemas import ReadingSessionCreate
from margent.sync.records import Edit, add_record


def create_reading_session(
    user: User, session_id: UUID, fields: ReadingSessionCreate, edit: Edit
) -> None:
    values = fields.model_dump()
    add_record(ReadingSession(**values, id=session_id, user_id=user.id, created_at=edit.time))
