"""Files as editors and spreadsheets save them give the same result as the original export."""

import csv
import io
import re
from datetime import datetime

import pytest

from tests.support.imports import read_fixture

CSV_FIXTURES = [
    ("kindle", "kindle_notebook.csv"),
    ("readwise", "readwise.csv"),
    ("readwise", "reader.csv"),
    ("goodreads", "goodreads.csv"),
]
TEXT_FIXTURES = [
    *CSV_FIXTURES,
    ("kindle", "My Clippings.txt"),
    ("kindle", "kindle_notebook.txt"),
    ("kobo", "kobo.annot"),
    ("apple_books", "apple_books_email.txt"),
    ("zotero", "zotero_note.txt"),
]


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize(("source", "file_name"), TEXT_FIXTURES)
def test_encoding_and_crlf(parse_content, source, file_name, encoding):
    original = read_fixture(file_name)
    saved = original.replace("\n", "\r\n").encode(encoding)

    assert parse_content(source, saved) == parse_content(source, original)


@pytest.mark.parametrize("delimiter", [";", "\t"])
@pytest.mark.parametrize(("source", "file_name"), CSV_FIXTURES)
def test_delimiter_with_title_and_blank_rows(parse_content, source, file_name, delimiter):
    original = read_fixture(file_name)
    rows = [["My export"], [], *csv.reader(io.StringIO(original)), ["", ""]]
    saved = io.StringIO()
    csv.writer(saved, delimiter=delimiter).writerows(rows)

    assert parse_content(source, saved.getvalue()) == parse_content(source, original)


def test_header_in_upper_case(parse_content):
    original = read_fixture("readwise.csv")
    header, rows = original.split("\n", 1)

    saved = f"{header.upper()}\n{rows}"

    assert parse_content("readwise", saved) == parse_content("readwise", original)


@pytest.mark.parametrize(
    "date_format", ["%d/%m/%Y %H:%M", "%m/%d/%y %I:%M %p", "%d.%m.%Y %H:%M", "%d %B %Y %H:%M"]
)
def test_date_spelling(parse_content, date_format):
    original = read_fixture("readwise.csv")

    saved = re.sub(
        r"2024-.{20}", lambda date: datetime.fromisoformat(date[0]).strftime(date_format), original
    )

    assert parse_content("readwise", saved) == parse_content("readwise", original)


@pytest.mark.parametrize(
    ("date", "expected"), [("01/02/2024", "ambiguous_date"), ("someday", "unreadable_date")]
)
def test_doubtful_date_is_reported(parse_content, date, expected):
    parsed = parse_content("readwise", f"Highlight,Book Title,Highlighted at\nText.,Walden,{date}")

    assert parsed.warnings == {expected: 1}
