from datetime import timedelta
from uuid import uuid4

from margent.core.clock import get_current_time


def build_change(entity, op, entity_id=None, *, age=timedelta(0), **payload):
    return {
        "id": str(uuid4()),
        "entity": entity,
        "entityId": str(entity_id or uuid4()),
        "op": op,
        "payload": payload,
        "createdAt": (get_current_time() - age).isoformat(),
    }


def post_sync(client, *changes, device_id="phone", cursor=0, **fields):
    body = {
        "deviceId": device_id,
        "sentAt": get_current_time().isoformat(),
        "cursor": cursor,
        "changes": changes,
        **fields,
    }
    response = client.post("/sync", json=body)
    assert response.status_code == 200, response.json
    return response.json


def get_record_data(sync_response, entity, entity_id):
    (record,) = (
        record
        for record in sync_response["records"]
        if (record["entity"], record["entityId"]) == (entity, str(entity_id))
    )
    return record["data"]


def get_error_codes(sync_response):
    """Return the error code of each change, or None for one that was applied."""
    return [(result["error"] or {}).get("code") for result in sync_response["changeResults"]]
