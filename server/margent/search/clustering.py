"""Cohesive clusters of unit vectors, and the words that describe them."""

from collections import Counter
from collections.abc import Iterable
from math import ceil, log, sqrt

import numpy as np
from sklearn.cluster import AgglomerativeClustering
from sklearn.feature_extraction.text import ENGLISH_STOP_WORDS

from margent.search.embedder import Embedder, FloatArray, normalize_vectors
from margent.search.tag_suggestions import find_general_tag_names
from margent.search.text import split_words

MIN_CLUSTER_SIZE = 3
# The mean cosine similarity of two members. Unrelated passages have about 0.05.
MIN_COHESION = 0.15
MIN_CENTROID_SIMILARITY = 0.35
CLUSTER_COUNT_FACTOR = 1.7
MIN_MEAN_CLUSTER_SIZE = 4
# Ward's method takes quadratic time, so it runs on a sample, which the other vectors then join.
MAX_SAMPLE_SIZE = 1500

KEYWORD_COUNT = 5
MAX_KEYWORD_WEIGHT = 6
STEM_LENGTH = 4
STOP_WORDS = ENGLISH_STOP_WORDS | {"thing", "things", "does", "ought", "shall"}


def find_clusters(vectors: FloatArray) -> list[list[int]]:
    """Return the row indexes of each cohesive cluster of `vectors`, the most typical first."""
    # Centering removes what the whole library shares, such as one reader's favorite style.
    centered_vectors = normalize_vectors(vectors - vectors.mean(axis=0))
    sample_size = min(len(vectors), MAX_SAMPLE_SIZE)
    sample = centered_vectors[np.linspace(0, len(vectors) - 1, sample_size, dtype=int)]
    cluster_count = ceil(
        min(sample_size / MIN_MEAN_CLUSTER_SIZE, CLUSTER_COUNT_FACTOR * sqrt(sample_size))
    )
    labels = AgglomerativeClustering(cluster_count, linkage="ward").fit_predict(sample)
    centroids = [sample[labels == label].sum(axis=0) for label in range(cluster_count)]

    similarities = centered_vectors @ normalize_vectors(centroids).T
    best_labels, best_similarities = similarities.argmax(axis=1), similarities.max(axis=1)
    clusters: list[list[int]] = [[] for _ in centroids]
    for index in np.argsort(-best_similarities, stable=True):
        if best_similarities[index] >= MIN_CENTROID_SIMILARITY:
            clusters[best_labels[index]].append(int(index))
    return [
        cluster
        for cluster in clusters
        if len(cluster) >= MIN_CLUSTER_SIZE and _measure_cohesion(vectors[cluster]) >= MIN_COHESION
    ]


def count_texts_by_word(texts: Iterable[str]) -> Counter[str]:
    return Counter(word for text in texts for word in set(split_words(text)) - STOP_WORDS)


def select_keywords(
    embedder: Embedder, word_counts: Counter[str], total_counts: Counter[str], centroid: FloatArray
) -> list[str]:
    """Return the general subject of a cluster, if it has one, and then its distinctive words.

    A word is distinctive if it is frequent in the cluster, rare in the others and near `centroid`.
    """
    words = sorted(word_counts)
    frequencies = [
        log(1 + word_counts[word]) * sqrt(word_counts[word] / total_counts[word]) for word in words
    ]
    specificities = embedder.get_word_weights(words).clip(max=MAX_KEYWORD_WEIGHT)
    scores = (embedder.embed_words(words) @ centroid) * frequencies * np.sqrt(specificities)
    ranked_words = [words[index] for index in np.argsort(-scores, stable=True)]
    keywords_by_stem: dict[str, str] = {}
    for word in find_general_tag_names(centroid)[:1] + ranked_words:
        keywords_by_stem.setdefault(word.removesuffix("s")[:STEM_LENGTH], word)
    return list(keywords_by_stem.values())[:KEYWORD_COUNT]


def _measure_cohesion(vectors: FloatArray) -> float:
    vector_count = len(vectors)
    total = vectors.sum(axis=0)
    return float(total @ total - vector_count) / (vector_count * (vector_count - 1))
