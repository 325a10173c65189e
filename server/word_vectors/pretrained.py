"""The initial table: spaCy's vectors, weighted by wordfreq's frequencies."""

import numpy as np
import spacy
import wordfreq

from word_vectors.table import WordTable, normalize_rows, whiten_vectors

# The parameter `a` of smooth inverse frequency weighting: a / (a + frequency).
WEIGHT_SMOOTHING = 0.0006
WHITENING_EXPONENT = 0.25
# These are rare today, but carry as little meaning as "your" does.
ARCHAIC_WORDS = ["thou", "thee", "thy", "thine", "thyself", "ye", "hath", "hast", "doth", "unto"]


def load_pretrained_table() -> WordTable:
    vocabulary = spacy.load("en_core_web_lg").vocab
    words = [
        word
        for word in wordfreq.iter_wordlist("en")
        if word.isascii() and word.isalpha() and vocabulary.has_vector(word)
    ]
    frequencies = np.array([wordfreq.word_frequency(word, "en") for word in words])
    weights = WEIGHT_SMOOTHING / (WEIGHT_SMOOTHING + frequencies)
    weights[np.isin(words, ARCHAIC_WORDS)] = weights[words.index("your")]
    vectors = np.array([vocabulary.get_vector(word) for word in words])
    vectors = whiten_vectors(vectors, WHITENING_EXPONENT, frequencies * weights)
    return WordTable(
        directions=dict(zip(words, normalize_rows(vectors), strict=True)),
        weights=dict(zip(words, weights * np.linalg.norm(vectors, axis=1), strict=True)),
    )
