import shutil
from contextlib import ExitStack, closing
from threading import Event

import pytest
from werkzeug import Response

from tests.support.content import build_page
from tests.support.deployment import Deployment
from tests.support.device import Device
from tests.support.processes import TIMEOUT_SECONDS, wait_until


@pytest.fixture(scope="session")
def session_deployment():
    if not (shutil.which("pg_config") and shutil.which("redis-server")):
        pytest.skip("Fault tests need pg_config and redis-server on PATH")
    with ExitStack() as exit_stack:
        yield Deployment(exit_stack)


@pytest.fixture
def deployment(session_deployment):
    session_deployment.restart_killed_processes()
    return session_deployment


@pytest.fixture
def device(deployment):
    device = Device(deployment.api_url)
    device.sign_in(deployment.mailbox)
    return device


@pytest.fixture
def interrupt_import(deployment, device):
    """Return a function that causes a fault after an import has inserted its highlights, and
    before it has inserted their cards. The function returns the id of the job."""

    def import_with_fault(cause_fault, highlight_count):
        job_id = device.upload_clippings(highlight_count)
        with closing(deployment.postgres.block_table_writes("review_cards")):
            device.confirm_import(job_id)
            wait_until(deployment.postgres.has_blocked_writer)
            cause_fault()
        return job_id

    return import_with_fault


@pytest.fixture
def interrupt_fetch(device, httpserver):
    """Return a function that causes a fault while the worker waits for the page of a saved link.
    The function returns the id of the item."""
    request_received, fault_caused = Event(), Event()

    def respond_after_fault(_request):
        request_received.set()
        fault_caused.wait(TIMEOUT_SECONDS)
        return Response(build_page(), mimetype="text/html")

    def fetch_with_fault(cause_fault):
        httpserver.expect_request("/essay").respond_with_handler(respond_after_fault)
        item_id = device.save_link(httpserver.url_for("/essay"))
        wait_until(request_received.is_set)
        cause_fault()
        fault_caused.set()
        return item_id

    return fetch_with_fault


@pytest.fixture
def run_beat_until(deployment):
    """Return a function that expires all leases, then runs beat's tasks until `is_complete()`."""

    def run_ticks(is_complete):
        deployment.postgres.execute_sql(
            "UPDATE import_jobs SET updated_at = updated_at - interval '10 minutes';"
            "UPDATE fetch_jobs SET lease_expires_at = lease_expires_at - interval '10 minutes'"
        )

        def run_tick():
            deployment.enqueue_periodic_tasks()
            return is_complete()

        wait_until(run_tick, interval_seconds=2)

    return run_ticks
