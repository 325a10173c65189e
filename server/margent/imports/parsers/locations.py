"""The values of `Highlight.location_label`, which users see."""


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
