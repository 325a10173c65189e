"""Finds the text under rectangles of a PDF page."""

import re
from contextlib import closing
from typing import NamedTuple

import pypdfium2
from ftfy.fixes import fix_latin_ligatures, fix_surrogates

from margent.content.text import normalize_line

# PDFium reports a hyphen that it recognizes as a word break as U+0002.
LINE_END_HYPHEN = re.compile(r"[\x02\xad\ufffe]\s*|(?<=[^\W\d])-\n(?=[a-zà-ÿ])")


class Rectangle(NamedTuple):
    left: float
    bottom: float
    right: float
    top: float


class _Character(NamedTuple):
    text: str
    """The character, followed by a space if whitespace follows it on the page."""
    center_x: float
    center_y: float


class PageText:
    def __init__(self, page: pypdfium2.PdfPage) -> None:
        """Read the characters of `page` in content order, and close it."""
        self._characters: list[_Character] = []
        with closing(page):
            text_page = page.get_textpage()
            texts = [
                chr(pypdfium2.raw.FPDFText_GetUnicode(text_page, index))
                for index in range(text_page.count_chars())
            ]
            for index, (text, next_text) in enumerate(zip(texts, [*texts[1:], ""], strict=False)):
                if not text.isspace():
                    left, bottom, right, top = text_page.get_charbox(index, loose=True)
                    spaced_text = f"{text} " if next_text.isspace() else text
                    character = _Character(spaced_text, (left + right) / 2, (bottom + top) / 2)
                    self._characters.append(character)

    def select_text(self, rectangles: list[Rectangle]) -> tuple[str, float]:
        """Return the text in `rectangles`, and the fraction of the page's text before it."""
        selected_indexes: set[int] = set()
        lines = []
        for rectangle in rectangles:
            indexes = sorted(set(self._find_indexes(rectangle)) - selected_indexes)
            selected_indexes.update(indexes)
            lines.append("".join(self._characters[index].text for index in indexes).rstrip())
        text = fix_latin_ligatures(fix_surrogates(LINE_END_HYPHEN.sub("", "\n".join(lines))))
        return normalize_line(text), min(selected_indexes, default=0) / (len(self._characters) or 1)

    def _find_indexes(self, rectangle: Rectangle) -> list[int]:
        left, bottom, right, top = rectangle
        return [
            index
            for index, (_, center_x, center_y) in enumerate(self._characters)
            if bottom <= center_y <= top and left <= center_x <= right
        ]
