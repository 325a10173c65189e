"""Conversion of text to vectors, whose dot product measures similarity of meaning."""

from collections.abc import Sequence
from functools import cache
from pathlib import Path
from typing import Protocol

import numpy as np
from numpy.typing import ArrayLike, NDArray

from margent.search.phrases import list_phrase_keys
from margent.search.text import split_words

DATA_DIRECTORY = Path(__file__).with_name("data")

FloatArray = NDArray[np.float32]


class Embedder(Protocol):
    model_id: str
    """Changing it makes the workers index every library again."""
    dimension_count: int

    def split_terms(self, text: str) -> list[str]:
        """Return the distinct words of `text`, then its known phrases, which count as words."""
        ...

    def embed_texts(self, texts: Sequence[str]) -> FloatArray:
        """Return a unit row for each of `texts`, or a zero row if it has no known word."""
        ...

    def embed_words(self, words: Sequence[str]) -> FloatArray:
        """Return a unit row for each of the normalized `words`, or a zero row if it is unknown."""
        ...

    def get_word_weights(self, words: Sequence[str]) -> FloatArray:
        """Return how specific each word is: 0 if unknown, 0.02 for "the", 9 for "zebra"."""
        ...


class WordVectorEmbedder:
    """Embeds a text as the weighted sum of the vectors of its words and known phrases."""

    model_id = "en_core_web_lg-3.8.0/2"

    def __init__(self, table_path: Path) -> None:
        # Row 0 is a row of zeros for unknown words.
        with np.load(table_path) as table:
            words: list[str] = table["words"].tolist()
            self._directions = np.insert(table["directions"], 0, 0, axis=0)
            self._weights: FloatArray = np.insert(table["weights"], 0, 0)
        self._row_indexes = {word: index for index, word in enumerate(words, start=1)}
        self.dimension_count = int(self._directions.shape[1])

    def split_terms(self, text: str) -> list[str]:
        words = split_words(text)
        phrase_keys = [key for key in list_phrase_keys(words) if key in self._row_indexes]
        return list(dict.fromkeys(words + phrase_keys))

    def embed_texts(self, texts: Sequence[str]) -> FloatArray:
        sums = np.zeros((len(texts), self.dimension_count), np.float32)
        for index, words in enumerate(map(self.split_terms, texts)):
            sums[index] = self.get_word_weights(words) @ self.embed_words(words)
        return normalize_vectors(sums)

    def embed_words(self, words: Sequence[str]) -> FloatArray:
        return normalize_vectors(self._directions[self._find_rows(words)])

    def get_word_weights(self, words: Sequence[str]) -> FloatArray:
        return self._weights[self._find_rows(words)]

    def _find_rows(self, words: Sequence[str]) -> list[int]:
        return [self._row_indexes.get(word, 0) for word in words]


@cache
def get_embedder() -> Embedder:
    return WordVectorEmbedder(DATA_DIRECTORY / "word_vectors.npz")


def normalize_vectors(vectors: ArrayLike) -> FloatArray:
    """Scale a vector, or each row of a matrix, to length 1. A zero vector stays zero."""
    values = np.asarray(vectors, np.float32)
    return np.asarray(values / np.linalg.norm(values, axis=-1, keepdims=True).clip(min=1e-9))
