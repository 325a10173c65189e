from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import pytest

from tests.support.processes import wait_until
from tests.support.sync_requests import build_change


@pytest.fixture
def changes():
    item = build_change("item", "create", type="book", title="Walden")
    return [item, build_change("highlight", "create", itemId=item["entityId"], text="Simplify.")]


def kill_postgres_during_sync(postgres, device, changes):
    """Return the response to a sync whose transaction had inserted an item, but not committed."""
    with ThreadPoolExecutor() as executor, closing(postgres.block_table_writes("review_cards")):
        response = executor.submit(device.post_sync, *changes)
        wait_until(postgres.has_blocked_writer)
        postgres.kill()
    return response.result()


def test_interrupted_sync_is_not_acknowledged(deployment, device, changes):
    response = kill_postgres_during_sync(deployment.postgres, device, changes)

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_retry_of_an_interrupted_sync_applies_its_changes_once(deployment, device, changes):
    kill_postgres_during_sync(deployment.postgres, device, changes)
    deployment.postgres.start()

    device.post_sync(*changes).raise_for_status()

    assert device.count_records() == {"item": 1, "highlight": 1, "reviewCard": 1}


def test_acknowledged_changes_survive_a_crash(deployment, device, changes):
    device.post_sync(*changes).raise_for_status()

    deployment.postgres.kill()
    deployment.postgres.start()

    assert device.count_records() == {"item": 1, "highlight": 1, "reviewCard": 1}


def test_interrupted_import_completes_once(deployment, device, interrupt_import, run_beat_until):
    job_id = interrupt_import(deployment.postgres.kill, highlight_count=50)

    deployment.postgres.start()
    run_beat_until(lambda: device.get_import_state(job_id) != "importing")

    assert device.count_records() == {"item": 1, "highlight": 50, "reviewCard": 50}


def test_interrupted_fetch_completes(deployment, device, interrupt_fetch, run_beat_until):
    item_id = interrupt_fetch(deployment.postgres.kill)

    deployment.postgres.start()
    run_beat_until(lambda: device.get_item_status(item_id) != "fetching")

    assert device.get_item_status(item_id) == "ready"
