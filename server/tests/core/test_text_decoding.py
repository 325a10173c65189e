import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from margent.core.text_decoding import decode_text


@given(st.text(st.characters(codec="utf-8", exclude_characters="\ufeff")))
@example("> €")
def test_any_utf_8_text_is_decoded(text):
    assert decode_text(text.encode()) == text


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16", "cp1252"])
def test_other_encodings_are_decoded(encoding):
    assert decode_text("Café “5 €”".encode(encoding)) == "Café “5 €”"
