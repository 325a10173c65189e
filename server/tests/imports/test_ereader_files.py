import sqlite3
from contextlib import closing
from datetime import UTC, datetime
from email.message import EmailMessage

import pytest

from margent.imports.errors import SourceError
from margent.imports.parsed import ParsedHighlight
from tests.support.imports import build_database, build_zip, create_tables, list_texts, read_fixture

CREATED_AT = datetime(2024, 3, 3, 21, 5, 12, tzinfo=UTC)
KOBO_CONTENT = [
    {"ContentID": "walden", "Title": "Walden", "Attribution": "Thoreau"},
    {"ContentID": "economy", "Title": "Economy", "VolumeIndex": 1},
    {"ContentID": "solitude", "Title": "Solitude", "VolumeIndex": 5},
]
APPLE_ASSET = {"ZASSETID": "A1", "ZTITLE": "Walden", "ZAUTHOR": "Thoreau"}
APPLE_ANNOTATION = {
    "ZANNOTATIONASSETID": "A1",
    "ZANNOTATIONSELECTEDTEXT": "Simplify.",
    "ZANNOTATIONNOTE": "Yes.",
    "ZANNOTATIONSTYLE": 2,
    "ZANNOTATIONCREATIONDATE": 731192712.5,
    "ZFUTUREPROOFING5": "Economy",
}
EXPECTED_HIGHLIGHT = ParsedHighlight(
    "Simplify.", ("Yes.",), "blue", "Economy", sort_order=0, created_at=CREATED_AT
)


def build_kobo_database(*bookmarks):
    defaults = {"VolumeID": "walden", "ContentID": "economy", "Text": "Simplify."}
    return build_database(content=KOBO_CONTENT, Bookmark=[defaults | row for row in bookmarks])


def test_kindle_notebook_keeps_color_location_and_a_nearby_note(parse_content):
    (book,) = parse_content("kindle", read_fixture("kindle_notebook.txt")).items

    text = "The mass of men lead lives of “quiet desperation”."
    assert (book.title, book.author) == ("Walden", "Henry David Thoreau")
    assert book.highlights == [
        ParsedHighlight(text, ("Naïve & true.",), "blue", "Page 6 · Location 88", sort_order=88)
    ]


def test_distant_note_in_a_kindle_notebook_belongs_to_the_book(parse_content):
    (book,) = parse_content("kindle", read_fixture("kindle_notebook.txt")).items

    assert book.notes == ["Read again."]


def test_kindle_desktop_notebook_with_crossed_tags(parse_content):
    html = (
        "<div class='bookTitle'>Walden</div>"
        "<h3 class='noteHeading'>Highlight - Location 1</div><div class='noteText'>One.</h3>"
        "<h3 class='noteHeading'>Highlight - Location 9</div><div class='noteText'>简 单</h3>"
    )

    assert list_texts(parse_content("kindle", html).items[0]) == ["One.", "简单"]


def test_kindle_notebook_is_found_in_an_email(parse_content):
    html = read_fixture("kindle_notebook.txt")
    message = EmailMessage()
    message.set_content("Your notebook is attached.")
    message.add_attachment(html, subtype="html", cte="base64")

    assert parse_content("kindle", message.as_bytes()) == parse_content("kindle", html)


def test_kindle_notebook_csv(parse_content):
    (book,) = parse_content("kindle", read_fixture("kindle_notebook.csv")).items

    (highlight,) = book.highlights
    assert (book.title, book.author) == ("Walden, or Life in the Woods", "Henry David Thoreau")
    assert (highlight.color, highlight.is_favorite, highlight.notes) == ("pink", True, ("Naïve.",))


def test_kobo_database_keeps_note_color_chapter_and_date(parse_content):
    bookmark = {"Annotation": "Yes.", "Color": 2, "DateModified": "2024-03-03T21:05:12.000"}

    (book,) = parse_content("kobo", build_kobo_database(bookmark)).items

    assert (book.title, book.author, book.highlights) == ("Walden", "Thoreau", [EXPECTED_HIGHLIGHT])


def test_kobo_highlights_are_in_reading_order(parse_content):
    database = build_kobo_database(
        {"Text": "Third.", "ContentID": "solitude", "ChapterProgress": 0.1},
        {"Text": "Second.", "ChapterProgress": 0.9},
        {"Text": "First.", "ChapterProgress": 0.2},
    )

    assert list_texts(parse_content("kobo", database).items[0]) == ["First.", "Second.", "Third."]


@pytest.mark.parametrize(
    ("bookmark", "expected"),
    [
        ({"Type": "dogear"}, "bookmark"),
        ({"Type": "markup", "Text": None}, "empty"),
        ({"Hidden": "true"}, "deleted_at_source"),
    ],
)
def test_kobo_row_that_is_no_highlight_is_skipped(parse_content, bookmark, expected):
    parsed = parse_content("kobo", build_kobo_database(bookmark))

    assert (parsed.items, parsed.skipped) == ([], {expected: 1})


def test_kobo_book_without_a_content_row_is_named_after_its_file(parse_content):
    database = build_kobo_database({"VolumeID": "file:///mnt/onboard/Walking.kepub.epub"})

    assert parse_content("kobo", database).items[0].title == "Walking"


def test_truncated_kobo_database_is_reported_as_corrupt(parse_content):
    with pytest.raises(SourceError, match="damaged"):
        parse_content("kobo", build_kobo_database({})[:5000])


def test_kobo_annotation_file(parse_content):
    (book,) = parse_content("kobo", read_fixture("kobo.annot")).items

    assert book.title == "Walden"
    assert book.highlights == [
        ParsedHighlight("Simplify, “simplify”.", ("Naïve.",), sort_order=0, created_at=CREATED_AT)
    ]


def test_kobo_text_export(parse_content):
    (book,) = parse_content("kobo", "Walden\n\nOne.\n\n\nTwo\nlines.\n").items

    assert (book.title, list_texts(book)) == ("Walden", ["One.", "Two\nlines."])


def test_apple_books_archive_is_read_with_its_write_ahead_log(parse_content, tmp_path):
    with closing(sqlite3.connect(tmp_path / "AEAnnotation_v1.sqlite")) as database:
        database.execute("PRAGMA journal_mode = WAL")
        create_tables(database, ZAEANNOTATION=[APPLE_ANNOTATION])
        entries = {f"AEAnnotation/{path.name}": path.read_bytes() for path in tmp_path.iterdir()}
    entries["BKLibrary/BKLibrary-1.sqlite"] = build_database(ZBKLIBRARYASSET=[APPLE_ASSET])
    entries["__MACOSX/BKLibrary/._BKLibrary-1.sqlite"] = b"resource fork"

    (book,) = parse_content("apple_books", build_zip(entries)).items

    assert (book.title, book.author, book.highlights) == ("Walden", "Thoreau", [EXPECTED_HIGHLIGHT])


def test_deleted_apple_books_annotation_is_skipped(parse_content):
    database = build_database(ZAEANNOTATION=[APPLE_ANNOTATION | {"ZANNOTATIONDELETED": 1}])

    assert parse_content("apple_books", database).items == []


def test_apple_books_annotations_without_the_library_warn_of_missing_titles(parse_content):
    database = build_database(ZAEANNOTATION=[APPLE_ANNOTATION])

    assert parse_content("apple_books", database).warnings == {"missing_title": 1}


def test_apple_books_database_without_its_log_is_reported(parse_content):
    with pytest.raises(SourceError, match="-wal"):
        parse_content("apple_books", build_database(ZAEANNOTATION=[]))


def test_apple_books_emailed_notes(parse_content):
    (book,) = parse_content("apple_books", read_fixture("apple_books_email.txt")).items

    (highlight,) = book.highlights
    assert (book.title, book.author) == ("Walden", "Henry David Thoreau")
    assert (highlight.notes, highlight.color) == (("Naïve.",), "green")
    assert highlight.created_at == datetime(2024, 3, 3, tzinfo=UTC)
