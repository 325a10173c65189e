from charset_normalizer import from_bytes

ENCODINGS = ["utf_8", "utf_16", "cp1252"]


def decode_text(data: bytes) -> str:
    """Return the text of an uploaded file, or "" if `data` is in none of ENCODINGS."""
    # threshold=1 keeps text that is rich in symbols or mixes scripts from being rejected as noise.
    match = from_bytes(data, cp_isolation=ENCODINGS, threshold=1, preemptive_behaviour=False).best()
    return "" if match is None else str(match)
