"""Normalization and segmentation of text."""

import re
import textwrap
import unicodedata

MAX_PASSAGE_LENGTH = 600

# Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel marks, apostrophes and soft hyphens.
IGNORED_CHARACTERS = re.compile("[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f'’\u00ad]")
# "#" is not a separator, so that "C#" stays a word.
SEPARATORS = {
    code_point: " "
    for code_point in range(0x10000)
    if unicodedata.category(chr(code_point)).startswith("P") and chr(code_point) != "#"
}
UNDECOMPOSABLE_LETTERS = {"æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ı": "i"}
TRANSLATION_TABLE = SEPARATORS | str.maketrans(UNDECOMPOSABLE_LETTERS)

CONTRACTION = re.compile(r"\b[a-z]{2,6}n['’]t\b|['’](?:s|d|m|ll|re|ve)\b", re.IGNORECASE)
# The negative lookbehinds skip initials and abbreviations such as "Dr.".
SENTENCE_BOUNDARY = re.compile(
    r"(?:(?<=[.!?])|(?<=[.!?][\"”’)]))(?<!\b[A-Z]\.)(?<!\b(?:Mr|Ms|Dr|St)\.)(?<!\bMrs\.) (?![a-z])"
)


def normalize_text(text: str) -> str:
    """Return the words of `text` without case, accents or punctuation, separated by spaces."""
    folded_text = IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKD", text)).casefold()
    return " ".join(folded_text.translate(TRANSLATION_TABLE).split())


def split_words(text: str) -> list[str]:
    """Return the normalized words of `text`, without English contractions and possessives."""
    return normalize_text(CONTRACTION.sub("", text)).split()


def split_sentences(paragraph: str) -> list[str]:
    """Return the sentences of `paragraph`, wrapping any that exceeds MAX_PASSAGE_LENGTH."""
    sentences = []
    for sentence in SENTENCE_BOUNDARY.split(" ".join(paragraph.split())):
        if len(sentence) > MAX_PASSAGE_LENGTH:
            sentences += textwrap.wrap(sentence, MAX_PASSAGE_LENGTH, break_on_hyphens=False)
        elif sentence:
            sentences.append(sentence)
    return sentences


def split_passages(text: str) -> list[str]:
    """Group the sentences of each paragraph into passages of up to MAX_PASSAGE_LENGTH."""
    passages: list[str] = []
    for paragraph in text.split("\n\n"):
        for index, sentence in enumerate(split_sentences(paragraph)):
            if index > 0 and len(passages[-1]) + len(sentence) < MAX_PASSAGE_LENGTH:
                passages[-1] += f" {sentence}"
            else:
                passages.append(sentence)
    return passages
