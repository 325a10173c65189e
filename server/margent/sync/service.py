from sqlalchemy import func, update

from margent.accounts.models import User
from margent.core.database import db
from margent.sync.entities import ENTITIES, RecordKey
from margent.sync.pull import load_records, pull_page
from margent.sync.push import push_changes
from margent.sync.record_json import encode_response
from margent.sync.schemas import Change, SyncRequest, SyncResponse


def synchronize_device(user: User, request: SyncRequest) -> str:
    """Apply the changes in `request`, then return the next page as the JSON of a SyncResponse.

    The response also holds the user, whose `subscriptionStatus` changes with time alone, and every
    record that a change touched, so that a device whose edit lost is corrected.
    """
    change_results = push_changes(user, request)
    page = pull_page(user.id, request.cursor, user.last_revision)
    page_keys = {(record.entity, record.entity_id) for record in page.records}
    touched_records = load_records(user.id, _get_touched_keys(request.changes) - page_keys)
    response = SyncResponse.model_validate(
        {
            "change_results": change_results,
            "records": [{"entity": "user", "entity_id": user.id, "data": user}],
            "cursor": page.cursor,
            "has_more": page.cursor < user.last_revision,
            "epoch": user.sync_epoch,
        }
    )
    return encode_response(response, [*page.records, *touched_records])


def rotate_sync_epochs() -> None:
    """Make every device pull from cursor 0 and upload the records that the server lacks."""
    db.session.execute(update(User).values(sync_epoch=func.gen_random_uuid()))
    db.session.commit()


def _get_touched_keys(changes: list[Change]) -> set[RecordKey]:
    keys: set[RecordKey] = set()
    for change in changes:
        if change.entity in ENTITIES and change.entity != "user":
            keys.add((change.entity, change.entity_id))
        if change.entity == "highlight" and change.op == "create":
            keys.add(("reviewCard", change.entity_id))
    return keys
