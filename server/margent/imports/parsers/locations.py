"""Positions of highlights: their order, and the labels that users see."""

import re


def parse_path_steps(path: str) -> list[int]:
    """Return the numbers of an ePub position such as "/6/24[ch9]!/4/2:15", which sort by it."""
    return [int(step) for step in re.findall(r"\d{1,9}", re.sub(r"\[[^\[\]]*\]", "", path))]


def format_book_location(page: object, location: object) -> str:
    """Return "Page 12 · Location 165", without a part whose value is empty."""
    if page and location:
        return f"Page {page} · Location {location}"
    if page:
        return f"Page {page}"
    return f"Location {location}" if location else ""


def format_playback_time(seconds: int) -> str:
    minutes, seconds = divmod(seconds, 60)
    hours, minutes = divmod(minutes, 60)
    return f"{hours}:{minutes:02}:{seconds:02}" if hours else f"{minutes}:{seconds:02}"
