from datetime import UTC, datetime

import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from margent.files import archives
from margent.imports.errors import SourceError
from margent.imports.parsed import ParsedHighlight
from margent.imports.parsers.html_text import convert_html_to_text
from margent.imports.parsers.markdown_text import convert_markdown_to_html
from margent.library.markdown_layout import (
    escape_markdown,
    format_callout,
    format_properties,
    read_blocks,
)
from tests.support.imports import build_zip, list_texts

MARKDOWN_LIKE_TEXT = st.text(alphabet="ab1 \n\\`*_[]()<>#|~=$%&^!.+-:;é")
CREATED_AT = datetime(2024, 3, 3, 21, 5, 12, tzinfo=UTC)
EXPORTED_NOTE = "\n\n".join(
    [
        "# Walden",
        format_properties("item", {"title": "Walden: or -->", "tags": ["to read"]}),
        format_callout("abstract", "First.\n\n# Second.", "Annotation"),
        format_callout("quote", "> One.\n\n==Two==", "Page 6"),
        format_properties(
            "highlight",
            {"color": "blue", "isFavorite": True, "tags": ["slow living"], "createdAt": CREATED_AT},
        ),
        format_callout("note", "[!quote] Yes."),
        "#slow-living",
    ]
)


@given(MARKDOWN_LIKE_TEXT)
@example("[!note]\n<!-- margent:item {} -->")
def test_callout_gives_back_any_text(text):
    assert list(read_blocks(format_callout("quote", text))) == [("quote", text)]


@given(MARKDOWN_LIKE_TEXT.filter(lambda text: "    " not in text))
@example("1. One\n- Two\n---")
def test_escaped_text_renders_as_itself(text):
    rendered = convert_html_to_text(convert_markdown_to_html(escape_markdown(text)))

    assert rendered.split() == text.split()


def test_own_export_gives_back_the_item(parse_content):
    (item,) = parse_content("markdown", build_zip({"Walden.md": EXPORTED_NOTE})).items

    assert (item.title, item.tag_names) == ("Walden: or -->", ("to read",))
    assert item.notes == ["First.\n\n# Second."]


def test_own_export_gives_back_the_highlight(parse_content):
    (item,) = parse_content("markdown", EXPORTED_NOTE).items

    assert item.highlights == [
        ParsedHighlight(
            "> One.\n\n==Two==",
            notes=("[!quote] Yes.",),
            color="blue",
            sort_order=0,
            tag_names=("slow living",),
            is_favorite=True,
            created_at=CREATED_AT,
        )
    ]


def test_damaged_properties_keep_the_text_of_their_highlight(parse_content):
    (item,) = parse_content("markdown", EXPORTED_NOTE.replace('"blue"', "blue")).items

    assert list_texts(item) == ["> One.\n\n==Two=="]


@pytest.mark.parametrize(
    ("markdown", "expected"),
    [
        ("> One *line*\ncontinued.\n>\n> Two.", ["One line continued.\n\nTwo."]),
        ("Some ==marked **text**== here.\n\n- and ==more==", ["marked text", "more"]),
        ("> A ==mark== in a [[Quotes|quote]]. ^id1", ["A mark in a quote."]),
        ("> [!quote] Title\n> Kept.\n\nText.\n\n> [!warning]\n> Not a quote.", ["Kept."]),
        ("> Use <b> for bold.", ["Use <b> for bold."]),
        ("```\n> code ==x==\n```\n\n`a ==b== c`, a == b == c, ==real==", ["real"]),
    ],
)
def test_block_quotes_and_marks_are_highlights(parse_content, markdown, expected):
    assert list_texts(parse_content("markdown", markdown).items[0]) == expected


def test_front_matter_describes_the_item(parse_content):
    markdown = "---\nTitle: 1984\nauthor: Orwell\ntags: [fiction, to read]\n---\n> Text."

    (item,) = parse_content("markdown", markdown).items

    assert (item.title, item.author, item.tag_names) == ("1984", "Orwell", ("fiction", "to read"))


@pytest.mark.parametrize(
    ("markdown", "expected"),
    [("# Walden\n> Text.", "Walden"), ("> Text.", "Notes"), ("---\n[: x\n---\n> Text.", "Notes")],
)
def test_title_falls_back_to_the_heading_then_the_file_name(parse_content, markdown, expected):
    assert parse_content("markdown", markdown, "Notes.md").items[0].title == expected


def test_note_paragraph_under_a_quote_is_its_note(parse_content):
    (item,) = parse_content("markdown", "> Text.\n\n**Note:** Mine.\n\nUnrelated.").items

    assert item.highlights[0].notes == ("Mine.",)


def test_zip_gives_one_item_for_each_visible_note_with_highlights(parse_content):
    entries = {"a/One.md": "> 1", "Two.MD": "==2==", "Empty.md": "Text.", ".trash/Old.md": "> 3"}

    parsed = parse_content("markdown", build_zip(entries))

    assert [item.title for item in parsed.items] == ["One", "Two"]
    assert parsed.skipped == {"no_highlights": 1}


def test_zip_over_the_entry_limit_is_refused(parse_content, monkeypatch):
    monkeypatch.setattr(archives, "MAX_ENTRY_COUNT", 1)

    with pytest.raises(SourceError, match="1 entries"):
        parse_content("markdown", build_zip({"One.md": "> 1", "Two.md": "> 2"}))
