"""The keys under which two URLs, books, highlights or tags are the same."""

import re
import unicodedata
from hashlib import blake2b
from urllib.parse import parse_qsl, urlencode, urlsplit

from margent.core.url_rules import HOST_TRACKING_PARAMETERS, TRACKING_PARAMETER
from margent.library.authors import format_authors


def normalize_url(url: str) -> str:
    """Return `url` without host case, tracking parameters and fragment."""
    parts = urlsplit(url)
    host = parts.netloc.lower()
    parameters = [
        (name, value)
        for name, value in parse_qsl(parts.query, keep_blank_values=True, encoding="latin-1")
        if not TRACKING_PARAMETER.fullmatch(name)
        and name not in HOST_TRACKING_PARAMETERS.get(host, ())
    ]
    # latin-1 maps every byte to one character, so a query in any encoding is preserved.
    query = urlencode(parameters, encoding="latin-1")
    return parts._replace(netloc=host, path=parts.path or "/", query=query, fragment="").geturl()


def normalize_whitespace(text: str) -> str:
    return " ".join(text.replace("\ufeff", "").split())


def normalize_name(name: str) -> str:
    return unicodedata.normalize("NFKC", normalize_whitespace(name)).casefold()


def hash_url(url: str) -> str:
    return _compute_hash(normalize_url(url))


def hash_text(text: str) -> str:
    return _compute_hash(unicodedata.normalize("NFC", normalize_whitespace(text)))


def hash_title(title: str, author: str) -> str:
    """Hash a book's identity. "Austen, Jane" is "Jane Austen", and coauthors have no order."""
    names = re.split(r",|&| and ", normalize_name(format_authors(author)))
    author_keys = sorted(re.sub(r"\W", "", name) for name in names)
    normalized_title = normalize_name(title).replace("’", "'")
    return _compute_hash(f"{normalized_title}\n{''.join(author_keys)}")


def _compute_hash(value: str) -> str:
    return blake2b(value.encode(), digest_size=16).hexdigest()
