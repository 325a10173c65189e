"""Writes word_vectors.npz. The NOTICE.md beside that file gives the command."""

from pathlib import Path

import numpy as np
from wordfreq import word_frequency

from word_vectors.lexicon import load_subjects
from word_vectors.pretrained import load_pretrained_table
from word_vectors.senses import embed_by_senses
from word_vectors.subjects import embed_by_subjects, embed_phrases, embed_subjects
from word_vectors.table import DIMENSION_COUNT, WordTable, normalize_rows

SENSE_STRENGTH = 0.5
SUBJECT_STRENGTH = 1
NEW_WORD_WEIGHT = 14
PHRASE_WEIGHT = 11
# A rarer word is kept only if it has a sense or a subject.
COMMON_WORD_COUNT = 120_000
FOREIGN_LANGUAGES = ["de", "es", "fr", "id", "it", "nl", "pl", "pt", "sv", "tr"]
MIN_FOREIGN_FREQUENCY_RATIO = 20
# 15 levels rank as well as 255 do, and compress to half the size.
MAX_QUANTIZED_VALUE = 7
OUTPUT_PATH = Path(__file__).parents[1] / "margent/search/data/word_vectors.npz"


def main() -> None:
    table = load_pretrained_table()
    sense_targets = embed_by_senses(table)
    table.shift_directions(sense_targets, SENSE_STRENGTH)

    subjects = load_subjects()
    subject_vectors = embed_subjects(table, subjects)
    subject_targets = embed_by_subjects(table, subjects, subject_vectors)
    add_new_words(table, [word for word in subject_targets if word not in table.directions])
    table.shift_directions(subject_targets, SUBJECT_STRENGTH)

    phrase_directions = embed_phrases(subjects, subject_vectors)
    for key, direction in phrase_directions.items():
        table.add_word(key, direction, PHRASE_WEIGHT)

    defined_words = {*sense_targets, *subject_targets, *phrase_directions}
    words = [
        word
        for rank, word in enumerate(table.directions)
        if word in defined_words or (rank < COMMON_WORD_COUNT and not is_foreign_word(word))
    ]
    write_table(table, words, subject_vectors)


def add_new_words(table: WordTable, words: list[str]) -> None:
    """Give random directions to `words`, which distinguish the words of one subject."""
    vectors = np.random.default_rng(1).normal(size=(len(words), DIMENSION_COUNT))
    for word, direction in zip(words, normalize_rows(vectors), strict=True):
        table.add_word(word, direction, NEW_WORD_WEIGHT)


def is_foreign_word(word: str) -> bool:
    """The vector of a foreign word encodes only its language, so the word must match literally."""
    foreign_frequency = max(word_frequency(word, language) for language in FOREIGN_LANGUAGES)
    return foreign_frequency > MIN_FOREIGN_FREQUENCY_RATIO * word_frequency(word, "en")


def write_table(table: WordTable, words: list[str], subject_vectors: np.ndarray) -> None:
    directions = np.array([table.directions[word] for word in words])
    # A word that is near no subject, such as "nevertheless", says little about a text.
    topicalities = (directions @ subject_vectors.T).max(axis=1)
    weights = topicalities * [table.weights[word] for word in words]
    scales = MAX_QUANTIZED_VALUE / np.abs(directions).max(axis=1, keepdims=True)
    np.savez_compressed(
        OUTPUT_PATH,
        words=words,
        directions=np.rint(directions * scales).astype(np.int8),
        weights=weights.astype(np.float32),
    )


if __name__ == "__main__":
    main()
