"""Scores texts against a query. The constants were chosen on the benchmark's tuning themes."""

from collections.abc import Sequence

import numpy as np

from margent.search.embedder import Embedder, FloatArray
from margent.search.relatedness import is_query_related
from margent.search.text import split_words

MAX_QUERY_WORD_COUNT = 40
# The share of a score that comes from word-to-word matches; the rest is whole-text similarity.
WORD_MATCH_SHARE = 0.25
MAX_UNKNOWN_WORD_WEIGHT = 10
MIN_SCORE = 0.12
MIN_SHARE_OF_BEST_SCORE = 0.45


class MeaningQuery:
    """Words that `embedder` knows match by meaning, and the others match literally."""

    def __init__(self, embedder: Embedder, text: str) -> None:
        words = list(dict.fromkeys(split_words(text)))[:MAX_QUERY_WORD_COUNT]
        weights = dict(zip(words, embedder.get_word_weights(words), strict=True))
        self.known_words = [word for word in words if weights[word] > 0]
        self.unknown_words = [word for word in words if weights[word] == 0]
        self.vector: FloatArray = embedder.embed_texts([" ".join(words)])[0]
        self._embedder = embedder
        self._known_weights = embedder.get_word_weights(self.known_words)

    def rank_texts(
        self, texts: Sequence[str], vectors: FloatArray, passage_count: int
    ) -> list[int]:
        """Return the indexes of the relevant `texts`, best first; none for an unrelated query.

        `texts` are the best candidates among `passage_count` passages.
        """
        scores = self.score_texts(texts, vectors).clip(min=0)
        if not is_query_related(scores, self._known_weights, passage_count):
            return []
        cutoff = max(MIN_SCORE, MIN_SHARE_OF_BEST_SCORE * scores.max())
        return [int(index) for index in np.argsort(-scores, stable=True) if scores[index] >= cutoff]

    def score_texts(self, texts: Sequence[str], vectors: FloatArray) -> FloatArray:
        """Return a score of at most 1 for each of `texts`, whose embeddings are `vectors`."""
        word_lists = [split_words(text) for text in texts]
        total_weight = float(self._known_weights.sum())
        scores = (1 - WORD_MATCH_SHARE) * total_weight * (vectors @ self.vector)
        scores += WORD_MATCH_SHARE * self._match_known_words(word_lists) @ self._known_weights
        joined_texts = [" ".join(words) for words in word_lists]
        for word in self.unknown_words:
            # A short word, such as a digit, occurs in many texts by chance.
            weight = min(len(word), MAX_UNKNOWN_WORD_WEIGHT)
            scores += weight * np.array([word in text for text in joined_texts])
            total_weight += weight
        return np.asarray(scores / (total_weight or 1), np.float32)

    def _match_known_words(self, word_lists: list[list[str]]) -> FloatArray:
        """Return, for each text and known query word, the similarity of the closest word."""
        vocabulary = list({word for words in word_lists for word in words})
        row_indexes = {word: index for index, word in enumerate(vocabulary)}
        query_vectors = self._embedder.embed_words(self.known_words)
        # Unlike the @ operator, einsum starts no BLAS threads, which cost more than this product.
        similarities = np.einsum("ik,jk", self._embedder.embed_words(vocabulary), query_vectors)
        matches = np.zeros((len(word_lists), len(self.known_words)), np.float32)
        for index, words in enumerate(word_lists):
            rows = [row_indexes[word] for word in words]
            matches[index] = similarities[rows].max(axis=0, initial=0)
        return matches
