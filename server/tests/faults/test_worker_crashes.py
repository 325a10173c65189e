from tests.support.processes import wait_until


def test_import_completes_once_after_its_pool_process_is_killed(
    deployment, device, interrupt_import
):
    job_id = interrupt_import(deployment.kill_pool_process, highlight_count=50)

    wait_until(lambda: device.get_import_state(job_id) != "importing")

    assert device.count_records() == {"item": 1, "highlight": 50, "reviewCard": 50}


def test_import_completes_once_after_the_whole_worker_is_killed(
    deployment, device, interrupt_import, run_beat_until
):
    job_id = interrupt_import(deployment.worker.kill, highlight_count=50)

    deployment.worker.start()
    run_beat_until(lambda: device.get_import_state(job_id) != "importing")

    assert device.count_records() == {"item": 1, "highlight": 50, "reviewCard": 50}


def test_fetch_completes_after_its_pool_process_is_killed(
    deployment, device, interrupt_fetch, httpserver
):
    item_id = interrupt_fetch(deployment.kill_pool_process)

    wait_until(lambda: device.get_item_status(item_id) != "fetching")

    assert device.get_item_status(item_id) == "ready"
    assert len(httpserver.log) == 2  # The interrupted request and one retry.


def test_fetch_completes_after_the_whole_worker_is_killed(
    deployment, device, interrupt_fetch, run_beat_until, httpserver
):
    item_id = interrupt_fetch(deployment.worker.kill)

    deployment.worker.start()
    run_beat_until(lambda: device.get_item_status(item_id) != "fetching")

    assert device.get_item_status(item_id) == "ready"
    assert len(httpserver.log) == 2  # The interrupted request and one retry.
