import io
import json

from pypdf import PdfWriter
from pypdf.annotations import Highlight as HighlightAnnotation
from pypdf.generic import ArrayObject, DecodedStreamObject, FloatObject, NameObject, read_object

from margent.library.models import Highlight, Item
from tests.support.imports import list_records, list_texts

PAGE_CONTENT = b"""BT /F1 10 Tf 20 TL 50 700 Td
    (Our life is frit-) Tj (tered away. Unmarked text.) ' (Simplify, simplify.) ' ET"""
RESOURCES = b"<< /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Courier >> >> >>"
CHARACTER_WIDTH = 6


def parse_pdf_object(source):
    return read_object(io.BytesIO(source), None)


def build_annotation(character_counts_by_line, color="ffff00"):
    points = []
    for line_index, character_count in character_counts_by_line.items():
        bottom, right = 697 - 20 * line_index, 50 + CHARACTER_WIDTH * character_count
        points += [50, bottom + 12, right, bottom + 12, 50, bottom, right, bottom]
    quad_points = ArrayObject(map(FloatObject, points))
    return HighlightAnnotation(rect=(0, 0, 1, 1), quad_points=quad_points, highlight_color=color)


def build_pdf(*annotations, password=None):
    writer = PdfWriter()
    page = writer.add_blank_page(600, 800)
    page[NameObject("/Resources")] = parse_pdf_object(RESOURCES)
    content = DecodedStreamObject()
    content.set_data(PAGE_CONTENT)
    page.replace_contents(content)
    for annotation in annotations:
        writer.add_annotation(0, annotation)
    if password is not None:
        writer.encrypt(password, "owner")
    stream = io.BytesIO()
    writer.write(stream)
    return stream.getvalue()


def test_highlights_are_in_reading_order_with_hyphenated_words_joined(parse_content):
    pdf = build_pdf(build_annotation({2: 19}), build_annotation({0: 17, 1: 11}))

    (item,) = parse_content("pdf", pdf).items

    assert list_texts(item) == ["Our life is frittered away.", "Simplify, simplify."]


def test_highlight_keeps_its_comment_color_and_page(parse_content):
    annotation = build_annotation({0: 8}, color="00ff00")
    annotation[NameObject("/Contents")] = parse_pdf_object(b"(So true.)")

    (highlight,) = parse_content("pdf", build_pdf(annotation)).items[0].highlights

    assert (highlight.notes, highlight.color) == (("So true.",), "green")
    assert json.loads(highlight.anchor) == {"sectionIndex": 0, "quote": "Our life"}


def test_damaged_annotation_does_not_stop_the_import(parse_content):
    damaged = build_annotation({0: 8})
    damaged[NameObject("/QuadPoints")] = parse_pdf_object(b"[ (x) ]")

    parsed = parse_content("pdf", build_pdf(damaged, build_annotation({2: 19})))

    assert parsed.skipped == {"unreadable": 1}
    assert list_texts(parsed.items[0]) == ["Simplify, simplify."]


def test_document_is_stored_with_its_highlights(imports, client):
    pdf = build_pdf(build_annotation({0: 8}))

    imports.import_file(pdf, "pdf", "Walden.pdf")

    (highlight,) = list_records(Highlight)
    assert client.get(f"/items/{highlight.item_id}/file").data == pdf
    assert [(item.title, item.status) for item in list_records(Item)] == [("Walden", "ready")]


def test_reimport_under_another_file_name_adds_0(imports):
    pdf = build_pdf(build_annotation({0: 8}))
    imports.import_file(pdf, "pdf", "Walden.pdf")

    counts = imports.preview_file(pdf, "pdf", "Copy.pdf")["counts"]

    assert (counts["itemCount"], counts["highlightCount"]) == (0, 0)


def test_pdf_encrypted_with_an_empty_password_is_rejected(imports):
    assert imports.preview_file(build_pdf(password=""), "pdf")["errorCode"] == "encrypted_file"
