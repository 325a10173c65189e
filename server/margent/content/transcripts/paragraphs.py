"""Merges captions, which hold a few words each, into paragraphs."""

import re
from bisect import bisect_right
from collections.abc import Iterator, Sequence
from dataclasses import replace

from margent.content.readable import Chapter, Cue
from margent.content.text import CJK_RANGES, normalize_line

TARGET_PARAGRAPH_LENGTH = 240
MAX_PARAGRAPH_LENGTH = 700
SPOKEN_CHARACTERS_PER_SECOND = 15

SENTENCE_END = re.compile(r"(?<!\bMr)(?<!\bMs)(?<!\bDr)(?<!\bMrs)[.!?…。！？؟।][\"'”’)」]?$")
SENTENCE_SEPARATOR = re.compile(r"(?<=[.!?…؟।]) |(?<=[。！？])(?=\w)")
CJK_CHARACTER = re.compile(f"[{CJK_RANGES}]")


def merge_cues(cues: Sequence[Cue], chapters: Sequence[Chapter] = ()) -> list[Cue]:
    """Return paragraphs that end with a sentence, and that span no speaker change or chapter."""
    fragments = list(_split_sentences(sorted(cues, key=lambda cue: cue.start)))
    chapter_starts = sorted(chapter.start for chapter in chapters)
    is_punctuated = _is_punctuated(fragments)

    def should_start_paragraph(paragraph: Cue, fragment: Cue) -> bool:
        if fragment.speaker != paragraph.speaker or len(paragraph.text) >= MAX_PARAGRAPH_LENGTH:
            return True
        if is_punctuated and not _ends_sentence(paragraph.text):
            return False
        chapter_indexes = {bisect_right(chapter_starts, cue.start) for cue in (paragraph, fragment)}
        return len(paragraph.text) >= TARGET_PARAGRAPH_LENGTH or len(chapter_indexes) > 1

    paragraphs = fragments[:1]
    for fragment in fragments[1:]:
        if should_start_paragraph(paragraphs[-1], fragment):
            paragraphs.append(fragment)
        else:
            paragraphs[-1] = _append_text(paragraphs[-1], fragment.text)
    return paragraphs


def _split_sentences(cues: Sequence[Cue]) -> Iterator[Cue]:
    """Split each cue where a sentence ends. A cue without a speaker continues the previous one."""
    speaker = None
    for index, cue in enumerate(cues):
        speaker = cue.speaker or speaker
        text = normalize_line(cue.text)
        duration = len(text) / SPOKEN_CHARACTERS_PER_SECOND
        if index + 1 < len(cues):
            duration = min(duration, cues[index + 1].start - cue.start)
        offset = 0
        for sentence in filter(None, SENTENCE_SEPARATOR.split(text)):
            yield Cue(round(cue.start + duration * offset / len(text), 3), sentence, speaker)
            offset += len(sentence)


def _is_punctuated(fragments: Sequence[Cue]) -> bool:
    """Automatic captions may have no punctuation; their paragraphs can end after any cue."""
    sentence_count = sum(_ends_sentence(fragment.text) for fragment in fragments)
    return sentence_count * MAX_PARAGRAPH_LENGTH > sum(len(fragment.text) for fragment in fragments)


def _ends_sentence(text: str) -> bool:
    return SENTENCE_END.search(text, max(0, len(text) - 2)) is not None


def _append_text(paragraph: Cue, text: str) -> Cue:
    is_unspaced = CJK_CHARACTER.match(paragraph.text[-1]) and CJK_CHARACTER.match(text[0])
    return replace(paragraph, text=paragraph.text + ("" if is_unspaced else " ") + text)
