"""The lower bound for the edit time of each device's next change."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert

from margent.core.clock import UNIX_EPOCH
from margent.core.database import db
from margent.sync.models import DeviceClock

INSERT_CLOCK = insert(DeviceClock)
UPSERT_CLOCK = INSERT_CLOCK.on_conflict_do_update(
    index_elements=[DeviceClock.user_id, DeviceClock.device_id],
    set_={
        "min_edited_at": func.greatest(
            DeviceClock.min_edited_at, INSERT_CLOCK.excluded.min_edited_at
        )
    },
)


def read_device_clock(user_id: UUID, device_id: str) -> datetime:
    clock = db.session.get(DeviceClock, (user_id, device_id))
    return clock.min_edited_at if clock else UNIX_EPOCH


def advance_device_clock(user_id: UUID, device_id: str, min_edited_at: datetime) -> None:
    """Raise the bound to `min_edited_at`. It never decreases, so the user need not be locked."""
    values = {"user_id": user_id, "device_id": device_id, "min_edited_at": min_edited_at}
    db.session.connection().execute(UPSERT_CLOCK, values)
