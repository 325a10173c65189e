"""The second line of a clipping: "- Your Highlight on page 2 | Location 12-13 | Added on ..."."""

import re
from datetime import datetime, tzinfo
from functools import lru_cache
from typing import NamedTuple

from margent.imports.parsers.kindle_vocabulary import (
    LOCATION_RANGE,
    MONTHS,
    ROMAN_PAGE,
    EntryKind,
    find_entry_kind,
    find_page_range,
)
from margent.imports.parsers.locations import format_book_location

MAX_HEADER_LENGTH = 500
LAYOUT_CACHE_SIZE = 4096
DIGITS_TO_ZERO = bytes.maketrans(b"123456789", b"000000000")
NUMBER = re.compile(r"\d+")
WORD = re.compile(r"[^\W\d]+")
CLOCK_TIME = re.compile(r"(\d{1,2}):(\d\d)(?::(\d\d))?")
MORNING = re.compile(r"\ba\.?\s?m\b|上午|午前", re.IGNORECASE)
AFTERNOON = re.compile(r"\bp\.?\s?m\b|下午|午後", re.IGNORECASE)
ABSENT = slice(0, 0)


class Header(NamedTuple):
    kind: EntryKind
    has_location: bool
    start: int
    """The first location, or the first page if `has_location` is false."""
    end: int
    location_label: str
    created_at: datetime | None


class _DateLayout(NamedTuple):
    year: slice
    month: slice | int
    day: slice
    hour: slice
    minute: slice
    second: slice
    half_day_offset: int | None
    """0 for AM, 12 for PM and None for the 24-hour clock."""


class _PositionLayout(NamedTuple):
    kind: EntryKind
    has_location: bool
    start: slice
    end: slice
    page: slice


def parse_header(line: str, timezone: tzinfo) -> Header | None:
    """Return None if `line` is not a header in a known language."""
    if len(line) > MAX_HEADER_LENGTH:
        return None
    description, _, date_text = line.rpartition("|") if "|" in line else (line, "", "")
    layout = _find_position_layout(_mask_digits(description))
    if layout is None:
        return None
    kind, has_location, start_slice, end_slice, page_slice = layout
    start, end = line[start_slice] or "0", line[end_slice]
    if len(end) < len(start):  # Old firmware writes 5444-5445 as "5444-45".
        end = start[: len(start) - len(end)] + end
    label = format_book_location(line[page_slice], start if has_location else None)
    return Header(kind, has_location, int(start), int(end), label, _parse_date(date_text, timezone))


def _mask_digits(text: str) -> bytes:
    """Texts that differ only in their digits share a layout, which is found once and cached."""
    return text.encode().translate(DIGITS_TO_ZERO)


def _parse_date(text: str, timezone: tzinfo) -> datetime | None:
    layout = _find_date_layout(_mask_digits(text))
    if layout is None:
        return None
    year_slice, month, day, hour_slice, minute, second, half_day_offset = layout
    year, hour = int(text[year_slice]), int(text[hour_slice])
    try:
        return datetime(
            year + 2000 if year < 100 else year,
            month if isinstance(month, int) else int(text[month]),
            int(text[day]),
            hour if half_day_offset is None else hour % 12 + half_day_offset,
            int(text[minute]),
            int(text[second] or 0),
            tzinfo=timezone,
        )
    except (ValueError, OverflowError):
        return None


@lru_cache(maxsize=LAYOUT_CACHE_SIZE)
def _find_position_layout(masked_description: bytes) -> _PositionLayout | None:
    description = masked_description.decode()
    kind = find_entry_kind(description)
    if kind is None:
        return None
    location, page = LOCATION_RANGE.search(description), find_page_range(description)
    return _PositionLayout(
        kind,
        has_location=location is not None,
        start=_get_slice(location or page, "start"),
        end=_get_slice(location or page, "end"),
        page=_get_slice(page, "start") if page else _get_slice(ROMAN_PAGE.search(description), 1),
    )


@lru_cache(maxsize=LAYOUT_CACHE_SIZE)
def _find_date_layout(masked_text: bytes) -> _DateLayout | None:
    text = masked_text.decode()
    time = CLOCK_TIME.search(text)
    if time is None:
        return None
    numbers = [_get_slice(number, 0) for number in NUMBER.finditer(text, 0, time.start())]
    words = WORD.findall(text[: time.start()].lower())
    months = [MONTHS[word] for word in words if word in MONTHS]
    month: slice | int
    if months and len(numbers) == 2:
        (day, year), month = numbers, months[0]
    elif "年" in text and len(numbers) == 3:
        year, month, day = numbers
    else:
        return None
    hour, minute, second = (_get_slice(time, group) for group in (1, 2, 3))
    # Chinese writes the half of the day just before the time. An earlier "am" is German for "on".
    clock_text = text[max(0, time.start() - 3) :]
    half_day_offset = 12 if AFTERNOON.search(clock_text) else None
    if MORNING.search(clock_text):
        half_day_offset = 0
    return _DateLayout(year, month, day, hour, minute, second, half_day_offset)


def _get_slice(match: re.Match[str] | None, group: str | int) -> slice:
    return slice(*match.span(group)) if match and match[group] else ABSENT
