import re

TIMESTAMP = re.compile(r"(?:\d{1,4}:){0,2}\d{1,6}(?:\.\d+)?", re.ASCII)


def parse_timestamp(text: str) -> float | None:
    """Return the seconds in "1:02:03.5", "62:03" or "3723", or None for any other form."""
    if not TIMESTAMP.fullmatch(text.strip()):
        return None
    seconds = 0.0
    for part in text.split(":"):
        seconds = seconds * 60 + float(part)
    return seconds
