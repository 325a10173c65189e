"""An export that is imported into an empty account gives the same library."""

from datetime import UTC, datetime
from typing import get_args

import pytest
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from margent.library.duplicates import hash_text, normalize_name, normalize_whitespace
from margent.library.models import HighlightColor, ItemLocation, ItemType
from tests.support.factories import create_highlight, create_item, create_tag, create_user
from tests.support.imports import ImportClient

FRAGMENTS = [
    *"ab1 \n\t\\`*_[]()<>#|~=$%&^!.+-:;,'\"/?é雪📚\u2028\x85",
    "\n---\n",
    "\n> [!quote] ",
    '\n<!-- margent:item {"title":"x"} -->\n',
    "\n==========\n",
]
# An import trims text, and puts a title or a tag on one line.
TEXTS = st.lists(st.sampled_from(FRAGMENTS), max_size=12).map("".join).map(str.strip)
LINES = TEXTS.map(lambda text: normalize_whitespace(text[:50]))
SHARED_FIELDS = {
    "is_favorite": st.booleans(),
    "created_at": st.integers(10**9, 17 * 10**8).map(
        lambda time: datetime.fromtimestamp(time, UTC)
    ),
    "tag_names": st.lists(LINES.filter(bool), max_size=2, unique=True),
}
HIGHLIGHTS = st.fixed_dictionaries(
    {
        "text": TEXTS.filter(bool),
        "note": TEXTS,
        "color": st.sampled_from(get_args(HighlightColor)),
        "location_label": LINES,
        "in_review": st.booleans(),
        **SHARED_FIELDS,
    }
)
ITEMS = st.fixed_dictionaries(
    {
        "title": LINES,
        "author": LINES,
        "type": st.sampled_from(get_args(ItemType)),
        "location": st.sampled_from(get_args(ItemLocation)),
        "annotation": TEXTS,
        **SHARED_FIELDS,
    }
)
# An import merges equal books, and equal highlights of one book.
LIBRARIES = st.lists(
    st.tuples(
        ITEMS, st.lists(HIGHLIGHTS, max_size=4, unique_by=lambda row: hash_text(row["text"]))
    ),
    min_size=1,
    max_size=3,
    unique_by=lambda entry: normalize_name(entry[0]["title"]),
)
ITEM_FIELD_NAMES = ["title", "author", "type", "location", "annotation", "sourceUrl", "isRead"]
HIGHLIGHT_FIELD_NAMES = ["text", "note", "color", "locationLabel", "inReview"]


def store_library(user, library):
    tag_ids = {}

    def resolve_tags(tag_names, **values):
        for name in set(tag_names) - tag_ids.keys():
            tag_ids[name] = create_tag(user, name).id
        return {**values, "tag_ids": [tag_ids[name] for name in tag_names]}

    for item_values, highlights in library:
        item = create_item(user, **resolve_tags(**item_values))
        for index, values in enumerate(highlights):
            create_highlight(user, item, sort_order=index, **resolve_tags(**values))


def read_library(client):
    """Return, by title, each item and its highlights as the public API lists them, without ids."""
    items, highlights, tags = (
        client.get(path).json["results"] for path in ("/items", "/highlights", "/tags")
    )
    tag_names = {tag["id"]: tag["name"] for tag in tags}

    def select_fields(record, field_names):
        fields = {name: record[name] for name in [*field_names, "isFavorite", "createdAt"]}
        return {**fields, "tags": [tag_names[tag_id] for tag_id in record["tagIds"]]}

    records = {item["id"]: [select_fields(item, ITEM_FIELD_NAMES)] for item in items}
    for highlight in sorted(highlights, key=lambda highlight: highlight["sortOrder"]):
        records[highlight["itemId"]].append(select_fields(highlight, HIGHLIGHT_FIELD_NAMES))
    return {item["title"]: records[item["id"]] for item in items}


@pytest.fixture(params=[("obsidian", "margent.zip"), ("markdown", "margent.md")], ids=str)
def copy_library(request, create_client, run_queued_tasks):
    """Export a client's library, import it into a new account and return that account's client."""
    file_format, file_name = request.param

    def export_and_import(source_client):
        content = source_client.get(f"/exports/{file_format}").data
        target_client = create_client(create_user())
        ImportClient(target_client, run_queued_tasks).import_file(content, "markdown", file_name)
        return target_client

    return export_and_import


# Each example creates its own accounts, so examples can share the fixtures. Shrinking is off
# because each of its steps would run a whole import.
@settings(max_examples=25, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
@given(library=LIBRARIES)
def test_import_restores_highlights_notes_and_tags(create_client, copy_library, library):
    user = create_user()
    store_library(user, library)
    client = create_client(user)

    assert read_library(copy_library(client)) == read_library(client)


def test_import_restores_text_of_the_maximum_length(client, user, copy_library):
    item = create_item(user, title="雪" * 1000, annotation="a" * 100_000, is_read=True)
    create_highlight(user, item, text="*" * 8000, note="📚" * 100_000)

    assert read_library(copy_library(client)) == read_library(client)


def test_import_restores_an_item_without_author_or_highlights(client, user, copy_library):
    create_item(user, author="", type="document", location="archive")

    assert read_library(copy_library(client)) == read_library(client)
