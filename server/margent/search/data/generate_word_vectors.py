"""Write word_vectors.npz. NOTICE.md gives the command; the server never runs this script."""

from pathlib import Path

import numpy as np
import spacy
import wordfreq

WORD_COUNT = 50_000
# The parameter `a` of smooth inverse frequency weighting: a / (a + frequency).
WEIGHT_SMOOTHING = 0.0003
# 0 leaves the vectors as they are and 0.5 is full ZCA whitening. Both rank worse than 0.25.
WHITENING_EXPONENT = 0.25
# These are rare today, but carry as little meaning as "your" does.
ARCHAIC_WORDS = ["thou", "thee", "thy", "thine", "thyself", "ye", "hath", "hast", "doth", "unto"]
OUTPUT_PATH = Path(__file__).with_name("word_vectors.npz")


def whiten_vectors(vectors: np.ndarray, sample_weights: np.ndarray) -> np.ndarray:
    """Shrink the directions that all words share, which would otherwise dominate a sum."""
    centered_vectors = vectors - np.average(vectors, axis=0, weights=sample_weights)
    covariance = np.cov(centered_vectors, rowvar=False, aweights=sample_weights)
    eigenvalues, eigenvectors = np.linalg.eigh(covariance)
    transform = (eigenvectors / eigenvalues**WHITENING_EXPONENT) @ eigenvectors.T
    return np.asarray(centered_vectors @ transform)


def main() -> None:
    vocabulary = spacy.load("en_core_web_lg").vocab
    words = [
        word
        for word in wordfreq.top_n_list("en", 400_000)
        if word.isascii() and word.isalpha() and vocabulary.has_vector(word)
    ][:WORD_COUNT]
    frequencies = np.array([wordfreq.word_frequency(word, "en") for word in words])
    weights = WEIGHT_SMOOTHING / (WEIGHT_SMOOTHING + frequencies)
    weights[np.isin(words, ARCHAIC_WORDS)] = weights[words.index("your")]
    vectors = np.array([vocabulary.get_vector(word) for word in words])
    vectors = whiten_vectors(vectors, frequencies * weights)
    scales = np.iinfo(np.int8).max / np.abs(vectors).max(axis=1, keepdims=True)
    np.savez_compressed(
        OUTPUT_PATH,
        words=words,
        directions=np.rint(vectors * scales).astype(np.int8),
        weights=(weights * np.linalg.norm(vectors, axis=1)).astype(np.float32),
    )


if __name__ == "__main__":
    main()
