import re

NAME_SUFFIX = re.compile(r"(jr|sr|ii|iii|ph\.?d|m\.?d|inc|llc|ltd)\.?", re.IGNORECASE)
INITIAL = re.compile(r"\b\w\b\.?")


def format_authors(authors: str) -> str:
    """Turn "Holiday, Ryan;Hanselman, Stephen" into "Ryan Holiday, Stephen Hanselman"."""
    return ", ".join(_format_name(name.strip()) for name in authors.split(";") if name.strip())


def _format_name(name: str) -> str:
    parts = [part.strip() for part in name.split(",")]
    if len(parts) != 2 or NAME_SUFFIX.fullmatch(parts[1]):
        return name
    are_two_people = all(len(INITIAL.sub("", part).split()) > 1 for part in parts)
    return name if are_two_people else f"{parts[1]} {parts[0]}".strip()
