from math import inf

from charset_normalizer import from_bytes

ENCODINGS = ["utf_8", "utf_16", "cp1252"]


def decode_text(data: bytes) -> str:
    """Decode an uploaded file with the first of ENCODINGS that fits, or return "" if none does."""
    matches = from_bytes(data, cp_isolation=ENCODINGS, threshold=inf, preemptive_behaviour=False)
    # `matches.best()` would rank cp1252 above UTF-8 for a short text with a symbol such as "€".
    return str(min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=""))
