"""Decides whether a library is related to a query at all, or resembles it only by chance."""

import numpy as np

from margent.search.embedder import FloatArray

CERTAINLY_RELATED_SCORE = 0.4
TOP_SCORE_COUNT = 3
# Chance scores rise with word weight, because rare words resemble each other more than common
# words do, and with each tenfold increase in the number of passages.
CHANCE_SCORE_PER_WEIGHT = 0.014
CHANCE_SCORE_PER_TENFOLD_SIZE = 0.08
REFERENCE_PASSAGE_COUNT = 25
# Above this size, a still higher threshold would hide too many relevant results.
MAX_PASSAGE_COUNT = 1000
MIN_BEST_SCORE_MARGIN = 0.09


def is_query_related(scores: FloatArray, word_weights: FloatArray, passage_count: int) -> bool:
    """Judge the best `scores` among `passage_count` passages, for a query with `word_weights`."""
    best_score = scores.max(initial=0)
    if best_score >= CERTAINLY_RELATED_SCORE or len(word_weights) == 0:
        return bool(best_score > 0)

    chance_score = CHANCE_SCORE_PER_WEIGHT * np.average(word_weights, weights=word_weights)
    relative_size = np.clip(passage_count, 1, MAX_PASSAGE_COUNT) / REFERENCE_PASSAGE_COUNT
    size_margin = CHANCE_SCORE_PER_TENFOLD_SIZE * np.log10(relative_size)
    mean_top_score = np.sort(scores)[-TOP_SCORE_COUNT:].sum() / TOP_SCORE_COUNT
    return bool(
        best_score >= chance_score + MIN_BEST_SCORE_MARGIN
        and mean_top_score >= chance_score + size_margin
    )
