from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, insert

from margent.core.database import db
from margent.sync.models import SyncedRecord, Tombstone
from margent.sync.records import allocate_revisions, lock_user


def purge_records(model: type[SyncedRecord], user_id: UUID, record_ids: Sequence[UUID]) -> None:
    """Replace the rows of `record_ids` with tombstones. Purge children before their parent."""
    lock_user(user_id)
    purged_ids = db.session.scalars(
        delete(model).where(model.user_id == user_id, model.id.in_(record_ids)).returning(model.id)
    ).all()
    if not purged_ids:
        return
    field_names = model.__table__.columns.keys()
    revisions = allocate_revisions(user_id, model.entity, field_names, len(purged_ids))
    tombstones = [
        {"entity": model.entity, "entity_id": record_id, "user_id": user_id, "revision": revision}
        for record_id, revision in zip(purged_ids, revisions, strict=True)
    ]
    db.session.execute(insert(Tombstone), tombstones)
