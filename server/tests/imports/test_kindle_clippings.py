from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from margent.imports.parsers.kindle_clippings import split_title_line
from margent.imports.parsers.kindle_header import parse_header
from tests.support.imports import build_clipping, list_texts

# Each describes a highlight at locations 129-130, made on 2021-03-17 at 17:53.
HEADERS = [
    "- Your Highlight on page 2 | Location 129-130 | Added on Wednesday, March 17, 2021 5:53:00 PM",
    "- Your Highlight at location 129-130 | Added on Wednesday, 17 March 2021 17:53:00",
    "- Highlight Loc. 129-30 | Added on Wednesday, March 17, 2021, 05:53 PM",
    "- Ihre Markierung bei Position 129-130 | Hinzugefügt am Mittwoch, 17. März 2021 17:53:00",
    "- La subrayado en la posición 129-130 | Añadido el miércoles, 17 de marzo de 2021 17:53:00",
    "- Votre surlignement à l’emplacement 129-130 | Ajouté le mercredi 17 mars 2021 17:53:00",
    "- La mia evidenziazione Posizione 129-130 | Aggiunto il mercoledì 17 marzo 21, 17:53:00",
    "- Seu destaque ou posição 129-130 | Adicionado: quarta-feira, 17 de março de 2021 17:53:00",
    "- Je highlight op locatie 129 t/m 130 | Toegevoegd op woensdag 17 maart 2021 17:53:00",
    "– Ваш выделенный отрывок в месте 129–130 | Добавлено: среда, 17 марта 2021 г. в 17:53:00",
    "- 您在第 2 页（位置 #129-130）的标注 | 添加于 2021年3月17日星期三 下午5:53:00",
    "- 2ページ|位置No. 129-130のハイライト |作成日: 2021年3月17日水曜日 17:53:00",
]
LIMIT_MESSAGE = "<You have reached the clipping limit for this item>"


@pytest.mark.parametrize("line", HEADERS)
def test_header_is_read_in_every_language(line):
    header = parse_header(line, UTC)

    assert (header.kind, header.start, header.end) == ("highlight", 129, 130)
    assert header.created_at == datetime(2021, 3, 17, 17, 53, tzinfo=UTC)


@pytest.mark.parametrize(
    ("position", "expected"),
    [
        ("on page 2 | Location 129-130", "Page 2 · Location 129"),
        ("on page xiv | Location 129", "Page xiv · Location 129"),
        ("on page 283-283", "Page 283"),
    ],
)
def test_location_label(position, expected):
    assert parse_header(f"- Your Highlight {position} | Added", UTC).location_label == expected


def test_12_am_is_midnight():
    header = parse_header("- Note Loc. 1 | Added on Monday, March 1, 2021, 12:05 AM", UTC)

    assert header.created_at.hour == 0


@given(st.sampled_from(HEADERS), st.integers(0, 90), st.text(max_size=4))
def test_damaged_header_is_read_or_rejected_without_an_error(line, index, replacement):
    header = parse_header(line[:index] + replacement + line[index + 1 :], UTC)

    assert header is None or header.start >= 0


def test_date_is_in_the_time_zone_of_the_user(parse_content):
    (book,) = parse_content("kindle", build_clipping(), timezone=ZoneInfo("Asia/Tokyo")).items

    assert book.highlights[0].created_at == datetime(2024, 3, 3, 12, 5, 12, tzinfo=UTC)


@pytest.mark.parametrize(
    ("title_line", "expected"),
    [
        ("Emma", ("Emma", "")),
        ("Emma (Penguin Classics) (Austen, Jane)", ("Emma (Penguin Classics)", "Jane Austen")),
        ("凤凰项目 (金(Gene Kim))", ("凤凰项目", "金(Gene Kim)")),
        ("Tales (Lamb, Charles;Lamb, Mary)", ("Tales", "Charles Lamb, Mary Lamb")),
        ("Tales (Charles Lamb, Mary Lamb)", ("Tales", "Charles Lamb, Mary Lamb")),
        ("Earthsea (Le Guin, Ursula K.)", ("Earthsea", "Ursula K. Le Guin")),
        ("Letter (Martin Luther King, Jr.)", ("Letter", "Martin Luther King, Jr.")),
        ("Smile :)", ("Smile :)", "")),
    ],
)
def test_split_title_line(title_line, expected):
    assert split_title_line(title_line) == expected


def test_repeated_byte_order_mark_does_not_split_a_book(parse_content):
    content = build_clipping("One.") + "\ufeff" + build_clipping("Two.", location="20")

    assert len(parse_content("kindle", content).items) == 1


def test_last_entry_needs_no_separator(parse_content):
    (book,) = parse_content("kindle", build_clipping("One.").removesuffix("==========\n")).items

    assert list_texts(book) == ["One."]


@pytest.mark.parametrize("texts", [["Our life", "Our life is"], ["Our life is", "Our life"]])
def test_resized_highlight_keeps_its_last_version(parse_content, texts):
    (book,) = parse_content("kindle", "".join(map(build_clipping, texts))).items

    assert list_texts(book) == texts[-1:]


def test_neighboring_sentences_at_one_location_are_both_kept(parse_content):
    (book,) = parse_content("kindle", build_clipping("One.") + build_clipping("Two.")).items

    assert list_texts(book) == ["One.", "Two."]


def test_contained_text_at_another_location_is_kept(parse_content):
    content = build_clipping("life") + build_clipping("Our life", location="900")

    assert list_texts(parse_content("kindle", content).items[0]) == ["life", "Our life"]


def test_note_attaches_to_the_highlight_that_ends_at_its_location(parse_content):
    content = (
        build_clipping("Second.", location="11-12")
        + build_clipping("Line 1\nLine 2", kind="Note", location="11")
        + build_clipping("First.", location="10-11")
    )

    (book,) = parse_content("kindle", content).items

    assert [highlight.notes for highlight in book.highlights] == [("Line 1\nLine 2",), ()]


def test_note_follows_its_highlight_when_that_is_shortened(parse_content):
    content = (
        build_clipping("One. Two.", location="10-14")
        + build_clipping("Yes.", kind="Note", location="14")
        + build_clipping("One.", location="10-11")
    )

    assert parse_content("kindle", content).items[0].highlights[0].notes == ("Yes.",)


def test_text_before_the_clipping_limit_message_is_kept(parse_content):
    parsed = parse_content("kindle", build_clipping(f"Our life  {LIMIT_MESSAGE}"))

    assert list_texts(parsed.items[0]) == ["Our life"]
    assert parsed.warnings == {"truncated": 1}


def test_other_text_in_angle_brackets_is_kept(parse_content):
    (book,) = parse_content("kindle", build_clipping("Use List<String, Integer>")).items

    assert list_texts(book) == ["Use List<String, Integer>"]


@pytest.mark.parametrize(
    ("entry", "expected"),
    [
        (build_clipping("", kind="Bookmark"), "bookmark"),
        (build_clipping(""), "empty"),
        (build_clipping(f" {LIMIT_MESSAGE}"), "clipping_limit"),
        (build_clipping("A whole article.", kind="Clip This Article"), "clipped_article"),
        ("Walden\n???\n\nText\n==========\n", "unreadable"),
    ],
)
def test_skipped_entry_has_a_reason_and_does_not_stop_the_import(parse_content, entry, expected):
    parsed = parse_content("kindle", entry + build_clipping("Kept."))

    assert +parsed.skipped == {expected: 1}
    assert list_texts(parsed.items[0]) == ["Kept."]
