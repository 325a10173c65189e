"""Decides whether a library is related to a query at all, or resembles it only by chance."""

import numpy as np

from margent.search.embedder import FloatArray, normalize_vectors

CENTROID_PASSAGE_COUNT = 5
# The score at this rank estimates what chance gives for the query in a library of this size.
CHANCE_RANK = 10
# Specific words resemble each other more than general ones do, so the margin grows with weight.
BASE_MARGIN = 0.1
MARGIN_PER_LOG_WEIGHT = 0.08
# In a library with many passages on the subject, the score at CHANCE_RANK is no chance score.
CERTAINLY_RELATED_SIMILARITY = 0.62


def is_query_related(
    query_vector: FloatArray, query_weight: float, vectors: FloatArray, scores: FloatArray
) -> bool:
    """Judge the passages that have `vectors` and `scores`, which are sorted best first.

    `query_weight` is the total weight of the query's words. The length of `query_vector` is the
    share of that weight that comes from known words.

    Passages on the query's subject have it in common, so their centroid is nearer to the query
    than each of them is. Passages that match by chance have little in common.
    """
    weights = np.square(scores[:CENTROID_PASSAGE_COUNT])
    similarity = normalize_vectors(weights @ vectors[:CENTROID_PASSAGE_COUNT]) @ query_vector
    chance_score = scores[CHANCE_RANK - 1] if len(scores) >= CHANCE_RANK else 0
    margin = BASE_MARGIN + MARGIN_PER_LOG_WEIGHT * np.log1p(query_weight)
    return bool(similarity >= min(chance_score + margin, CERTAINLY_RELATED_SIMILARITY))
