"""Names clusters after general subjects, which read better than the words of their texts."""

from collections import Counter
from collections.abc import Iterable
from itertools import compress

import numpy as np

from margent.search.embedder import DATA_DIRECTORY, FloatArray, get_embedder
from margent.search.tag_suggestions import GENERAL_TAG_NAMES
from margent.search.text import split_words

SUBJECTS = GENERAL_TAG_NAMES + (DATA_DIRECTORY / "topic_subjects.txt").read_text("utf-8").split()
MIN_SUBJECT_SIMILARITY = 0.42
MIN_SPECIALIZED_WORD_SIMILARITY = 0.65
MIN_SPECIALIZED_WORD_WEIGHT = 7
LABEL_WORD_COUNT = 2
KEYWORD_COUNT = 8
MIN_KEYWORD_WEIGHT = 2.5
STEM_LENGTH = 4


def select_keywords(texts: Iterable[str], centroid: FloatArray) -> list[str]:
    """Return the specific words that are in many of `texts` and near their `centroid`."""
    embedder = get_embedder()
    text_counts = Counter(word for text in texts for word in set(split_words(text)))
    words = sorted(text_counts)
    scores = (embedder.embed_words(words) @ centroid) * np.log1p(
        [text_counts[word] for word in words]
    )
    scores[embedder.get_word_weights(words) < MIN_KEYWORD_WEIGHT] = 0
    ranked_words = [words[index] for index in np.argsort(-scores, stable=True)]
    return _remove_repeated_stems(ranked_words)[:KEYWORD_COUNT]


def select_label_words(
    centroid: FloatArray, keywords: list[str], used_words: set[str]
) -> list[str]:
    """Return the nearest subjects, or else specialized `keywords`, except `used_words`.

    The result is empty for a cluster that no word describes well.
    """
    subjects = [subject for subject in SUBJECTS if subject not in used_words]
    is_specialized = get_embedder().get_word_weights(keywords) >= MIN_SPECIALIZED_WORD_WEIGHT
    specialized_words = [
        word for word in compress(keywords, is_specialized) if word not in used_words
    ]
    near_subjects = _list_near_words(subjects, centroid, MIN_SUBJECT_SIMILARITY)
    near_keywords = _list_near_words(specialized_words, centroid, MIN_SPECIALIZED_WORD_SIMILARITY)
    return _remove_repeated_stems(near_subjects or near_keywords)[:LABEL_WORD_COUNT]


def _list_near_words(words: list[str], centroid: FloatArray, min_similarity: float) -> list[str]:
    similarities = get_embedder().embed_words(words) @ centroid
    return [
        words[index] for index in np.argsort(-similarities) if similarities[index] >= min_similarity
    ]


def _remove_repeated_stems(words: list[str]) -> list[str]:
    words_by_stem: dict[str, str] = {}
    for word in words:
        words_by_stem.setdefault(word.removesuffix("s")[:STEM_LENGTH], word)
    return list(words_by_stem.values())
