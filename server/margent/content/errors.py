from typing import Literal

FetchErrorCode = Literal[
    "access_denied",
    "blocked_address",
    "feed_unavailable",
    "no_content",
    "not_found",
    "site_unavailable",
    "timeout",
    "too_large",
    "too_many_redirects",
    "transcript_blocked",
    "transcript_missing",
    "transcript_unreadable",
    "unreachable",
    "unsupported_content",
]


class FetchError(Exception):
    """A URL gave no readable content. `code` is stored in `Item.fetch_error`."""

    def __init__(self, code: FetchErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
