import io
from zipfile import ZipFile

import frontmatter
import pytest
from markdown_it import MarkdownIt

from margent.exports.formats.markdown import format_tag
from tests.support.factories import create_highlight, create_item, create_tag


def export_notes(client, **query):
    with ZipFile(io.BytesIO(client.get("/exports/obsidian", query_string=query).data)) as archive:
        return {name: archive.read(name).decode() for name in archive.namelist()}


def test_markdown_shows_the_item_its_highlight_note_and_tags(client, user):
    item = create_item(user, annotation="Read in spring.", source_url="https://example.com/walden")
    tag_ids = [create_tag(user, "slow living").id]
    values = {"text": "Simplify.", "note": "Yes.", "location_label": "Page 69"}
    create_highlight(user, item, tag_ids=tag_ids, **values)

    blocks = client.get("/exports/markdown").text.strip().split("\n\n")

    assert [block for block in blocks if not block.startswith("<!--")] == [
        "# Walden",
        "Henry David Thoreau",
        "<https://example.com/walden>",
        "> [!abstract] Annotation\n> Read in spring.",
        "> [!quote] Page 69\n> Simplify.",
        "> [!note] Note\n> Yes.",
        "#slow-living",
    ]


def test_markup_in_user_text_renders_as_text(client, user):
    markup = "--> <b>bold</b> ![image](x)"
    item = create_item(user, title=markup, author=markup, annotation=markup)
    create_highlight(user, item, text=markup, note=markup, tag_ids=[create_tag(user, markup).id])

    html = MarkdownIt().render(client.get("/exports/markdown").text)

    assert "<b>" not in html
    assert "<img" not in html


def test_vault_has_a_note_for_each_item_in_the_directory_of_its_type(client, user):
    create_item(user, title="雪国")
    create_item(user, title="What/Why: How?", type="article")
    create_item(user, title="What/Why: How?", type="article", author="Another")

    assert sorted(export_notes(client)) == [
        "Margent/Articles/What Why How (2).md",
        "Margent/Articles/What Why How.md",
        "Margent/Books/雪国.md",
    ]


def test_tag_scope_omits_items_without_the_tag(client, user):
    tag = create_tag(user)
    create_item(user, title="Tagged", tag_ids=[tag.id])
    create_highlight(user)

    assert list(export_notes(client, tagId=tag.id)) == ["Margent/Books/Tagged.md"]


@pytest.mark.parametrize("title", ["Walden: or, #1", "[[link]]", "---", "null", "1984", "'\"\x07"])
def test_front_matter_keeps_a_title_as_text(client, user, title):
    create_item(user, title=title, author="", tag_ids=[create_tag(user, "to read").id])

    (note,) = export_notes(client).values()

    assert frontmatter.parse(note)[0] == {"title": title, "type": "book", "tags": ["to-read"]}


@pytest.mark.parametrize(
    ("name", "expected"),
    [("to read", "to-read"), ("1984", "_1984"), ("a/b_c", "a/b_c"), ("हिंदी", "हिंदी"), ("?!", "_")],
)
def test_tag_name_becomes_a_valid_obsidian_tag(name, expected):
    assert format_tag(name) == expected
