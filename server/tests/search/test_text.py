from hypothesis import given
from hypothesis import strategies as st

from margent.search.text import MAX_PASSAGE_LENGTH, split_passages, split_sentences, split_words

long_texts = st.builds(str.__mul__, st.text("aA .!\n学"), st.integers(1, 200))


@given(long_texts)
def test_passages_keep_every_character_except_whitespace(text):
    assert "".join(split_passages(text)).replace(" ", "") == "".join(text.split())


@given(long_texts)
def test_no_passage_exceeds_the_maximum_length(text):
    assert all(len(passage) <= MAX_PASSAGE_LENGTH for passage in split_passages(text))


def test_sentence_does_not_end_at_an_initial_or_a_title():
    sentences = split_sentences("Dr. Watson met J. Moriarty. “Run!” He ran.")

    assert sentences == ["Dr. Watson met J. Moriarty.", "“Run!”", "He ran."]


def test_words_have_no_contractions_or_possessives():
    assert split_words("Don’t read Zoë's diary!") == ["read", "zoe", "diary"]
