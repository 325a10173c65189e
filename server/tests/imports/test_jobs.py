from datetime import timedelta
from uuid import UUID

import pytest

from margent.core import uploads
from margent.core.advisory_lock import try_advisory_lock
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.imports import normalization, processing, routes
from margent.imports.tasks import maintain_import_jobs
from margent.library.models import Highlight, Item
from tests.support.factories import create_user, end_trial
from tests.support.imports import (
    build_clipping,
    build_clippings,
    list_records,
    post_file,
    read_fixture,
)

CLIPPINGS = read_fixture("My Clippings.txt")


def list_stored_files(settings, user):
    return [path for path in (settings.file_directory / str(user.id)).rglob("*") if path.is_file()]


def kill_worker_before_commit(job):
    def exit_process(*_arguments):
        raise SystemExit

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(processing, "summarize_plan", exit_process)
        with pytest.raises(SystemExit):
            processing.advance_job(UUID(job["id"]))
    db.session.rollback()


def test_preview_counts_2_books_and_12_highlights(imports):
    job = imports.preview_file(CLIPPINGS)

    assert job["state"] == "preview"
    assert (job["counts"]["itemCount"], job["counts"]["highlightCount"]) == (2, 12)


def test_preview_writes_nothing(imports):
    imports.preview_file(CLIPPINGS)

    assert list_records(Item) == []


def test_preview_says_what_is_skipped_and_why(imports):
    job = imports.preview_file(CLIPPINGS)

    assert job["counts"]["skippedCount"] == 2
    assert job["summary"]["skipped"] == [
        {"reason": "bookmark", "count": 1},
        {"reason": "superseded", "count": 1},
    ]


def test_confirm_creates_the_books_and_highlights(imports):
    job = imports.import_file(CLIPPINGS)

    assert job["state"] == "done"
    assert len(list_records(Highlight)) == 12
    assert [(item.title, item.author, item.location) for item in list_records(Item)] == [
        ("Walden", "Henry David Thoreau", "inbox"),
        ("Meditations", "Marcus Aurelius", "inbox"),
    ]


def test_reimport_adds_0(imports):
    imports.import_file(CLIPPINGS)

    counts = imports.import_file(CLIPPINGS)["counts"]

    assert (counts["itemCount"], counts["highlightCount"], counts["noteCount"]) == (0, 0, 0)
    assert counts["duplicateCount"] == len(list_records(Highlight)) == 12


def test_two_previews_of_one_file_import_it_once(imports):
    jobs = [imports.preview_file(CLIPPINGS), imports.preview_file(CLIPPINGS)]

    counts = [imports.confirm_job(job)["counts"]["highlightCount"] for job in jobs]

    assert counts == [12, 0]


def test_repeated_confirm_changes_nothing(imports):
    job = imports.import_file(CLIPPINGS)

    assert imports.confirm_job(job) == job


def test_confirm_needs_no_body(imports, client):
    job = imports.preview_file(CLIPPINGS)

    assert client.post(f"/imports/{job['id']}/confirm").json["state"] == "importing"


def test_confirm_before_the_preview_is_a_conflict(client):
    job = post_file(client, CLIPPINGS).json

    assert client.post(f"/imports/{job['id']}/confirm").status_code == 409


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (b"", "empty_file"),
        (b"\xef\xbb\xbf\r\n", "empty_file"),
        (bytes(range(256)), "unrecognized_file"),
        (b"Milk\nEggs\n", "unrecognized_file"),
        (b"PK\x03\x04 truncated", "corrupt_file"),
    ],
)
def test_unusable_file_fails_with_its_reason(imports, content, expected):
    job = imports.preview_file(content)

    assert (job["state"], job["errorCode"]) == ("failed", expected)


@pytest.mark.parametrize("source", ["kobo", "readwise", "pdf", "markdown"])
def test_file_of_another_source_names_that_source(imports, source):
    job = imports.preview_file(CLIPPINGS, source)

    assert (job["errorCode"], job["detectedSource"]) == ("wrong_source", "kindle")


def test_too_many_highlights_fail_with_the_limit(imports, monkeypatch):
    monkeypatch.setattr(normalization, "MAX_HIGHLIGHT_COUNT", 3)

    job = imports.preview_file(build_clippings(4))

    assert job["errorCode"] == "too_many_highlights"
    assert "3 highlights" in job["error"]


def test_oversized_upload_is_refused(client, monkeypatch):
    monkeypatch.setattr(uploads, "MAX_UPLOAD_BYTES", 0)

    assert post_file(client, b"x" * 100_000).status_code == 413


@pytest.mark.parametrize("form", [{}, {"sourceToken": "token"}, {"file": "text"}])
def test_file_source_needs_a_file(client, form):
    assert client.post("/imports", data={"source": "kindle", **form}).status_code == 422


def test_lapsed_user_cannot_start_an_import(client, user):
    end_trial(user)

    assert post_file(client, CLIPPINGS).status_code == 402


def test_lapsed_user_cannot_confirm(imports, client, user):
    job = imports.preview_file(CLIPPINGS)
    end_trial(user)

    assert client.post(f"/imports/{job['id']}/confirm").status_code == 402


def test_job_of_another_user_is_not_found(imports, create_client):
    job = imports.preview_file(CLIPPINGS)

    assert create_client(create_user()).get(f"/imports/{job['id']}").status_code == 404


def test_recent_imports_are_listed_newest_first(imports, client):
    first_job, second_job = imports.import_file(CLIPPINGS), imports.preview_file(CLIPPINGS)

    assert client.get("/imports/recent").json["results"] == [second_job, first_job]


def test_upload_is_deleted_when_the_job_is_done(imports, settings, user):
    imports.import_file(CLIPPINGS)

    assert list_stored_files(settings, user) == []


def test_upload_is_deleted_when_the_job_fails(imports, settings, user):
    imports.preview_file("Milk")

    assert list_stored_files(settings, user) == []


def test_upload_is_deleted_when_the_preview_is_discarded(imports, client, settings, user):
    job = imports.preview_file(CLIPPINGS)

    client.delete(f"/imports/{job['id']}")

    assert list_stored_files(settings, user) == []


def test_unconfirmed_preview_expires(imports, settings, user, time_machine):
    job = imports.preview_file(CLIPPINGS)
    time_machine.move_to(get_current_time() + timedelta(hours=25))

    maintain_import_jobs.delay()

    assert imports.run_job(job)["errorCode"] == "expired"
    assert list_stored_files(settings, user) == []


def test_job_survives_a_killed_worker_without_duplicates(imports, client):
    job = imports.preview_file(CLIPPINGS)
    client.post(f"/imports/{job['id']}/confirm")

    kill_worker_before_commit(job)

    assert imports.run_job(job)["counts"]["highlightCount"] == len(list_records(Highlight)) == 12


def test_job_that_keeps_killing_workers_fails(imports, client):
    job = post_file(client, CLIPPINGS).json

    for _ in range(processing.MAX_ATTEMPT_COUNT):
        kill_worker_before_commit(job)

    assert imports.run_job(job)["errorCode"] == "internal_error"


def test_job_whose_task_was_lost_is_enqueued_again(imports, client, monkeypatch, time_machine):
    monkeypatch.setattr(routes, "enqueue_task", lambda *_arguments: None)
    job = post_file(client, build_clipping()).json
    time_machine.move_to(get_current_time() + timedelta(minutes=1))

    maintain_import_jobs.delay()

    assert imports.run_job(job)["state"] == "preview"


def test_job_that_another_worker_holds_is_not_run(imports, client):
    job = post_file(client, build_clipping()).json

    with try_advisory_lock(UUID(job["id"])):
        assert imports.run_job(job)["state"] == "uploaded"
