import pytest
from hypothesis import given
from hypothesis import strategies as st

from margent.search.cleanup import clean_text, compare_texts


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("It was pain- ful.", "It was painful."),
        ("It was some-\nthing new.", "It was something new."),
        ("A long- term plan.", "A long-term plan."),
        ("A well-\nknown man.", "A well-known man."),
        ("An exam\u00adple.", "An example."),
        ("The ﬁrst ﬂight.", "The first flight."),
        ("It doesnâ€™t matter.", "It doesn’t matter."),
        ("Salt &amp; pepper.", "Salt & pepper."),
        ("It was so.[12] Then it ended.", "It was so. Then it ended."),
        ("It was so.² Then it ended.", "It was so. Then it ended."),
        ("It was proved.14 Then it ended.", "It was proved. Then it ended."),
        ("  Too   many\nspaces , here. ", "Too many spaces, here."),
        ("The human rnind.", "The human mind."),
        ("Tlie w0rld is fu11 of vvonder.", "The world is full of wonder."),
    ],
)
def test_damaged_text_is_repaired(text, expected):
    assert clean_text(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "“Modern barns burn,” she said—and it’s true.",
        "Both pre- and post-war prices rose by 1.5 percent.",
        "He came 1st in 1905, aged 15, with 10k in his 50s.",
        "Since E = mc², values[0] and a[1] cover 10 m².",
        "Tell all the truth\nBut tell it slant\n\nSuccess in circuit lies",
        "Mr. Thorne and Lucilius met Arne in Bern.",
        "He waited . . . and left.",
        "Qu’est-ce que la liberté ? Personne ne le sait vraiment !",
        "我们每天都要学习，对吗？",
        "می\u200cخواهم",
    ],
)
def test_correct_text_is_left_alone(text):
    assert clean_text(text) == text


@given(st.text(min_size=1))
def test_segments_reproduce_both_texts(text):
    cleaned_text = clean_text(text)

    segments = compare_texts(text, cleaned_text)

    assert "".join(segment.original_text for segment in segments) == text
    assert "".join(segment.cleaned_text for segment in segments) == cleaned_text


def test_response_has_one_segment_for_each_change(client):
    response = client.post("/cleanup", json={"text": "So pain- ful to the rnind"})

    assert response.json["segments"] == [
        {"originalText": "So ", "cleanedText": "So "},
        {"originalText": "pain- ful ", "cleanedText": "painful "},
        {"originalText": "to the ", "cleanedText": "to the "},
        {"originalText": "rnind", "cleanedText": "mind"},
    ]
