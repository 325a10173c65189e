from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from margent.content.errors import FetchError
from margent.content.readable import Chapter, Cue
from margent.content.transcripts.paragraphs import MAX_PARAGRAPH_LENGTH, merge_cues
from margent.content.transcripts.parsers import parse_transcript
from tests.support.shared_cases import get_case_name, load_shared_cases

PUBLISHER_TRANSCRIPTS = {
    "vtt": "WEBVTT\n\n01:02.000 --> 01:04.000\n<v Ada>Salt &amp;\n<i>pepper</i>\n",
    "srt": "1\r\n00:01:02,000 --> 00:01:04,000\r\nAda: Salt &\r\n<i>pepper</i>\r\n",
    "srt with CR": "1\r00:01:02,000 --> 00:01:04,000\rAda: Salt & pepper\r",
    "json": '{"segments": [{"startTime": 62, "speaker": "Ada", "body": "Salt & pepper"}]}',
    "html": "<cite>Ada:</cite><time>1:02</time><p>Salt &amp; pepper</p>",
}
YOUTUBE_CASES = load_shared_cases("youtubeCases.json")["cues"]
CUES = st.lists(
    st.builds(
        Cue, st.floats(0, 9999), st.text("ab .?", max_size=200), st.sampled_from([None, "A", "B"])
    )
)


@pytest.mark.parametrize("format_name", PUBLISHER_TRANSCRIPTS)
def test_parses_each_podcast_format(format_name):
    assert parse_transcript(PUBLISHER_TRANSCRIPTS[format_name]) == [Cue(62, "Salt & pepper", "Ada")]


@pytest.mark.parametrize("case", YOUTUBE_CASES, ids=get_case_name)
def test_parses_each_youtube_format(case):
    assert parse_transcript(case["xml"]) == [Cue(**cue) for cue in case["expected"]]


def test_a_json_segment_without_a_time_follows_the_previous_one():
    text = '{"segments": [{"startTime": 4, "body": "In"}, {"startTime": null, "body": "1854"}]}'
    assert parse_transcript(text) == [Cue(4, "In"), Cue(4, "1854")]


def test_a_colon_inside_a_sentence_names_no_speaker():
    (cue,) = parse_transcript("1\n00:00:01,000 --> 00:00:02,000\nThe point is: simplify")
    assert cue == Cue(1, "The point is: simplify")


@pytest.mark.parametrize("text", ["", "WEBVTT", "{", '{"segments": 1}', "<p>Page not found</p>"])
def test_text_without_cues_is_unreadable(text):
    with pytest.raises(FetchError, match="The transcript"):
        parse_transcript(text)


@given(
    st.sampled_from([*PUBLISHER_TRANSCRIPTS.values(), *(case["xml"] for case in YOUTUBE_CASES)]),
    st.integers(0, 80),
    st.text(),
)
def test_a_damaged_transcript_gives_cues_or_a_fetch_error(transcript, index, insertion):
    with suppress(FetchError):
        cues = parse_transcript(transcript[:index] + insertion + transcript[index + 1 :])
        assert all(cue.text and "\x00" not in cue.text for cue in cues)


def test_joins_the_words_of_one_speaker():
    cues = [Cue(0, "Good", "Ada"), Cue(1, "morning."), Cue(2, "Hello.", "Ben")]
    assert merge_cues(cues) == [Cue(0, "Good morning.", "Ada"), Cue(2, "Hello.", "Ben")]


def test_a_paragraph_ends_with_a_sentence_even_inside_a_cue():
    cues = [Cue(index, "the end of one. The start of") for index in range(40)]
    *paragraphs, _last_paragraph = merge_cues(cues)
    assert {paragraph.text[-4:] for paragraph in paragraphs} == {"one."}


def test_a_chapter_starts_a_paragraph():
    paragraphs = merge_cues([Cue(0, "Welcome."), Cue(60, "Now ponds.")], [Chapter(60, "Ponds")])
    assert [paragraph.start for paragraph in paragraphs] == [0, 60]


def test_captions_without_punctuation_still_form_short_paragraphs():
    paragraphs = merge_cues([Cue(index, "and then we walked on") for index in range(200)])
    assert max(len(paragraph.text) for paragraph in paragraphs) < MAX_PARAGRAPH_LENGTH


def test_joins_japanese_without_spaces():
    assert merge_cues([Cue(0, "森の"), Cue(1, "生活。")]) == [Cue(0, "森の生活。")]


@given(CUES)
def test_merging_keeps_every_word_in_order(cues):
    expected = " ".join(cue.text for cue in sorted(cues, key=lambda cue: cue.start)).split()
    assert " ".join(paragraph.text for paragraph in merge_cues(cues)).split() == expected


@given(CUES)
def test_paragraphs_are_in_time_order(cues):
    starts = [paragraph.start for paragraph in merge_cues(cues)]
    assert starts == sorted(starts)
