import pytest
from hypothesis import given
from hypothesis.provisional import urls

from margent.library.duplicates import hash_text, hash_title, normalize_url


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("https://Example.COM/Essay", "https://example.com/Essay"),
        ("https://example.com/a?utm_source=x&page=2&fbclid=1", "https://example.com/a?page=2"),
        ("https://example.com/a#section", "https://example.com/a"),
        ("https://example.com", "https://example.com/"),
        ("https://example.com/?s=walden", "https://example.com/?s=walden"),
        ("https://x.com/ada/status/1?s=20", "https://x.com/ada/status/1"),
    ],
)
def test_normalize_url(url, expected):
    assert normalize_url(url) == expected


@given(urls())
def test_normalize_url_is_idempotent(url):
    assert normalize_url(normalize_url(url)) == normalize_url(url)


def test_text_hash_ignores_whitespace():
    assert hash_text("\ufeffQuiet\u00a0 desperation\n") == hash_text("Quiet desperation")


def test_title_hash_ignores_case_and_last_name_first():
    assert hash_title("EMMA", "Austen, Jane") == hash_title("Emma", "Jane Austen")
