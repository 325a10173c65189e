from threading import Event

import pytest
import socketio

from tests.support.content import build_page
from tests.support.processes import TIMEOUT_SECONDS, wait_until
from tests.support.sync_requests import build_change


@pytest.fixture
def changed_event(deployment, device):
    """Set by a `changed` event from a second API process, which only Redis links to the first."""
    event = Event()
    client = socketio.Client(reconnection=False, handle_sigint=False)
    client.on("changed", event.set)
    client.connect(
        deployment.start_api_process(),
        auth={"token": device.token},
        transports=["websocket"],
        wait_timeout=TIMEOUT_SECONDS,
    )
    yield event
    client.disconnect()


def add_book(device):
    device.post_sync(build_change("item", "create", type="book", title="Walden")).raise_for_status()


def test_sync_works_while_redis_is_down(deployment, device):
    deployment.redis.kill()

    add_book(device)

    assert device.count_records() == {"item": 1}


def test_sync_works_while_redis_is_unresponsive(deployment, device, request):
    deployment.redis.suspend()
    request.addfinalizer(deployment.redis.kill)

    add_book(device)

    assert device.count_records() == {"item": 1}


def test_requesting_a_sign_in_code_is_unavailable_while_redis_is_down(deployment, device):
    deployment.redis.kill()

    response = device.http.post("/auth/code", json={"email": "ada@example.com"})

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_link_saved_during_an_outage_is_fetched_once(
    deployment, device, run_beat_until, httpserver
):
    httpserver.expect_request("/essay").respond_with_data(build_page(), mimetype="text/html")
    deployment.redis.kill()
    item_id = device.save_link(httpserver.url_for("/essay"))

    deployment.redis.start()
    run_beat_until(lambda: device.get_item_status(item_id) != "fetching")

    assert device.get_item_status(item_id) == "ready"
    assert len(httpserver.log) == 1


def test_file_uploaded_during_an_outage_is_previewed(deployment, device, run_beat_until):
    deployment.redis.kill()
    job_id = device.upload_clippings(highlight_count=50)

    deployment.redis.start()
    run_beat_until(lambda: device.get_import_state(job_id) not in ("uploaded", "parsing"))

    assert device.get_import_state(job_id) == "preview"


def test_live_updates_resume_on_an_open_connection(deployment, device, changed_event):
    deployment.redis.kill()
    deployment.redis.start()

    # An event that is published before the second process has subscribed again is lost.
    def is_write_announced():
        add_book(device)
        return changed_event.is_set()

    assert wait_until(is_write_announced, interval_seconds=1)
