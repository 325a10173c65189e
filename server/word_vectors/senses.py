"""Embeds words by their definitions in WordNet."""

from functools import cache

import numpy as np
from nltk.corpus import wordnet
from nltk.corpus.reader import Synset

from word_vectors.table import WordTable, average_directions

SYNONYM_WEIGHT = 0.5
EXAMPLE_WEIGHT = 0.3
RELATION_WEIGHT = 0.45
# How strongly a word prefers the senses that are near its vector, which are its common ones.
SENSE_SELECTIVITY = 5


def embed_by_senses(table: WordTable) -> dict[str, np.ndarray]:
    """Return a unit vector for each word of `table` that WordNet has, in any inflection."""

    @cache
    def embed_gloss(synset: Synset) -> np.ndarray:
        definition = table.embed_text(synset.definition())
        synonyms = SYNONYM_WEIGHT * table.embed_text(" ".join(synset.lemma_names()))
        examples = EXAMPLE_WEIGHT * table.embed_text(" ".join(synset.examples()))
        return average_directions([definition, synonyms, examples])

    @cache
    def embed_sense(synset: Synset) -> np.ndarray:
        relations = [
            RELATION_WEIGHT * average_directions(map(embed_gloss, sorted(set(group))))
            for group in _group_related_synsets(synset)
        ]
        return average_directions([embed_gloss(synset), *relations])

    return {
        word: average_directions(
            np.exp(SENSE_SELECTIVITY * sense @ direction) * sense
            for sense in map(embed_sense, dict.fromkeys(synsets))
        )
        for word, direction in table.directions.items()
        if (synsets := wordnet.synsets(word))
    }


def _group_related_synsets(synset: Synset) -> list[list[Synset]]:
    derived_synsets = [
        form.synset()
        for lemma in synset.lemmas()
        for form in lemma.derivationally_related_forms() + lemma.pertainyms()
    ]
    domains = synset.topic_domains() + synset.in_topic_domains()
    parts = synset.part_meronyms() + synset.member_meronyms() + synset.substance_meronyms()
    wholes = synset.part_holonyms() + synset.member_holonyms() + synset.substance_holonyms()
    return [
        synset.hypernyms() + synset.instance_hypernyms(),
        synset.hyponyms(),
        derived_synsets + synset.attributes() + synset.similar_tos(),
        domains + parts + wholes,
    ]
