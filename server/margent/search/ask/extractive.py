"""The default answer: sentences quoted from the sources, chosen by maximal marginal relevance."""

import numpy as np

from margent.search.ask.sources import Retrieval
from margent.search.embedder import FloatArray, get_embedder, normalize_vectors
from margent.search.ranking import MeaningQuery
from margent.search.schemas import AnswerSegment, Citation
from margent.search.text import split_sentences

MAX_QUOTE_COUNT = 3
# A source up to this length is quoted whole, because its sentences depend on each other.
MAX_WHOLE_QUOTE_LENGTH = 200
MIN_SHARE_OF_BEST_SCORE = 0.65
REDUNDANCY_PENALTY = 0.2
DUPLICATE_SIMILARITY = 0.85
# Prefers what the user highlighted to the same sentence in the item's content.
HIGHLIGHT_BONUS = 0.05


def compose_extractive_answer(retrieval: Retrieval) -> list[AnswerSegment]:
    embedder = get_embedder()
    quotes = [(source, text) for source in retrieval.sources for text in _split_quotes(source)]
    texts = [text for _source, text in quotes]
    vectors = embedder.embed_texts(texts)
    if retrieval.subject:
        scores = MeaningQuery(embedder, retrieval.subject).score_texts(texts, vectors)
    else:
        scores = vectors @ normalize_vectors(vectors.sum(axis=0))
    scores[[source.highlight_id is not None for source, _text in quotes]] += HIGHLIGHT_BONUS
    selected_quotes = [quotes[index] for index in _select_diverse_indexes(scores, vectors)]
    return [
        AnswerSegment(text=text, citation_numbers=[source.number])
        for source, text in selected_quotes
    ]


def _split_quotes(source: Citation) -> list[str]:
    is_short = len(source.text) <= MAX_WHOLE_QUOTE_LENGTH
    return [source.text] if is_short else split_sentences(source.text)


def _select_diverse_indexes(scores: FloatArray, vectors: FloatArray) -> list[int]:
    selected_indexes = [int(scores.argmax())]
    while len(selected_indexes) < MAX_QUOTE_COUNT:
        redundancy = (vectors @ vectors[selected_indexes].T).max(axis=1)
        is_eligible = scores >= MIN_SHARE_OF_BEST_SCORE * scores.max()
        is_eligible &= redundancy < DUPLICATE_SIMILARITY
        is_eligible[selected_indexes] = False
        if not is_eligible.any():
            break
        marginal_scores = np.where(is_eligible, scores - REDUNDANCY_PENALTY * redundancy, -np.inf)
        selected_indexes.append(int(marginal_scores.argmax()))
    return selected_indexes
