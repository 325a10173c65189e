from contextlib import suppress
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.sample_files import build_epub, build_pdf
from margent.core.errors import ApiError
from margent.core.front_matter import MAX_FRONT_MATTER_LENGTH
from margent.files.markdown import read_markdown
from margent.files.validation import validate_file

FILES = {
    "walden.epub": build_epub(),
    "walden.pdf": build_pdf(),
    "walden.md": b"---\na: 1\n---\n# B",
}


def parse_markdown(text, encoding="utf-8"):
    return read_markdown(BytesIO(text.encode(encoding)))


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize("line_end", ["\n", "\r\n", "\r"])
def test_reads_front_matter_as_any_editor_saves_it(encoding, line_end):
    lines = ["---", "title: Forêt", "author: [Ada, Ben]", "---", "Text"]
    content = parse_markdown(line_end.join(lines), encoding)
    assert (content.title, content.author, content.html) == ("Forêt", "Ada, Ben", "<p>Text</p>\n")


def test_an_opening_heading_is_the_title_and_is_not_repeated():
    content = parse_markdown("# Walden\n\nText")
    assert (content.title, content.html.strip()) == ("Walden", "<p>Text</p>")


@pytest.mark.parametrize("text", ["An epigraph", "title: [unclosed"])
def test_text_between_rules_that_is_not_front_matter_is_kept(text):
    assert text in parse_markdown(f"---\n{text}\n\n---\nText").html


def test_a_mapping_over_the_front_matter_limit_is_text():
    text = f"---\ntitle: Walden\nquote: {'a' * MAX_FRONT_MATTER_LENGTH}\n---\nText"
    assert "title: Walden" in parse_markdown(text).html


def test_renders_a_table():
    assert "<td>Nails</td>" in parse_markdown("| Item |\n|---|\n| Nails |").html


def test_renders_a_footnote():
    assert 'href="#fn1"' in parse_markdown("Text[^1]\n\n[^1]: The note").html


@given(st.sampled_from(sorted(FILES)), st.floats(0, 1), st.binary(min_size=1, max_size=8))
def test_a_damaged_file_is_named_or_refused(name, fraction, replacement):
    body = bytearray(FILES[name])
    index = int(fraction * len(body))
    body[index : index + len(replacement)] = replacement
    with suppress(ApiError):
        assert validate_file(BytesIO(body), name).title
