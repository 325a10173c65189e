from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from margent.imports.normalization import normalize_import, split_text
from margent.imports.parsed import ParsedHighlight, ParsedImport, ParsedItem
from margent.imports.parsers.colors import map_color

TEXTS = st.text(alphabet="ab。. \n😀", max_size=200)


def normalize_highlight(highlight):
    parsed = ParsedImport([ParsedItem("Walden", highlights=[highlight])])
    normalize_import(parsed)
    return parsed.items[0].highlights


@given(TEXTS, st.integers(2, 40))
def test_split_text_loses_only_whitespace(text, max_length):
    assert "".join("".join(split_text(text, max_length)).split()) == "".join(text.split())


@given(TEXTS, st.integers(2, 40))
def test_split_text_respects_max_length(text, max_length):
    assert all(0 < len(part) <= max_length for part in split_text(text, max_length))


def test_split_text_prefers_the_end_of_a_sentence():
    assert split_text("One two three. Four five six.", 22) == ["One two three.", "Four five six."]


@pytest.mark.parametrize(("length", "expected"), [(8000, [8000]), (8001, [8000, 1])])
def test_text_over_8000_code_points_is_split(length, expected):
    highlights = normalize_highlight(ParsedHighlight("😀" * length))

    assert [len(highlight.text) for highlight in highlights] == expected


def test_future_date_becomes_the_present():
    future = datetime(2999, 1, 1, tzinfo=UTC)

    (highlight,) = normalize_highlight(ParsedHighlight("Text.", created_at=future))

    assert highlight.created_at <= datetime.now(UTC)


def test_null_character_is_removed():
    assert normalize_highlight(ParsedHighlight("Te\x00xt."))[0].text == "Text."


@pytest.mark.parametrize(
    ("color", "expected"),
    [
        ("#ffd400", "yellow"),
        ("#ff6666", "pink"),
        ("#5fb236", "green"),
        ("#2EA8E5", "blue"),
        ("#aaaaaa", "yellow"),
        ("Purple", "pink"),
        (None, "yellow"),
    ],
)
def test_map_color(color, expected):
    assert map_color(color) == expected
