"""Finds cohesive clusters of unit vectors."""

from math import ceil, sqrt

import numpy as np
from sklearn.cluster import AgglomerativeClustering

from margent.search.embedder import FloatArray, normalize_vectors

MIN_CLUSTER_SIZE = 3
# The mean cosine similarity of two members. Unrelated passages have about 0.05.
MIN_COHESION = 0.27
MIN_CENTROID_SIMILARITY = 0.45
CLUSTER_COUNT_FACTOR = 1.7
MIN_MEAN_CLUSTER_SIZE = 4
# Ward's method takes quadratic time, so it runs on a sample, which the other vectors then join.
MAX_SAMPLE_SIZE = 1500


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


def _measure_cohesion(vectors: FloatArray) -> float:
    vector_count = len(vectors)
    total = vectors.sum(axis=0)
    return float(total @ total - vector_count) / (vector_count * (vector_count - 1))
