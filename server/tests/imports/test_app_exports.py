from datetime import UTC, datetime

from sqlalchemy import select

from margent.content.models import FetchJob
from margent.core.database import db
from margent.imports.parsed import ParsedHighlight
from margent.imports.plan import plan_import
from margent.imports.writer import write_plan
from margent.library.models import Item
from tests.support.factories import create_item
from tests.support.imports import list_records, list_texts, read_fixture

SNIPD_2023 = """# On Walking
## Episode metadata
- Episode title:: [[Podcasts/On Walking\\|On Walking]]
- Show:: The Pond
## Snips
### [03:47] Sauntering
[🎧 Play snip - 1min (02:04 - 03:51)](https://share.snipd.com/snip/a1)
### ✨ Key takeaways
1. Walk.
#### 📚 Transcript
> [!quote]- Transcript
>
> **Speaker 1**
> Walk every day.

---
"""
SNIPD_CURRENT = """# On Ponds
## Snips
### ⭐️ [Depth](https://share.snipd.com/snip/b2) #nature
🎧 1:02:03 - 1:03:00

Measure it.
#### 💬 Quote
> It has a bottom.
#### 📚 Transcript
Well, it has a bottom, you know.
"""


def test_readwise_csv_keeps_every_detail_of_a_highlight(parse_content):
    book, _ = parse_content("readwise", read_fixture("readwise.csv")).items

    assert book.tag_names == ("essays", "nature")
    assert book.highlights[0] == ParsedHighlight(
        "Our life is frittered away.\n\nSimplify, “simplify”.",
        notes=("Naïve.",),
        color="pink",
        location_label="Location 1044",
        sort_order=1044,
        tag_names=("slow living",),
        is_favorite=True,
        created_at=datetime(2024, 3, 25, 21, 5, tzinfo=UTC),
    )


def test_readwise_headings_and_discards_stay_out_of_review(parse_content):
    book, _ = parse_content("readwise", read_fixture("readwise.csv")).items

    assert [highlight.in_review for highlight in book.highlights] == [True, False, False]


def test_readwise_time_offset_makes_a_podcast(parse_content):
    _, episode = parse_content("readwise", read_fixture("readwise.csv")).items

    assert (episode.type, episode.highlights[0].location_label) == ("podcast", "1:57")


def test_reader_csv_keeps_tags_location_and_progress(parse_content):
    (link,) = parse_content("readwise", read_fixture("reader.csv")).items

    assert (link.tag_names, link.location, link.progress) == (("essays", "to read"), "later", 0.25)


def test_reader_csv_skips_the_feed_and_documents_without_a_link(parse_content):
    parsed = parse_content("readwise", read_fixture("reader.csv"))

    assert parsed.skipped == {"feed_entry": 1, "invalid_url": 1}


def test_reader_links_are_fetched_at_low_priority(parse_content, user):
    plan = plan_import(user.id, parse_content("readwise", read_fixture("reader.csv")))

    write_plan(user, plan, None, datetime.now(UTC))

    assert [item.status for item in list_records(Item)] == ["fetching"]
    assert db.session.scalars(select(FetchJob.is_deferred)).all() == [True]


def test_reader_link_matches_a_saved_url(parse_content, user):
    item = create_item(user, source_url="https://EXAMPLE.com/cafe?utm_source=x", status="ready")

    plan = plan_import(user.id, parse_content("readwise", read_fixture("reader.csv")))

    assert [planned.stored for planned in plan.items] == [item]


def test_goodreads_shelves_set_location_read_status_and_tags(parse_content):
    books = parse_content("goodreads", read_fixture("goodreads.csv")).items

    assert [(book.location, book.read_at, book.tag_names) for book in books] == [
        ("archive", datetime(2024, 3, 25, tzinfo=UTC), ("classics",)),
        ("later", None, ()),
    ]


def test_goodreads_review_and_private_notes_become_the_annotation(imports):
    imports.import_file(read_fixture("goodreads.csv"), "goodreads")

    assert list_records(Item)[0].annotation == "Fierce.\n\nAnd tender.\n\nLent to Ada."


def test_zotero_note_gives_one_item_for_each_cited_work(parse_content):
    works = parse_content("zotero", read_fixture("zotero_note.txt")).items

    assert [(work.title, list_texts(work)) for work in works] == [
        ("Darwin, 1859", ["Species vary (as Wallace (1858) saw)."]),
        ("Lavoisier, 1789", ["Rien ne se perd."]),
    ]


def test_zotero_note_keeps_comments(parse_content):
    work, _ = parse_content("zotero", read_fixture("zotero_note.txt")).items

    assert (work.highlights[0].notes, work.notes) == (("Naïve.",), ["Read again."])


def test_zotero_html_note_keeps_color_and_page(parse_content):
    html = """<p><span class="highlight"><span style="background-color: #2ea8e580">“Species vary.”
        </span></span> (<span class="citation-item">Darwin, 1859, p. 12</span>)</p>"""

    (work,) = parse_content("zotero", html).items

    assert work.highlights == [ParsedHighlight("Species vary.", (), "blue", "Page 12", 0)]


def test_snipd_2023_snip_is_its_transcript_at_the_start_of_its_range(parse_content):
    (episode,) = parse_content("snipd", SNIPD_2023).items

    assert (episode.title, episode.author, episode.type) == ("On Walking", "The Pond", "podcast")
    assert episode.highlights == [
        ParsedHighlight("Walk every day.", location_label="2:04 · Sauntering", sort_order=124)
    ]


def test_current_snipd_snip_is_its_quote_with_note_star_and_tags(parse_content):
    (episode,) = parse_content("snipd", SNIPD_CURRENT).items

    assert episode.highlights == [
        ParsedHighlight(
            "It has a bottom.",
            notes=("Measure it.",),
            location_label="1:02:03 · Depth",
            sort_order=3723,
            tag_names=("nature",),
            is_favorite=True,
        )
    ]


def test_snipd_file_may_hold_several_episodes(parse_content):
    episodes = parse_content("snipd", SNIPD_2023 + SNIPD_CURRENT).items

    assert [episode.title for episode in episodes] == ["On Walking", "On Ponds"]
