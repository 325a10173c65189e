"""Embeds words and phrases by the subjects that list them."""

from collections import defaultdict

import numpy as np
from nltk.corpus import wordnet

from word_vectors.lexicon import Subject
from word_vectors.table import WordTable, average_directions, normalize_rows, whiten_vectors

INFLECTION_WEIGHT = 0.5
WHITENING_EXPONENT = 0.35


def embed_subjects(table: WordTable, subjects: list[Subject]) -> np.ndarray:
    vectors = [
        average_directions(
            relevance * table.get_weighted_vector(word)
            for word, relevance in subject.word_relevances.items()
            if word in table.directions
        )
        for subject in subjects
    ]
    return normalize_rows(whiten_vectors(np.array(vectors), WHITENING_EXPONENT))


def embed_phrases(subjects: list[Subject], subject_vectors: np.ndarray) -> dict[str, np.ndarray]:
    memberships = defaultdict(list)
    for subject, vector in zip(subjects, subject_vectors, strict=True):
        for key in subject.phrase_keys:
            memberships[key].append(vector)
    return {key: average_directions(vectors) for key, vectors in memberships.items()}


def embed_by_subjects(
    table: WordTable, subjects: list[Subject], subject_vectors: np.ndarray
) -> dict[str, np.ndarray]:
    """Return a unit vector for each word of `subjects`, and for its inflections in `table`."""
    memberships = defaultdict(list)
    for subject, vector in zip(subjects, subject_vectors, strict=True):
        for word, relevance in subject.word_relevances.items():
            memberships[word].append(relevance * vector)
    totals = {word: np.sum(vectors, axis=0) for word, vectors in memberships.items()}

    for word in table.directions:
        for base_form in _list_base_forms(word):
            if base_form in totals:
                memberships[word].append(INFLECTION_WEIGHT * totals[base_form])
            if word in totals and base_form in table.directions:
                memberships[base_form].append(INFLECTION_WEIGHT * totals[word])
    return {word: average_directions(vectors) for word, vectors in memberships.items()}


def _list_base_forms(word: str) -> list[str]:
    parts_of_speech = [wordnet.NOUN, wordnet.VERB, wordnet.ADJ]
    return sorted({wordnet.morphy(word, part) for part in parts_of_speech} - {word, None})
