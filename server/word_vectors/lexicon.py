"""Reads the model-labeled subjects in data/.

Each line is `name: word word ...; phrase, phrase, ...`, with the most typical word first.
"""

from dataclasses import dataclass
from pathlib import Path

from margent.search.phrases import build_phrase_key

DATA_DIRECTORY = Path(__file__).with_name("data")
# The word at this index of a line counts half as much as the first.
HALF_RELEVANCE_INDEX = 10
PHRASE_WORD_RELEVANCE = 0.2


@dataclass(frozen=True)
class Subject:
    word_relevances: dict[str, float]
    phrase_keys: list[str]


def load_subjects() -> list[Subject]:
    paths = sorted(DATA_DIRECTORY.glob("*.txt"))
    return [_parse_line(line) for path in paths for line in path.read_text("utf-8").splitlines()]


def _parse_line(line: str) -> Subject:
    name, _, terms = line.partition(":")
    word_list, _, phrase_list = terms.partition(";")
    words = dict.fromkeys(f"{name} {word_list}".split())
    relevances = {word: 1 / (1 + index / HALF_RELEVANCE_INDEX) for index, word in enumerate(words)}
    for word in dict.fromkeys(phrase_list.replace(",", "").split()):
        relevances[word] = relevances.get(word, 0) + PHRASE_WORD_RELEVANCE
    keys = [build_phrase_key(phrase.split()) for phrase in [name, *phrase_list.split(",")]]
    return Subject(relevances, phrase_keys=[key for key in keys if " " in key])
