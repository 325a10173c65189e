"""Keys for expressions such as "black hole", whose meaning is not the sum of their words."""

import re
from collections.abc import Sequence
from functools import lru_cache

PHRASE_WORD_COUNTS = (2, 3, 4)
DETERMINERS = frozenset(["a", "an", "the", "my", "your", "his", "her", "its", "our", "their"])
INFLECTION_SUFFIX = re.compile(r"(?<=...)(?:ing|ed|es|s|e)$")


def build_phrase_key(words: Sequence[str]) -> str:
    """Return one key for variants such as "keep your word" and "keeping his word"."""
    return " ".join(_list_stems(words))


def list_phrase_keys(words: Sequence[str]) -> list[str]:
    """Return the key of every run of consecutive `words` that has the length of a phrase."""
    stems = _list_stems(words)
    return [
        " ".join(stems[index : index + word_count])
        for word_count in PHRASE_WORD_COUNTS
        for index in range(len(stems) - word_count + 1)
    ]


def _list_stems(words: Sequence[str]) -> list[str]:
    return [_remove_inflection(word) for word in words if word not in DETERMINERS]


@lru_cache(maxsize=20_000)
def _remove_inflection(word: str) -> str:
    return INFLECTION_SUFFIX.sub("", word)
