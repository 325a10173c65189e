import re
import unicodedata
from pathlib import PureWindowsPath

import pytest
from hypothesis import given
from hypothesis import strategies as st

from margent.exports.formats.file_names import FileStemAllocator

FRAGMENTS = [*'aA./\\:?*"<>|#^[]% \n\x01', "é", "e\u0301", "con", "NUL", " (2)", "雪" * 100]
TITLES = st.lists(st.sampled_from(FRAGMENTS), max_size=6).map("".join) | st.text()


def allocate_stems(titles):
    return list(map(FileStemAllocator().allocate_stem, titles))


@pytest.mark.parametrize(
    ("titles", "expected"),
    [
        (["Walden", "Walden", "WALDEN"], ["Walden", "Walden (2)", "WALDEN (3)"]),
        (["Walden (2)", "Walden", "Walden"], ["Walden (2)", "Walden", "Walden (3)"]),
        (["/:?", "..."], ["Untitled", "Untitled (2)"]),
        (["../../notes"], ["notes"]),
        (["a" * 999 + "b", "a" * 999 + "c"], ["a" * 120, "a" * 120 + " (2)"]),
    ],
)
def test_titles_get_readable_stems(titles, expected):
    assert allocate_stems(titles) == expected


@given(TITLES)
def test_stem_is_valid_on_every_file_system_and_in_links(title):
    (stem,) = allocate_stems([title])

    assert not re.search(r'[\x00-\x1f/\\:?*"<>|#^\[\]]|%%|^[. ]|[. ]$', stem)
    assert not PureWindowsPath(f"{stem}.md").is_reserved()
    assert 0 < len(stem.encode()) < 200


@given(st.lists(TITLES))
def test_stems_differ_ignoring_case_and_unicode_form(titles):
    stems = allocate_stems(titles * 2)

    assert len({unicodedata.normalize("NFD", stem).casefold() for stem in stems}) == len(stems)
