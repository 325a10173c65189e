import pytest

from margent.search.phrases import build_phrase_key, list_phrase_keys


@pytest.mark.parametrize(
    ("phrase", "variant"),
    [
        ("black hole", "black holes"),
        ("keep your word", "keeping his word"),
        ("take a risk", "taking risks"),
    ],
)
def test_variants_of_a_phrase_have_one_key(phrase, variant):
    assert build_phrase_key(phrase.split()) == build_phrase_key(variant.split())


def test_key_of_a_phrase_is_among_those_of_its_sentence():
    words = ["nothing", "escapes", "from", "black", "holes"]

    assert build_phrase_key(["black", "hole"]) in list_phrase_keys(words)


def test_single_word_has_no_phrase():
    assert list_phrase_keys(["the", "hole"]) == []
