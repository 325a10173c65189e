"""Repairs to text that was scanned or copied from a PDF. The word rules are for English."""

import re
from difflib import SequenceMatcher
from itertools import islice, product

import ftfy
from wordfreq import zipf_frequency

from margent.search.schemas import CleanupSegment

# On the Zipf scale, 3 is one occurrence in a million words, and each step is a factor of 10.
MIN_CORRECTION_FREQUENCY = 3.0
COMMON_WORD_FREQUENCY = 4.0
# A correction must be this much more frequent than the word that it replaces.
MIN_FREQUENCY_GAIN = 2.0
# "some- thing" is joined, because "something" is nearly as frequent as its rarer half.
MAX_COMPOUND_FREQUENCY_GAP = 1.5
MIN_COMMON_WORD_SHARE = 0.5

# What a scanner may have read, and what was printed.
SCANNING_ERRORS = {
    "rn": ["m"],
    "vv": ["w"],
    "cl": ["d"],
    "li": ["h"],
    "ii": ["u"],
    "tb": ["th"],
    "wb": ["wh"],
    "0": ["o"],
    "1": ["l", "i"],
    "5": ["s"],
}
MAX_CANDIDATE_COUNT = 64

INVISIBLE_CHARACTERS = re.compile("\u00ad\\s*|[\u200b\ufeff]")
# "[12]" and "†" anywhere but in code such as "a[0]"; a superscript or digits after a sentence.
FOOTNOTE_MARKER = re.compile(
    r"(?<=[.,;:!?\"”’\s])(?:\[(?:\d{1,3}|citation needed)\])+"
    r"|(?<=[a-z]{3})\[[1-9]\d{0,2}\](?=[.,;:]|$)"
    r"|(?<=[a-z.,])[†‡]+"
    r"|(?:(?<=[.,;:!?”’])|(?<=[a-z]{4}))[⁰¹²³⁴-⁹]+"
    r"|(?:(?<=\s[a-z]{2}[.!?])|(?<=[a-z]{4}[.!?])|(?<=[.!?]”))\d{1,3}(?=\s+[A-Z]|\s*$)"
)
# "pre- and post-war" has a suspended hyphen, which is correct.
BROKEN_WORD = re.compile(r"\b([^\W\d_]+)- (?!(?:and|or|to)\b)([a-z]+)\b")
SPACE_BEFORE_PUNCTUATION = re.compile(r"(?<=\w) (?=[.,;:!?](?: [^.]|$))")
# An apostrophe or a hyphen ends a word; a word with a later capital is an acronym or a code.
CORRECTABLE_WORD = re.compile(r"\b[A-Za-z015][a-z015]+\b")
WORD_AND_SPACE = re.compile(r"\S+\s*|\s+")


def clean_text(text: str) -> str:
    cleaned_text = ftfy.fix_text(text, uncurl_quotes=False, fix_character_width=False)
    cleaned_text = FOOTNOTE_MARKER.sub("", INVISIBLE_CHARACTERS.sub("", cleaned_text))
    cleaned_text = _collapse_whitespace(cleaned_text)
    english_text = BROKEN_WORD.sub(_join_broken_word, cleaned_text)
    english_text = CORRECTABLE_WORD.sub(_correct_scanned_word, english_text)
    english_text = SPACE_BEFORE_PUNCTUATION.sub("", english_text)
    return (english_text if _is_english(english_text) else cleaned_text) or text


def compare_texts(original_text: str, cleaned_text: str) -> list[CleanupSegment]:
    """Align the two texts word by word."""
    original_tokens = WORD_AND_SPACE.findall(original_text)
    cleaned_tokens = WORD_AND_SPACE.findall(cleaned_text)
    matcher = SequenceMatcher(None, original_tokens, cleaned_tokens)
    return [
        CleanupSegment(
            original_text="".join(original_tokens[original_start:original_end]),
            cleaned_text="".join(cleaned_tokens[cleaned_start:cleaned_end]),
        )
        for _, original_start, original_end, cleaned_start, cleaned_end in matcher.get_opcodes()
    ]


def _collapse_whitespace(text: str) -> str:
    """Join lines that were wrapped inside a sentence. Paragraphs, lists and verse keep theirs."""
    text = "\n".join(re.sub(r"[ \t]+", " ", line).strip() for line in text.strip().splitlines())
    text = re.sub(r"(?<=[^\n])\n(?=[a-z])", " ", text)
    return re.sub(r"\n{3,}", "\n\n", text)


def _join_broken_word(match: re.Match[str]) -> str:
    prefix, suffix = match.groups()
    joined_frequency = _get_frequency(prefix + suffix)
    half_frequency = min(_get_frequency(prefix), _get_frequency(suffix))
    is_word = joined_frequency > max(0, half_frequency - MAX_COMPOUND_FREQUENCY_GAP)
    is_common_word = joined_frequency >= COMMON_WORD_FREQUENCY
    return prefix + suffix if is_word or is_common_word else f"{prefix}-{suffix}"


def _correct_scanned_word(match: re.Match[str]) -> str:
    word = match.group()
    is_number = re.fullmatch(r"\d+(?:[a-eg-z]|st|th|am|pm)?", word) is not None
    if is_number or _get_frequency(word) >= MIN_CORRECTION_FREQUENCY:
        return word
    parts = re.split(f"({'|'.join(SCANNING_ERRORS)})", word)
    alternatives = ([part, *SCANNING_ERRORS.get(part, [])] for part in parts)
    candidates = map("".join, islice(product(*alternatives), MAX_CANDIDATE_COUNT))
    correction = max(candidates, key=_get_frequency)
    min_frequency = max(MIN_CORRECTION_FREQUENCY, _get_frequency(word) + MIN_FREQUENCY_GAIN)
    return correction if _get_frequency(correction) >= min_frequency else word


def _is_english(text: str) -> bool:
    words = re.findall(r"[^\W\d_]+", text)
    common_word_count = sum(_get_frequency(word) >= COMMON_WORD_FREQUENCY for word in words)
    return common_word_count >= MIN_COMMON_WORD_SHARE * len(words)


def _get_frequency(word: str) -> float:
    return zipf_frequency(word, "en")
