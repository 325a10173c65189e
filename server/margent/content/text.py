"""Plain-text helpers."""

import re

CJK_RANGES = "\u3000-\u30ff\u3400-\u9fff\uff00-\uffef"
# Chinese and Japanese have no spaces; two characters approximate one word.
WORD = re.compile(rf"[{CJK_RANGES}]{{1,2}}|[^\s{CJK_RANGES}]+")
# Control characters, surrogates and noncharacters, which PostgreSQL or lxml cannot store.
INVALID_CHARACTER = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]")
LANGUAGE_TAG = re.compile(r"[a-z]{2,3}(-[a-z0-9]{2,8}){0,3}", re.IGNORECASE)


def remove_invalid_characters(text: str) -> str:
    return INVALID_CHARACTER.sub("", text)


def normalize_line(text: str) -> str:
    """Return `text` as one storable line with single spaces."""
    return " ".join(remove_invalid_characters(text).split())


def count_words(text: str) -> int:
    return sum(1 for _ in WORD.finditer(text))


def parse_language_tag(value: str | None) -> str | None:
    """Return `value` as a BCP 47 tag, or None if it is not one."""
    tag = (value or "").strip().replace("_", "-")
    return tag if LANGUAGE_TAG.fullmatch(tag) else None
