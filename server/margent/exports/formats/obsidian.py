"""A zip archive with one note for each item, in a directory for each item type."""

from collections.abc import Iterable, Iterator
from stat import S_IFREG

from frontmatter.default_handlers import YAMLHandler
from stream_zip import ZIP_AUTO, MemberFile, stream_zip

from margent.core.clock import get_current_time
from margent.exports.formats.file_names import FileStemAllocator
from margent.exports.formats.markdown import format_item, format_tag
from margent.exports.scope import ExportedItem
from margent.library.duplicates import normalize_whitespace

FILE_MODE = S_IFREG | 0o644
COMPRESSION_LEVEL = 1


def stream_vault(items: Iterable[ExportedItem]) -> Iterator[bytes]:
    yield from stream_zip(_build_members(items))


def _build_members(items: Iterable[ExportedItem]) -> Iterator[MemberFile]:
    stems = FileStemAllocator()
    modified_at = get_current_time()
    for item in items:
        directory = f"Margent/{item.record.type.capitalize()}s"
        path = f"{directory}/{stems.allocate_stem(item.display_title)}.md"
        content = f"{_format_front_matter(item)}\n\n{format_item(item)}".encode()
        yield path, modified_at, FILE_MODE, ZIP_AUTO(len(content), COMPRESSION_LEVEL), [content]


def _format_front_matter(item: ExportedItem) -> str:
    fields = {
        "title": item.display_title,
        "author": normalize_whitespace(item.record.author),
        "type": item.record.type,
        "url": item.record.source_url,
        "tags": [format_tag(name) for name in item.tag_names],
    }
    present_fields: dict[str, object] = {name: value for name, value in fields.items() if value}
    return f"---\n{YAMLHandler().export(present_fields, sort_keys=False)}\n---"
