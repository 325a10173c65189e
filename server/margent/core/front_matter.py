"""The YAML front matter of Markdown files."""

import frontmatter
from frontmatter.default_handlers import YAMLHandler
from yaml import YAMLError

# Parsing YAML is slow, and two rules may enclose a whole book.
MAX_FRONT_MATTER_LENGTH = 100_000


def split_front_matter(text: str) -> tuple[dict[str, str], str]:
    """Return the fields by lowercase name, and the body. A list is joined with commas.

    Text between two rules that is not a YAML mapping is Markdown, and stays in the body.
    """
    handler = YAMLHandler()
    prefix = text.lstrip()[:MAX_FRONT_MATTER_LENGTH]
    if not handler.detect(prefix) or len(handler.FM_BOUNDARY.findall(prefix)) < 2:
        return {}, text
    try:
        values, body = frontmatter.parse(text, handler=handler)
    except (YAMLError, ValueError, RecursionError):
        return {}, text
    fields = {str(name).lower(): _format_value(value) for name, value in values.items()}
    return fields, body if fields else text


def _format_value(value: object) -> str:
    entries = value if isinstance(value, list) else [value]
    return ", ".join(str(entry) for entry in entries if not isinstance(entry, list | dict | None))
