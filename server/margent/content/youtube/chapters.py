"""Finds the chapters of a video."""

import re
from collections.abc import Iterator
from typing import Any

from margent.content.readable import Chapter
from margent.content.text import normalize_line
from margent.content.transcripts.timestamps import parse_timestamp

DESCRIPTION_TIMESTAMP = re.compile(r"[(\[]?\b((?:\d{1,2}:)?\d{1,2}:\d\d)\b[)\]]?", re.ASCII)
MIN_DESCRIPTION_CHAPTER_COUNT = 3


def parse_page_chapters(initial_data: object) -> list[Chapter]:
    """Return the chapters in `initial_data`, the watch page's `ytInitialData`."""
    titles = {
        renderer.get("timeRangeStartMillis", 0) / 1000: _get_label(renderer, "title")
        for renderer in _find_objects(initial_data, "chapterRenderer")
    } or {
        parse_timestamp(_get_label(renderer, "timeDescription")): _get_label(renderer, "title")
        for renderer in _find_objects(initial_data, "macroMarkersListItemRenderer")
    }
    chapters = [
        Chapter(start, title) for start, title in titles.items() if start is not None and title
    ]
    return sorted(chapters, key=lambda chapter: chapter.start)


def parse_description_chapters(description: str) -> list[Chapter]:
    """Apply YouTube's own rule: at least three ascending timestamps, of which the first is 0:00."""
    chapters: list[Chapter] = []
    for line in description.splitlines():
        match = DESCRIPTION_TIMESTAMP.search(line)
        start = parse_timestamp(match[1]) if match else None
        title = normalize_line(DESCRIPTION_TIMESTAMP.sub("", line)).strip(" -–—:|•")
        if start is not None and title and (start > chapters[-1].start if chapters else start == 0):
            chapters.append(Chapter(start, title))
    return chapters if len(chapters) >= MIN_DESCRIPTION_CHAPTER_COUNT else []


def _find_objects(value: object, key: str) -> Iterator[dict[str, Any]]:
    """Yield each object stored under `key`, at any depth; YouTube often moves them."""
    if isinstance(value, dict):
        if isinstance(value.get(key), dict):
            yield value[key]
        value = list(value.values())
    if isinstance(value, list):
        for child in value:
            yield from _find_objects(child, key)


def _get_label(renderer: dict[str, Any], key: str) -> str:
    label = renderer.get(key, {})
    runs = (run.get("text", "") for run in label.get("runs", []))
    return normalize_line(label.get("simpleText") or "".join(runs))
