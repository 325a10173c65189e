"""Reads ePub 2 and 3 files."""

import posixpath
import re
import zlib
from dataclasses import replace
from io import BytesIO
from typing import IO
from urllib.parse import unquote
from xml.etree.ElementTree import Element, ParseError
from zipfile import BadZipFile

from defusedxml.ElementTree import fromstring
from PIL import Image

from margent.content.html_tree import convert_html_to_text, decode_html
from margent.content.images import RASTER_FORMATS
from margent.content.readable import ReadableContent
from margent.files.archives import open_archive
from margent.files.covers import create_cover_url
from margent.files.errors import CorruptFileError, DrmProtectedError, EncryptedFileError
from margent.files.search_text import join_search_text

DRM_ENTRY_NAMES = {
    "META-INF/rights.xml",
    "META-INF/sinf.xml",
    "META-INF/license.lcpl",
    "rights.xml",
}
ENCRYPTION_ENTRY_NAME = "META-INF/encryption.xml"
FONT_OBFUSCATION_ALGORITHMS = {
    "http://www.idpf.org/2008/embedding",
    "http://ns.adobe.com/pdf/enc#RC",
}
ZIP_ENCRYPTION_FLAG = 0x1
MAX_ENTRY_BYTES = 20 * 1024**2
# XHTML allows <title/>, which an HTML parser reads as an element that never closes.
EMPTY_RAW_TEXT_ELEMENT = re.compile(r"<(?:title|script|style)\b[^<>]*/>")


def read_epub_metadata(stream: IO[bytes]) -> ReadableContent:
    """Raises an ApiError if the reader could not open the book."""
    return _Book(stream).read_metadata()


def read_epub(stream: IO[bytes]) -> ReadableContent:
    book = _Book(stream)
    return replace(book.read_metadata(), file_text=book.read_text(), cover_url=book.read_cover())


class _Book:
    def __init__(self, stream: IO[bytes]) -> None:
        self._archive = open_archive(stream)
        self._entry_names = set(self._archive.namelist())
        self._require_unprotected()

        root_file = self._parse_entry("META-INF/container.xml").find(".//{*}rootfile")
        self._package_name = "" if root_file is None else root_file.get("full-path", "")
        self._package = self._parse_entry(self._package_name)
        self._resources = {
            resource.get("id"): resource
            for resource in self._package.iterfind("{*}manifest/{*}item")
            if self._get_entry_name(resource) in self._entry_names
        }
        self._spine = [
            self._resources[reference.get("idref")]
            for reference in self._package.iterfind("{*}spine/{*}itemref")
            if reference.get("idref") in self._resources
        ]
        if not self._spine:
            raise CorruptFileError("The ePub's spine names no entry of the archive")

    def read_metadata(self) -> ReadableContent:
        return ReadableContent(
            title=next(iter(self._list_metadata("title")), ""),
            author=", ".join(self._list_metadata("creator")),
            language=next(iter(self._list_metadata("language")), None),
        )

    def read_text(self) -> str:
        bodies = (self._read_entry(self._get_entry_name(resource)) for resource in self._spine)
        return join_search_text(
            convert_html_to_text(EMPTY_RAW_TEXT_ELEMENT.sub("", decode_html(body)))
            for body in bodies
        )

    def read_cover(self) -> str | None:
        resource = self._find_cover_resource()
        if resource is None:
            return None
        body = self._read_entry(self._get_entry_name(resource))
        try:
            return create_cover_url(Image.open(BytesIO(body), formats=RASTER_FORMATS))
        except (OSError, Image.DecompressionBombError):
            return None

    def _find_cover_resource(self) -> Element | None:
        """Prefer the ePub 3 property, then the ePub 2 meta element, then the file name."""
        images = [
            resource
            for resource in self._resources.values()
            if resource.get("media-type", "").startswith("image/")
        ]
        cover_ids = {meta.get("content") for meta in self._package.iterfind(".//*[@name='cover']")}
        candidates = [
            *(image for image in images if "cover-image" in image.get("properties", "")),
            *(image for image in images if image.get("id") in cover_ids),
            *(image for image in images if "cover" in image.get("href", "").lower()),
        ]
        return next(iter(candidates), None)

    def _require_unprotected(self) -> None:
        if any(entry.flag_bits & ZIP_ENCRYPTION_FLAG for entry in self._archive.infolist()):
            raise EncryptedFileError("The ePub is protected by a password")
        algorithms = set()
        if ENCRYPTION_ENTRY_NAME in self._entry_names:
            methods = self._parse_entry(ENCRYPTION_ENTRY_NAME).iterfind(".//{*}EncryptionMethod")
            algorithms = {method.get("Algorithm") for method in methods}
        if self._entry_names & DRM_ENTRY_NAMES or algorithms - FONT_OBFUSCATION_ALGORITHMS:
            raise DrmProtectedError("The ePub is protected by DRM")

    def _list_metadata(self, name: str) -> list[str]:
        elements = self._package.iterfind(f"{{*}}metadata//{{*}}{name}")
        return [text for element in elements if (text := (element.text or "").strip())]

    def _get_entry_name(self, resource: Element) -> str:
        directory = posixpath.dirname(self._package_name)
        return posixpath.normpath(posixpath.join(directory, unquote(resource.get("href", ""))))

    def _read_entry(self, name: str) -> bytes:
        try:
            with self._archive.open(name) as entry:
                return entry.read(MAX_ENTRY_BYTES)
        except (
            KeyError,
            BadZipFile,
            EOFError,
            NotImplementedError,
            OSError,
            ValueError,
            zlib.error,
        ) as error:
            raise CorruptFileError(f"The ePub's entry {name!r} is missing or damaged") from error

    def _parse_entry(self, name: str) -> Element:
        try:
            return fromstring(self._read_entry(name).lstrip())
        except (LookupError, ParseError, ValueError) as error:
            raise CorruptFileError(f"The ePub's entry {name!r} is not valid XML") from error
