"""Snipd's Markdown, from the app or its Obsidian plugin. A file may hold several episodes."""

import re
from collections.abc import Iterator
from typing import NamedTuple

from margent.imports.parsed import ParsedHighlight, ParsedImport, ParsedItem
from margent.imports.parsers.html_text import extract_text, parse_html
from margent.imports.parsers.locations import format_playback_time
from margent.imports.parsers.markdown_text import (
    CALLOUT_HEADING,
    convert_inline_to_text,
    convert_markdown_to_html,
)
from margent.imports.parsers.source_file import SourceFile

SNIP_LINK = re.compile(r"share\.snipd\.com/snip/[\w-]+")
LAYOUT_MARKER = re.compile(r"^#+ (?:snips|episode metadata)|🎧", re.IGNORECASE | re.MULTILINE)
EPISODE_LINK = re.compile(r"https://share\.snipd\.com/episode/[\w-]+")
EPISODE_START = re.compile(r"^(?=# )", re.MULTILINE)
HEADING = re.compile(r"^#{1,6} +(.*)", re.MULTILINE)
HORIZONTAL_RULE = re.compile(r"^---+ *$", re.MULTILINE)
METADATA_LINE = re.compile(r"^[-*] +([\w /]{1,40})::? *(.*)", re.MULTILINE)
TIME_RANGE = re.compile(r"(?:(\d{1,2}):)?(\d{1,3}):(\d\d) *[-–] *\d")
PLAYER_LINE = re.compile(r"^.*(?:🎧|share\.snipd\.com/|<audio|<iframe).*", re.MULTILINE)
UNNAMED_SPEAKER_LINE = re.compile(r"^Speaker \d+\n+", re.MULTILINE)
HASHTAG = re.compile(r"(?<!\S)#([^\W\d][\w/-]*)")
STAR = re.compile("⭐\ufe0f?")
TEXT_SECTION_NAMES = ("quote", "transcript", "summary", "takeaways")


class _Section(NamedTuple):
    heading: str
    body: str


def is_snipd_export(file: SourceFile) -> bool:
    return bool(SNIP_LINK.search(file.text) and LAYOUT_MARKER.search(file.text))


def parse_snipd_export(file: SourceFile) -> ParsedImport:
    episodes = (_parse_episode(text, file.stem) for text in EPISODE_START.split(file.text))
    return ParsedImport([episode for episode in episodes if episode.highlights])


def _parse_episode(text: str, file_stem: str) -> ParsedItem:
    metadata = {name.lower(): value for name, value in reversed(METADATA_LINE.findall(text))}
    heading = HEADING.match(text)
    link = EPISODE_LINK.search(text)
    return ParsedItem(
        convert_inline_to_text(
            metadata.get("episode title") or (heading[1] if heading else file_stem)
        ),
        author=convert_inline_to_text(metadata.get("show") or metadata.get("owner / host", "")),
        type="podcast",
        source_url=link[0] if link else None,
        tag_names=tuple(HASHTAG.findall(metadata.get("tags", ""))),
        highlights=[_build_highlight(*sections) for sections in _group_sections_by_snip(text)],
    )


def _group_sections_by_snip(text: str) -> list[list[_Section]]:
    """A snip starts at the section with its link, since heading levels vary between layouts."""
    snips: dict[str, list[_Section]] = {}
    sections: list[_Section] = []
    for section in _split_sections(text):
        if link := SNIP_LINK.search(section.heading + section.body):
            sections = snips.setdefault(link[0], [])
        sections.append(section)
    return list(snips.values())


def _split_sections(text: str) -> Iterator[_Section]:
    parts = HEADING.split(text)
    for heading, body in zip(parts[1::2], parts[2::2], strict=True):
        yield _Section(heading, HORIZONTAL_RULE.split(body)[0])


def _build_highlight(snip: _Section, *subsections: _Section) -> ParsedHighlight:
    heading = convert_inline_to_text(snip.heading)
    # The time in a heading is when the snip was taken, not when it starts.
    title = re.sub(r"^\[[\d:]+\]", "", STAR.sub("", HASHTAG.sub("", heading))).strip()
    texts = (
        _extract_section_text(section.body)
        for name in TEXT_SECTION_NAMES
        for section in subsections
        if name in section.heading.lower()
    )
    highlight = ParsedHighlight(
        next(filter(None, texts), title),
        notes=(_extract_section_text(PLAYER_LINE.sub("", snip.body)),),
        location_label=title,
        tag_names=tuple(HASHTAG.findall(heading)),
        is_favorite=STAR.search(heading) is not None,
    )
    if time_range := TIME_RANGE.search(snip.body):
        hours, minutes, seconds = (int(number or 0) for number in time_range.groups())
        start_seconds = hours * 3600 + minutes * 60 + seconds
        highlight.sort_order = start_seconds
        highlight.location_label = f"{format_playback_time(start_seconds)} · {title}"
    return highlight


def _extract_section_text(markdown: str) -> str:
    document = parse_html(convert_markdown_to_html(markdown))
    text = extract_text(document.select_one("blockquote") or document)
    return UNNAMED_SPEAKER_LINE.sub("", CALLOUT_HEADING.sub("", text)).strip()
