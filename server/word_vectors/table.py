"""The table at full precision, and the vector operations that refine it."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

import numpy as np

DIMENSION_COUNT = 300


@dataclass(frozen=True)
class WordTable:
    directions: dict[str, np.ndarray]
    """A unit vector for each word, the most frequent word first."""
    weights: dict[str, float]

    def list_known_words(self, text: str) -> list[str]:
        words = dict.fromkeys(re.findall("[a-z]+", text.lower()))
        return [word for word in words if word in self.directions]

    def get_weighted_vector(self, word: str) -> np.ndarray:
        return np.asarray(self.weights[word] * self.directions[word])

    def embed_text(self, text: str) -> np.ndarray:
        return average_directions(map(self.get_weighted_vector, self.list_known_words(text)))

    def add_word(self, word: str, direction: np.ndarray, weight: float) -> None:
        self.directions[word] = direction
        self.weights[word] = weight

    def shift_directions(self, targets: dict[str, np.ndarray], strength: float) -> None:
        """Rotate each word of `targets` toward its target. A `strength` of 1 goes halfway."""
        for word, target in targets.items():
            self.directions[word] = average_directions([self.directions[word], strength * target])


def average_directions(vectors: Iterable[np.ndarray]) -> np.ndarray:
    """Return the sum of `vectors` at length 1, or a zero vector if there are none."""
    total = sum(vectors, start=np.zeros(DIMENSION_COUNT))
    return np.asarray(total / (np.linalg.norm(total) or 1))


def whiten_vectors(
    vectors: np.ndarray, exponent: float, sample_weights: np.ndarray | None = None
) -> np.ndarray:
    """Shrink the directions that all rows share, which would otherwise dominate a sum.

    An `exponent` of 0 only centers `vectors`, and 0.5 is full ZCA whitening.
    """
    centered_vectors = vectors - np.average(vectors, axis=0, weights=sample_weights)
    covariance = np.cov(centered_vectors, rowvar=False, aweights=sample_weights)
    eigenvalues, eigenvectors = np.linalg.eigh(covariance)
    transform = (eigenvectors / eigenvalues**exponent) @ eigenvectors.T
    return np.asarray(centered_vectors @ transform)


def normalize_rows(vectors: np.ndarray) -> np.ndarray:
    return np.asarray(vectors / np.linalg.norm(vectors, axis=1, keepdims=True))
