"""Scores texts against a query. The constants were chosen on the benchmark's tuning themes."""

from collections.abc import Sequence

import numpy as np

from margent.search.embedder import Embedder, FloatArray
from margent.search.relatedness import is_query_related

MAX_QUERY_WORD_COUNT = 40
# The share of a score that comes from word-to-word matches; the rest is whole-text similarity.
WORD_MATCH_SHARE = 0.25
MAX_UNKNOWN_WORD_WEIGHT = 10
MIN_DISTINCTIVE_UNKNOWN_WEIGHT = 6
MIN_SHARE_OF_BEST_SCORE = 0.45
MIN_LITERAL_WEIGHT_SHARE = 0.8


class MeaningQuery:
    """Words that `embedder` knows match by meaning, and the others match literally."""

    def __init__(self, embedder: Embedder, text: str) -> None:
        words = embedder.split_terms(text)[:MAX_QUERY_WORD_COUNT]
        weights = dict(zip(words, embedder.get_word_weights(words), strict=True))
        self.known_words = [word for word in words if weights[word] > 0]
        self.unknown_words = [word for word in words if weights[word] == 0]
        self.vector: FloatArray = embedder.embed_texts([text])[0]
        self._embedder = embedder
        self._known_weights = embedder.get_word_weights(self.known_words)
        # A short unknown word, such as a digit, occurs in many texts by chance.
        self._weights = {
            word: float(weight) or min(len(word), MAX_UNKNOWN_WORD_WEIGHT)
            for word, weight in weights.items()
        }
        self._total_weight = self._sum_weights(words)

    def rank_texts(
        self, texts: Sequence[str], vectors: FloatArray, *, include_weak_matches: bool
    ) -> list[int]:
        """Return the indexes of the relevant `texts`, best first.

        An unrelated query has none, unless `include_weak_matches` is true.
        """
        scores = self.score_texts(texts, vectors).clip(min=0)
        order = np.argsort(-scores, stable=True)
        cutoff = MIN_SHARE_OF_BEST_SCORE * scores.max(initial=0)
        indexes = [int(index) for index in order if scores[index] > cutoff]
        # The meaning of "what is xyzzy" is mostly in the word that has no vector.
        known_vector = self.vector * self._known_weights.sum() / (self._total_weight or 1)
        has_results = (
            include_weak_matches
            or is_query_related(known_vector, self._total_weight, vectors[order], scores[order])
            or any(self._matches_literally(texts[index]) for index in indexes)
        )
        return indexes if has_results else []

    def score_texts(self, texts: Sequence[str], vectors: FloatArray) -> FloatArray:
        """Return a score of at most 1 for each of `texts`, whose embeddings are `vectors`."""
        word_lists = [self._embedder.split_terms(text) for text in texts]
        scores = (1 - WORD_MATCH_SHARE) * self._known_weights.sum() * (vectors @ self.vector)
        scores += WORD_MATCH_SHARE * self._match_known_words(word_lists) @ self._known_weights
        scores += [self._sum_weights(self._find_unknown_words(words)) for words in word_lists]
        return np.asarray(scores / (self._total_weight or 1), np.float32)

    def _matches_literally(self, text: str) -> bool:
        """Return whether `text` has nearly the whole query, or a name or foreign word of it."""
        words = self._embedder.split_terms(text)
        known_weight = self._sum_weights([word for word in self.known_words if word in words])
        unknown_weight = self._sum_weights(self._find_unknown_words(words))
        return (
            known_weight + unknown_weight >= MIN_LITERAL_WEIGHT_SHARE * self._total_weight
            or unknown_weight >= MIN_DISTINCTIVE_UNKNOWN_WEIGHT
        )

    def _find_unknown_words(self, words: list[str]) -> list[str]:
        """Match substrings of `words`, because some languages have no spaces between words."""
        text = " ".join(words)
        return [word for word in self.unknown_words if word in text]

    def _sum_weights(self, query_words: list[str]) -> float:
        return sum(self._weights[word] for word in query_words)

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
