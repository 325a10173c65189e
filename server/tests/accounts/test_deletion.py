from datetime import timedelta

import pytest

from margent.accounts.tasks import enqueue_account_purges
from margent.core.clock import get_current_time
from margent.core.file_storage import build_item_file_key, build_user_file_key, prepare_file_path
from margent.tokens.service import create_personal_token
from tests.support.all_tables import count_rows_by_table, populate_all_tables
from tests.support.factories import create_item, create_user


@pytest.fixture
def run_purge(time_machine, run_queued_tasks):
    def run_periodic_task_after_two_days():
        time_machine.move_to(get_current_time() + timedelta(days=2))
        enqueue_account_purges.delay()
        run_queued_tasks()

    return run_periodic_task_after_two_days


def store_files(user):
    file_keys = [
        build_item_file_key(user.id, create_item(user).id, "book.epub"),
        build_user_file_key(user.id, "imports", "clippings.txt"),
    ]
    paths = [prepare_file_path(file_key) for file_key in file_keys]
    for path in paths:
        path.write_text("content")
    return paths


def test_other_session_learns_of_the_deletion_at_once(client, create_client, user):
    other_client = create_client(user)

    client.delete("/account")

    response = other_client.get("/items")
    assert (response.status_code, response.json["code"]) == (401, "account_deleted")


def test_personal_token_ends_at_once(client, anonymous_client, user):
    anonymous_client.set_token(create_personal_token(user, "Script")[1])

    client.delete("/account")

    assert anonymous_client.get("/items").status_code == 401


def test_same_email_then_gets_an_empty_account(client, create_client, user):
    email = user.email
    create_item(user)

    client.delete("/account")

    assert create_client(create_user(email)).get("/items").json["results"] == []


def test_purge_leaves_no_row_in_any_table(client, user, run_purge):
    populate_all_tables(user)
    assert 0 not in count_rows_by_table().values()

    client.delete("/account")
    run_purge()

    assert [name for name, row_count in count_rows_by_table().items() if row_count] == []


def test_purge_leaves_no_file(client, user, settings, run_purge):
    user_id = str(user.id)
    store_files(user)

    client.delete("/account")
    run_purge()

    assert [path for path in settings.file_directory.rglob("*") if user_id in str(path)] == []


def test_purge_keeps_the_data_of_other_users(client, create_client, run_purge):
    other_user = create_user()
    paths = store_files(other_user)

    client.delete("/account")
    run_purge()

    assert len(create_client(other_user).get("/items").json["results"]) == 1
    assert all(path.exists() for path in paths)
