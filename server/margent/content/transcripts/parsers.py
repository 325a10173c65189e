"""Parses WebVTT, SRT, podcast JSON and HTML transcripts, and YouTube's timed text."""

import re
from collections.abc import Iterator
from html import unescape
from xml.etree.ElementTree import ParseError

import srt
import webvtt
from bs4 import BeautifulSoup
from defusedxml.ElementTree import fromstring

from margent.content.errors import FetchError
from margent.content.external_schema import ExternalSchema
from margent.content.readable import Cue
from margent.content.text import normalize_line
from margent.content.transcripts.timestamps import parse_timestamp

CAPTION_MARKUP = re.compile(r"</?(?:[biu]|em|strong|font)\b[^<>]*>|\{\\an\d\}", re.IGNORECASE)
SRT_TIMING = re.compile(r"\d:\d\d[,.]\d{1,3} *-->")
SPEAKER_PREFIX = re.compile(r"([^\W\d][\w.'’-]{0,20}(?: [\w.'’-]{1,20}){0,2}): ")


class _JsonSegment(ExternalSchema):
    start_time: float | None = None
    """Word-level transcribers leave it out for a word that they could not align."""
    body: str = ""
    speaker: str | None = None


class _JsonTranscript(ExternalSchema):
    segments: list[_JsonSegment]


def parse_transcript(text: str) -> list[Cue]:
    """Return the cues of `text` that have words. Raises FetchError if there are none.

    The format is detected from the content, because feeds often declare the wrong media type.
    """
    normalized_text = "\n".join(map(normalize_line, text.splitlines())).lstrip("\ufeff\n")
    try:
        cues = [_normalize_cue(cue) for cue in _parse_cues(normalized_text)]
    except (OverflowError, ParseError, ValueError, webvtt.WebVTTError) as error:
        raise FetchError("transcript_unreadable", "The transcript is malformed") from error
    cues = [cue for cue in cues if cue.text]
    if not cues:
        raise FetchError("transcript_unreadable", "The transcript has no timed text")
    return cues


def _parse_cues(text: str) -> Iterator[Cue]:
    if text.startswith("WEBVTT"):
        return _parse_webvtt(text)
    if text.startswith("{"):
        return _parse_json(text)
    if re.search(r"<(transcript|timedtext)\b", text[:200]):
        return _parse_timed_text(text)
    return _parse_srt(text) if SRT_TIMING.search(text[:1000]) else _parse_html(text)


def _normalize_cue(cue: Cue) -> Cue:
    text = normalize_line(CAPTION_MARKUP.sub("", cue.text))
    return Cue(max(0.0, cue.start), text, normalize_line(cue.speaker or "") or None)


def _parse_webvtt(text: str) -> Iterator[Cue]:
    for caption in webvtt.from_string(text).captions:
        cue = Cue(caption.start_in_milliseconds / 1000, caption.text, caption.voice)
        yield cue if cue.speaker else _split_speaker_prefix(cue)


def _parse_srt(text: str) -> Iterator[Cue]:
    for subtitle in srt.parse(text, ignore_errors=True):
        yield _split_speaker_prefix(Cue(subtitle.start.total_seconds(), unescape(subtitle.content)))


def _split_speaker_prefix(cue: Cue) -> Cue:
    """Read "Ada Lovelace: Hello" as a speaker, but not "the point is: hello"."""
    match = SPEAKER_PREFIX.match(cue.text)
    if match is None or any(word[0].islower() for word in match[1].split()):
        return cue
    return Cue(cue.start, cue.text[match.end() :], match[1])


def _parse_json(text: str) -> Iterator[Cue]:
    start = 0.0
    for segment in _JsonTranscript.model_validate_json(text).segments:
        start = start if segment.start_time is None else segment.start_time
        yield Cue(start, segment.body, segment.speaker)


def _parse_timed_text(text: str) -> Iterator[Cue]:
    for element in fromstring(text).iter():
        if element.tag == "text":
            start = parse_timestamp(element.get("start", "")) or 0
        elif element.tag == "p":
            start = int(element.get("t", "0")) / 1000
        else:
            continue
        # YouTube escapes the text as HTML before it escapes it as XML.
        yield Cue(start, unescape("".join(element.itertext())))


def _parse_html(text: str) -> Iterator[Cue]:
    speaker, start = None, None
    for element in BeautifulSoup(text, "lxml").find_all(["cite", "time", "p"]):
        if element.name == "cite":
            speaker = element.get_text().strip().removesuffix(":")
        elif element.name == "time":
            start = parse_timestamp(element.get_text())
        elif start is not None:
            yield Cue(start, element.get_text(), speaker)
