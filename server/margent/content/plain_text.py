"""Converts plain text, such as a description or a text-only email, to HTML."""

import re
from html import escape

URL_IN_TEXT = re.compile(r"""(https?://[^\s<>"]*[^\s<>".,;:!?)\]'])""")
PARAGRAPH_SEPARATOR = re.compile(r"\n\s*\n")


def convert_text_to_html(text: str) -> str:
    """Keep the paragraphs and line breaks of `text`, and turn its URLs into links."""
    paragraphs = filter(None, map(str.strip, PARAGRAPH_SEPARATOR.split(text)))
    return "".join(
        f"<p>{'<br>'.join(map(_convert_line, paragraph.splitlines()))}</p>"
        for paragraph in paragraphs
    )


def _convert_line(line: str) -> str:
    # With one capturing group, split returns the URLs at the odd indexes.
    parts = map(escape, URL_IN_TEXT.split(line))
    return "".join(
        f'<a href="{part}">{part}</a>' if index % 2 else part for index, part in enumerate(parts)
    )
