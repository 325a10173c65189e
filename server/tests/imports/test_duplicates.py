from margent.library.models import Highlight, Item, Tag
from margent.library.schemas import MAX_NOTE_LENGTH
from margent.sync.purge import purge_records
from tests.support.factories import create_highlight, create_item, create_tag, create_user
from tests.support.imports import build_clipping, list_records
from tests.support.sync_requests import build_change, post_sync

HIGHLIGHT = build_clipping("Simplify, simplify.")
NOTE = build_clipping("So true.", kind="Note", location="11")


def change_record(client, model, op, **payload):
    (record,) = list_records(model)
    post_sync(client, build_change(model.entity, op, record.id, **payload))
    return record


def test_book_matches_on_normalized_title_and_author(imports, user):
    item = create_item(user, title="Walden", author="Henry David Thoreau")

    imports.import_file(build_clipping(title="WALDEN  (Thoreau, Henry David)"))

    assert [highlight.item_id for highlight in list_records(Highlight)] == [item.id]


def test_renamed_book_still_matches(imports, client):
    imports.import_file(HIGHLIGHT)
    change_record(client, Item, "update", title="Life in the Woods")

    assert imports.preview_file(HIGHLIGHT)["counts"]["itemCount"] == 0


def test_library_of_another_user_is_not_matched(imports):
    other_user = create_user()
    item = create_item(other_user, title="Walden", author="Thoreau")
    create_highlight(other_user, item, text="Simplify, simplify.")

    assert imports.preview_file(HIGHLIGHT)["counts"]["highlightCount"] == 1


def test_text_that_differs_in_whitespace_is_a_duplicate(imports):
    imports.import_file(HIGHLIGHT)

    job = imports.preview_file(build_clipping("Simplify,\u00a0\n simplify."))

    assert job["counts"]["duplicateCount"] == 1


def test_same_text_in_another_book_is_new(imports):
    job = imports.preview_file(HIGHLIGHT + build_clipping("Simplify, simplify.", title="Essays"))

    assert job["counts"]["highlightCount"] == 2


def test_edited_highlight_is_not_imported_again(imports, client):
    imports.import_file(HIGHLIGHT)
    change_record(client, Highlight, "update", text="Simplify.")

    imports.import_file(HIGHLIGHT)

    assert [highlight.text for highlight in list_records(Highlight)] == ["Simplify."]


def test_current_text_of_an_edited_highlight_is_a_duplicate(imports, client):
    imports.import_file(HIGHLIGHT)
    change_record(client, Highlight, "update", text="Simplify.")

    assert imports.preview_file(build_clipping("Simplify."))["counts"]["duplicateCount"] == 1


def test_deleted_highlight_is_not_imported_again(imports, client):
    imports.import_file(HIGHLIGHT)
    change_record(client, Highlight, "delete")

    assert imports.import_file(HIGHLIGHT)["counts"]["highlightCount"] == 0


def test_purged_highlight_is_not_imported_again(imports, user):
    imports.import_file(HIGHLIGHT)
    purge_records(Highlight, user.id, [highlight.id for highlight in list_records(Highlight)])

    imports.import_file(HIGHLIGHT)

    assert list_records(Highlight) == []


def test_new_highlight_of_a_book_in_trash_is_skipped(imports, client):
    imports.import_file(HIGHLIGHT)
    change_record(client, Item, "delete")

    job = imports.preview_file(HIGHLIGHT + build_clipping("New.", location="50"))

    assert job["summary"]["skipped"] == [{"reason": "item_in_trash", "count": 1}]


def test_new_note_is_appended_to_the_note_of_a_duplicate(imports, client):
    imports.import_file(HIGHLIGHT)
    highlight = change_record(client, Highlight, "update", note="Mine.")

    imports.import_file(HIGHLIGHT + NOTE)

    assert highlight.note == "Mine.\n\nSo true."


def test_edited_note_is_not_imported_again(imports, client):
    imports.import_file(HIGHLIGHT + NOTE)
    highlight = change_record(client, Highlight, "update", note="Partly true.")

    imports.import_file(HIGHLIGHT + NOTE)

    assert highlight.note == "Partly true."


def test_duplicate_in_one_file_keeps_its_note_and_favorite(imports):
    csv = "Highlight,Book Title,Note,Tags\nSame.,Walden,First,\nSame.,Walden,Second,favorite\n"

    imports.import_file(csv, "readwise")

    (highlight,) = list_records(Highlight)
    assert (highlight.note, highlight.is_favorite) == ("First\n\nSecond", True)


def test_note_without_a_highlight_goes_to_the_annotation_once(imports):
    imports.import_file(NOTE)
    imports.import_file(NOTE)

    assert [item.annotation for item in list_records(Item)] == ["So true."]


def test_book_with_only_notes_is_counted_separately(imports):
    counts = imports.preview_file(NOTE)["counts"]

    assert (counts["itemCount"], counts["noteOnlyItemCount"]) == (0, 1)


def test_note_over_the_limit_is_skipped(imports):
    long_note = build_clipping("x" * (MAX_NOTE_LENGTH + 1), kind="Note", location="11")

    job = imports.preview_file(HIGHLIGHT + long_note)

    assert job["summary"]["skipped"] == [{"reason": "note_too_long", "count": 1}]


def test_existing_tag_is_reused_whatever_its_case(imports, user):
    tag = create_tag(user, "Stoicism")

    imports.import_file('Highlight,Book Title,Tags\nText.,Walden,"stoicism,STOICISM"', "readwise")

    assert list_records(Tag) == [tag]
    assert list_records(Highlight)[0].tag_ids == [tag.id]
