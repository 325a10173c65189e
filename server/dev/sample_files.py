"""Builds minimal files that contain SENTENCE, for tests and benchmarks."""

from collections.abc import Mapping
from io import BytesIO
from zipfile import ZipFile

from PIL import Image
from pypdf import PdfWriter
from pypdf.generic import ContentStream, DictionaryObject, NameObject, PdfObject

SENTENCE = "Our life is frittered away by detail."
CONTAINER_XML = """<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
<rootfiles><rootfile full-path="book/package.opf"/></rootfiles></container>"""
PACKAGE_XML = """<package xmlns="http://www.idpf.org/2007/opf" version="3.0">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:title>Walden</dc:title><dc:title>Life in the Woods</dc:title>
<dc:creator>Henry David Thoreau</dc:creator><dc:language>en-US</dc:language></metadata>
<manifest><item id="text" href="chapter%201.xhtml" media-type="application/xhtml+xml"/>
<item id="art" href="front.png" media-type="image/png" properties="cover-image"/></manifest>
<spine><itemref idref="text"/></spine></package>"""


def build_png() -> bytes:
    output = BytesIO()
    Image.new("RGB", (40, 60), "green").save(output, "PNG")
    return output.getvalue()


def build_epub(extra_entries: Mapping[str, str | bytes] | None = None) -> bytes:
    entries: dict[str, str | bytes] = {
        "mimetype": "application/epub+zip",
        "META-INF/container.xml": CONTAINER_XML,
        "book/package.opf": PACKAGE_XML,
        "book/chapter 1.xhtml": f"<html><head><title/></head><body><p>{SENTENCE}</p></body></html>",
        "book/front.png": build_png(),
        **(extra_entries or {}),
    }
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        for name, data in entries.items():
            archive.writestr(name, data)
    return output.getvalue()


def build_pdf(metadata: dict[str, str] | None = None, password: str | None = None) -> bytes:
    def build_dictionary(**entries: PdfObject) -> DictionaryObject:
        return DictionaryObject({NameObject(f"/{name}"): value for name, value in entries.items()})

    writer = PdfWriter()
    page = writer.add_blank_page(400, 600)
    font = build_dictionary(Subtype=NameObject("/Type1"), BaseFont=NameObject("/Helvetica"))
    page[NameObject("/Resources")] = build_dictionary(Font=build_dictionary(F1=font))
    contents = ContentStream(None, writer)
    contents.set_data(f"BT /F1 12 Tf 40 500 Td ({SENTENCE}) Tj ET".encode())
    page.replace_contents(contents)
    writer.add_metadata(metadata or {})
    if password is not None:
        writer.encrypt(password, "owner password")
    output = BytesIO()
    writer.write(output)
    return output.getvalue()
