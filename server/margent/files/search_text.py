from collections.abc import Iterable

# About six times the length of War and Peace. The reader shows the whole file regardless.
MAX_SEARCH_TEXT_LENGTH = 20_000_000


def join_search_text(sections: Iterable[str]) -> str:
    """Join `sections`, and stop reading them once MAX_SEARCH_TEXT_LENGTH is reached."""
    texts: list[str] = []
    total_length = 0
    for text in filter(None, sections):
        texts.append(text)
        total_length += len(text)
        if total_length >= MAX_SEARCH_TEXT_LENGTH:
            break
    return "\n\n".join(texts)
