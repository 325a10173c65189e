import codecs
import csv
import io
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from margent.core.clock import get_current_time
from margent.exports.scope import ITEM_BATCH_SIZE
from tests.support.factories import (
    create_highlight,
    create_item,
    create_tag,
    create_user,
    end_trial,
    set_fields,
)


def export_rows(client, **query):
    text = client.get("/exports/csv", query_string=query).data.decode("utf-8-sig")
    return list(csv.reader(io.StringIO(text, newline="")))


def export_texts(client, **query):
    return [row[0] for row in export_rows(client, **query)[1:]]


def test_three_highlights_give_a_header_and_three_rows(client, user):
    item = create_item(user)
    tag_ids = [create_tag(user, name).id for name in ("nature", "slow living")]
    values = {"created_at": datetime(2024, 3, 3, 21, 5, tzinfo=UTC)}
    create_highlight(user, item, text="Third.", sort_order=3, **values)
    create_highlight(user, item, text="First.", sort_order=1, note="Yes.", **values)
    create_highlight(user, item, text="Second.", sort_order=2, tag_ids=tag_ids, **values)

    assert export_rows(client) == [
        ["text", "note", "item title", "tags", "createdAt"],
        ["First.", "Yes.", "Walden", "", "2024-03-03T21:05:00.000Z"],
        ["Second.", "", "Walden", "nature, slow living", "2024-03-03T21:05:00.000Z"],
        ["Third.", "", "Walden", "", "2024-03-03T21:05:00.000Z"],
    ]


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1+2", "@SUM(A1)", "＝1+1"])
def test_formula_stays_text_in_every_column(client, user, text):
    item = create_item(user, title=text)
    create_highlight(user, item, text=text, note=text, tag_ids=[create_tag(user, text).id])

    assert export_rows(client)[1][:4] == [f"'{text}"] * 4


@pytest.mark.parametrize("text", ["\t=1+1", "\r=1+1", "  =1+1"])
def test_formula_after_whitespace_stays_text(client, user, text):
    create_highlight(user, text=text)

    assert export_texts(client) == [f"'{text}"]


def test_file_starts_with_the_byte_order_mark_that_excel_needs(client):
    assert client.get("/exports/csv").data.startswith(codecs.BOM_UTF8)


def test_quotes_line_breaks_and_other_scripts_are_preserved(client, user):
    text = 'Größe, "雪国"\nمرحبا; 📚 a=b'
    create_highlight(user, text=text)

    assert export_texts(client) == [text]


def test_tag_covers_tagged_highlights_and_highlights_of_tagged_items(client, user):
    tag = create_tag(user)
    create_highlight(user, create_item(user, title="A", tag_ids=[tag.id]), text="In a tagged item")
    untagged_item = create_item(user, title="B")
    create_highlight(user, untagged_item, text="Tagged", tag_ids=[tag.id])
    create_highlight(user, untagged_item, text="Untagged")

    assert export_texts(client, tagId=tag.id) == ["In a tagged item", "Tagged"]


def test_unknown_tag_is_a_404(client):
    assert client.get("/exports/csv", query_string={"tagId": uuid4()}).status_code == 404


def test_trash_is_not_exported(client, user):
    set_fields(create_highlight(user), deleted_at=get_current_time())
    deleted_item = create_item(user, title="Deleted")
    create_highlight(user, deleted_item)
    set_fields(deleted_item, deleted_at=get_current_time())

    assert export_texts(client) == []


def test_deleted_tag_is_not_exported(client, user):
    tag = create_tag(user)
    create_highlight(user, tag_ids=[tag.id])
    set_fields(tag, deleted_at=get_current_time())

    assert export_rows(client)[1][3] == ""


def test_highlights_of_another_user_are_not_exported(client):
    create_highlight(create_user())

    assert export_texts(client) == []


def test_items_keep_title_order_across_batches(client, user):
    titles = [f"Book {index:03}" for index in range(ITEM_BATCH_SIZE + 2)]
    for title in reversed(titles):
        create_highlight(user, create_item(user, title=title), text=title)

    assert export_texts(client) == titles


@pytest.mark.parametrize("file_format", ["csv", "markdown", "obsidian"])
def test_lapsed_user_can_export_a_file(client, user, file_format):
    create_highlight(user)
    end_trial(user)

    assert b"Walden" in client.get(f"/exports/{file_format}").data
