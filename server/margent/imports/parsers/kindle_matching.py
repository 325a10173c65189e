"""Relates the clippings of one book to each other by their positions."""

from bisect import bisect_right
from dataclasses import dataclass

from margent.imports.parsers.kindle_header import Header

# Bounds the comparisons of each clipping, so that time stays linear if all share one position.
MAX_NEIGHBOR_COUNT = 50


@dataclass(slots=True)
class Clipping:
    index: int
    """The position in the file. Kindle only appends, so a greater index is a later clipping."""
    header: Header
    text: str
    notes: tuple[str, ...] = ()
    replacement: "Clipping | None" = None


def mark_repeated(highlights: list[Clipping]) -> None:
    """Set `replacement` on each highlight whose text an earlier one in `highlights` has."""
    first_by_text: dict[str, Clipping] = {}
    for highlight in highlights:
        first = first_by_text.setdefault(highlight.text, highlight)
        if first is not highlight:
            highlight.replacement = first


def mark_superseded(highlights: list[Clipping]) -> None:
    """Set `replacement` on each highlight that was later resized.

    `highlights` are sorted by `header.start`. Neighboring sentences share a location, so besides
    overlapping, one text must contain the other.
    """
    overlapping: list[Clipping] = []
    for highlight in highlights:
        start = highlight.header.start
        overlapping = [other for other in overlapping if other.header.end >= start]
        for other in overlapping:
            if _is_resized(highlight, other):
                earlier, later = sorted((highlight, other), key=lambda clipping: clipping.index)
                earlier.replacement = later
        overlapping.append(highlight)
        del overlapping[:-MAX_NEIGHBOR_COUNT]


def attach_notes(highlights: list[Clipping], notes: list[Clipping]) -> list[str]:
    """Add each note to the last version of its highlight, and return the texts of the others."""
    starts = [highlight.header.start for highlight in highlights]
    orphan_texts = []
    for note in notes:
        end_index = bisect_right(starts, note.header.start)
        neighbors = highlights[max(0, end_index - MAX_NEIGHBOR_COUNT) : end_index]
        highlight = _find_annotated_highlight(neighbors, note)
        if highlight is None:
            orphan_texts.append(note.text)
            continue
        while highlight.replacement is not None:
            highlight = highlight.replacement
        highlight.notes += (note.text,)
    return orphan_texts


def _is_resized(first: Clipping, second: Clipping) -> bool:
    if first.header.has_location != second.header.has_location:
        return False
    return first.text in second.text or second.text in first.text


def _find_annotated_highlight(highlights: list[Clipping], note: Clipping) -> Clipping | None:
    """Prefer a highlight that ends at the position of `note`, then the nearest in the file."""
    position = note.header.start
    candidates = [
        highlight
        for highlight in highlights
        if highlight.header.end >= position
        and highlight.header.has_location == note.header.has_location
    ]
    return min(
        candidates,
        key=lambda highlight: (highlight.header.end != position, abs(highlight.index - note.index)),
        default=None,
    )
