import pytest

from tests.support.factories import create_highlight, create_item, create_tag, end_trial, set_fields


@pytest.fixture
def item(user):
    return create_item(user, author="")


def test_page_holds_the_annotation_highlights_notes_and_tags(notion, user):
    item = create_item(user, annotation="Read in spring.", tag_ids=[create_tag(user, "nature").id])
    set_fields(item, source_url="https://example.com/walden")
    values = {"text": "Simplify.", "note": "Yes.", "location_label": "Page 69"}
    create_highlight(user, item, tag_ids=[create_tag(user, "slow living").id], **values)

    notion.run_export()

    assert [page.title for page in notion.list_item_pages()] == ["Walden"]
    assert notion.list_page_texts()[0] == [
        "Henry David Thoreau · #nature",
        "https://example.com/walden",
        "Read in spring.",
        "Simplify.",
        "Yes.",
        "Page 69 · #slow living",
    ]


def test_finished_job_reports_its_counts(notion, user, item):
    create_highlight(user, item, note="Yes.")

    job = notion.run_export()

    expected = {"state": "done", "itemCount": 1, "finishedItemCount": 1, "addedHighlightCount": 1}
    assert job.items() >= expected.items()


def test_tag_limits_the_export(notion, user, item):
    tag = create_tag(user)
    create_highlight(user, item, text="Tagged", tag_ids=[tag.id])
    create_highlight(user, item, text="Untagged")

    notion.run_export(tagId=tag.id)

    assert notion.list_page_texts() == [["Tagged", "#simplicity"]]


def test_lapsed_user_can_connect_and_export(notion, user):
    create_highlight(user)
    end_trial(user)

    assert notion.connect_token().status_code == 200
    assert notion.run_export()["addedHighlightCount"] == 1


def test_second_export_adds_nothing_even_after_reconnecting(client, notion, user, item):
    create_highlight(user, item, text="One")
    notion.run_export()
    client.delete("/exports/notion/connection")
    notion.connect_token()

    assert notion.run_export()["addedBlockCount"] == 0
    assert notion.list_page_texts() == [["One"]]


def test_second_export_inserts_new_highlights_and_notes_in_reading_order(notion, user, item):
    create_highlight(user, item, text="One", sort_order=1)
    third_highlight = create_highlight(user, item, text="Three", sort_order=3)
    create_highlight(user, item, text="Four", sort_order=4)
    notion.run_export()
    create_highlight(user, item, text="Two", sort_order=2)
    set_fields(third_highlight, note="On three")

    assert notion.run_export()["addedHighlightCount"] == 1
    assert notion.list_page_texts() == [["One", "Two", "Three", "On three", "Four"]]


def test_block_deleted_in_notion_is_not_added_again(notion, user, item):
    create_highlight(user, item, text="One", sort_order=1)
    notion.run_export()
    notion.list_item_pages()[0].blocks.clear()
    create_highlight(user, item, text="Two", sort_order=2)

    notion.run_export()

    assert notion.list_page_texts() == [["Two"]]


def test_page_deleted_in_notion_is_replaced_when_its_item_gains_a_highlight(notion, user, item):
    create_highlight(user, item, text="One", sort_order=1)
    notion.run_export()
    notion.list_item_pages()[0].in_trash = True
    create_highlight(user, item, text="Two", sort_order=2)

    notion.run_export()

    assert notion.list_page_texts()[-1] == ["One", "Two"]


def test_more_than_100_blocks_arrive_in_order(notion, user, item):
    expected = []
    for index in range(60):
        create_highlight(user, item, text=f"Text {index}", note=f"Note {index}", sort_order=index)
        expected += [f"Text {index}", f"Note {index}"]

    notion.run_export()

    assert notion.list_page_texts() == [expected]


def test_text_of_the_maximum_length_arrives_whole(notion, user):
    url = "https://example.com/" + "a" * 7000
    item = create_item(user, title="📚" * 1000, author="", annotation="📕" * 100_000)
    set_fields(item, source_url=url)
    highlight = create_highlight(user, item, text="📗" * 8000, note="📘" * 100_000)

    notion.run_export()

    expected = url + item.annotation + highlight.text + highlight.note
    assert "".join(notion.list_page_texts()[0]) == expected


def test_export_waits_when_it_is_rate_limited(notion, user, item):
    create_highlight(user, item, text="One")
    notion.start_export()
    notion.workspace.max_requests_per_second = 1

    notion.run_worker()

    assert notion.workspace.rate_limited_count > 0
    assert notion.list_page_texts() == [["One"]]
