"""The duplicate check. It only reads, so the preview and the import itself share it."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID, uuid4, uuid5

from margent.imports.library_index import (
    ItemIndex,
    StoredHighlight,
    load_highlights,
    load_imported_note_ids,
    load_purged_highlight_ids,
)
from margent.imports.parsed import (
    ParsedHighlight,
    ParsedImport,
    ParsedItem,
    SkipReason,
    WarningReason,
)
from margent.library.duplicates import hash_text
from margent.library.models import Item
from margent.library.schemas import MAX_NOTE_LENGTH

NOTE_SEPARATOR = "\n\n"


@dataclass(slots=True)
class NewHighlight:
    id: UUID
    item_id: UUID
    text_hash: str
    parsed: ParsedHighlight
    note: str = ""


@dataclass(slots=True)
class PlannedItem:
    id: UUID
    parsed: ParsedItem
    stored: Item | None
    annotation: str
    highlights: list[NewHighlight] = field(default_factory=list)


@dataclass
class ImportPlan:
    skipped: Counter[SkipReason]
    warnings: Counter[WarningReason]
    items: list[PlannedItem] = field(default_factory=list)
    updated_notes: dict[UUID, str] = field(default_factory=dict)
    """The whole note of each stored highlight that gains one, by highlight id."""
    note_ids: list[UUID] = field(default_factory=list)
    """The `ImportedNote.id` of each note that is added."""
    duplicate_count: int = 0

    def interleave_highlights(self) -> list[NewHighlight]:
        """Return the first new highlight of every item, then the second of every item, etc."""
        entries = [entry for item in self.items for entry in enumerate(item.highlights)]
        return [highlight for _, highlight in sorted(entries, key=lambda entry: entry[0])]


def plan_import(user_id: UUID, parsed: ParsedImport) -> ImportPlan:
    """Compare the normalized `parsed` with the library of `user_id`."""
    item_index = ItemIndex(user_id)
    matches = [(item, item_index.find_item(item)) for item in parsed.items]
    plan = ImportPlan(
        parsed.skipped.copy(), parsed.warnings, duplicate_count=parsed.duplicate_count
    )
    builder = _PlanBuilder(plan, user_id, {stored.id for _, stored in matches if stored})
    for parsed_item, stored_item in matches:
        builder.add_item(parsed_item, stored_item)
    return plan


class _PlanBuilder:
    def __init__(self, plan: ImportPlan, user_id: UUID, stored_item_ids: set[UUID]) -> None:
        self._plan = plan
        self._stored_highlights = load_highlights(stored_item_ids)
        self._purged_highlight_ids = load_purged_highlight_ids(user_id)
        self._known_note_ids = load_imported_note_ids(user_id)
        self._items: dict[UUID, PlannedItem] = {}
        self._new_highlights: dict[tuple[UUID, str], NewHighlight] = {}

    def add_item(self, parsed: ParsedItem, stored: Item | None) -> None:
        item_id = stored.id if stored else uuid4()
        if item_id not in self._items:
            annotation = stored.annotation if stored else ""
            self._items[item_id] = PlannedItem(item_id, parsed, stored, annotation)
            self._plan.items.append(self._items[item_id])
        item = self._items[item_id]
        if stored is not None and stored.deleted_at is not None:
            self._count_highlights_in_trash(item_id, parsed)
            return
        item.annotation = self._append_new_notes(item_id, item.annotation, parsed.notes)
        for highlight in parsed.highlights:
            self._add_highlight(item, highlight)

    def _count_highlights_in_trash(self, item_id: UUID, parsed: ParsedItem) -> None:
        for highlight in parsed.highlights:
            if (item_id, hash_text(highlight.text)) in self._stored_highlights:
                self._plan.duplicate_count += 1
            else:
                self._plan.skipped["item_in_trash"] += 1

    def _add_highlight(self, item: PlannedItem, parsed: ParsedHighlight) -> None:
        text_hash = hash_text(parsed.text)
        key = (item.id, text_hash)
        if key in self._stored_highlights:
            self._merge_into_stored_highlight(self._stored_highlights[key], parsed)
        elif key in self._new_highlights:
            self._merge_into_new_highlight(self._new_highlights[key], parsed)
        # The id is derived from the text, so its tombstone identifies a purged highlight.
        elif (highlight_id := uuid5(item.id, text_hash)) in self._purged_highlight_ids:
            self._plan.duplicate_count += 1
        else:
            note = self._append_new_notes(highlight_id, "", parsed.notes)
            highlight = NewHighlight(highlight_id, item.id, text_hash, parsed, note)
            self._new_highlights[key] = highlight
            item.highlights.append(highlight)

    def _merge_into_stored_highlight(
        self, stored: StoredHighlight, duplicate: ParsedHighlight
    ) -> None:
        self._plan.duplicate_count += 1
        if stored.is_deleted:
            return
        note = self._plan.updated_notes.get(stored.id, stored.note)
        note = self._append_new_notes(stored.id, note, duplicate.notes)
        if note != stored.note:
            self._plan.updated_notes[stored.id] = note

    def _merge_into_new_highlight(self, first: NewHighlight, duplicate: ParsedHighlight) -> None:
        self._plan.duplicate_count += 1
        first.note = self._append_new_notes(first.id, first.note, duplicate.notes)
        first.parsed.tag_names = tuple(dict.fromkeys(first.parsed.tag_names + duplicate.tag_names))
        first.parsed.is_favorite |= duplicate.is_favorite

    def _append_new_notes(self, record_id: UUID, text: str, notes: Sequence[str]) -> str:
        """Return `text` followed by each of `notes` that the record `record_id` never had."""
        for note in notes:
            note_id = uuid5(record_id, hash_text(note))
            if note_id in self._known_note_ids or f"\n{note}\n" in f"\n{text}\n":
                continue
            self._known_note_ids.add(note_id)
            extended_text = f"{text}{NOTE_SEPARATOR}{note}" if text else note
            if len(extended_text) > MAX_NOTE_LENGTH:
                self._plan.skipped["note_too_long"] += 1
            else:
                self._plan.note_ids.append(note_id)
                text = extended_text
        return text
