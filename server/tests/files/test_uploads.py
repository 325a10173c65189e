from io import BytesIO
from zipfile import ZipFile

import pytest

from dev.sample_files import SENTENCE, build_epub, build_pdf, build_png
from margent.core.file_storage import MAX_UPLOAD_BYTES
from margent.files.archives import MAX_ENTRY_COUNT, MAX_UNPACKED_BYTES
from margent.files.validation import MAX_INLINE_MARKDOWN_BYTES, MAX_MARKDOWN_BYTES
from tests.support.content import add_highlight, get_content, get_item, list_texts_due_tomorrow
from tests.support.factories import create_user, end_trial

FILES = {"walden.epub": build_epub(), "walden.pdf": build_pdf(), "walden.md": SENTENCE.encode()}


def build_encrypted_epub(algorithm):
    xml = f'<encryption><EncryptedData><EncryptionMethod Algorithm="{algorithm}"/></EncryptedData>'
    return build_epub({"META-INF/encryption.xml": f"{xml}</encryption>"})


REFUSED_FILES = {
    "password.pdf": (build_pdf(password="secret"), "encrypted_file"),
    "empty-password.pdf": (build_pdf(password=""), "encrypted_file"),
    "adobe.epub": (build_epub({"META-INF/rights.xml": ""}), "drm_protected"),
    "apple.epub": (build_epub({"META-INF/sinf.xml": ""}), "drm_protected"),
    "aes.epub": (
        build_encrypted_epub("http://www.w3.org/2001/04/xmlenc#aes256-cbc"),
        "drm_protected",
    ),
    "truncated.epub": (build_epub()[:500], "corrupt_file"),
    "malformed.epub": (build_epub({"book/package.opf": "<package"}), "corrupt_file"),
    "truncated.pdf": (build_pdf()[:200], "corrupt_file"),
    "binary.md": (build_png(), "corrupt_file"),
    "empty.pdf": (b"", "empty_file"),
    "blank.md": (b" \n", "empty_file"),
    "photo.png": (build_png(), "unsupported_file"),
}


def upload_file(client, name, body, **fields):
    return client.post("/files", data={"file": (BytesIO(body), name), **fields})


def test_an_epub_is_a_ready_book_with_its_metadata(client):
    response = upload_file(client, "download.epub", build_epub())
    item = response.json
    assert (response.status_code, item["type"], item["status"]) == (201, "book", "ready")
    assert (item["title"], item["author"], item["language"]) == (
        "Walden",
        "Henry David Thoreau",
        "en-US",
    )


def test_a_pdf_is_a_document_with_its_metadata(client):
    item = upload_file(
        client, "scan.pdf", build_pdf({"/Title": "Walden", "/Author": "Thoreau"})
    ).json
    assert (item["type"], item["title"], item["author"]) == ("document", "Walden", "Thoreau")


def test_a_generated_pdf_title_gives_way_to_the_file_name(client):
    body = build_pdf({"/Title": "Microsoft Word - draft3.docx"})
    assert upload_file(client, "Économie 森.pdf", body).json["title"] == "Économie 森"


def test_the_file_name_field_replaces_an_encoded_name(client):
    assert (
        upload_file(client, "%E6%A3%AE.pdf", build_pdf(), fileName="森.pdf").json["title"] == "森"
    )


def test_the_content_decides_the_format(client):
    assert upload_file(client, "download", build_epub()).json["fileFormat"] == "epub"


@pytest.mark.parametrize("name", ["walden.epub", "walden.pdf"])
def test_a_worker_adds_the_cover(client, run_queued_tasks, name):
    item_id = upload_file(client, name, FILES[name]).json["id"]
    run_queued_tasks()
    assert client.get(get_item(client, item_id)["coverUrl"]).mimetype == "image/jpeg"


@pytest.mark.parametrize("name", FILES)
def test_the_words_are_counted(client, run_queued_tasks, name):
    item_id = upload_file(client, name, FILES[name]).json["id"]
    run_queued_tasks()
    assert get_item(client, item_id)["wordCount"] == len(SENTENCE.split())


@pytest.mark.parametrize("name", FILES)
def test_the_file_downloads_unchanged(client, name):
    item = upload_file(client, name, FILES[name]).json
    assert client.get(f"/items/{item['id']}/file").data == FILES[name]


@pytest.mark.parametrize("name", FILES)
def test_a_highlight_in_a_file_reaches_the_review_queue(client, name):
    add_highlight(client, upload_file(client, name, FILES[name]).json, SENTENCE)
    assert list_texts_due_tomorrow(client) == [SENTENCE]


def test_markdown_is_sanitized(client):
    item = upload_file(client, "notes.md", b"*Safe*<script>run()</script>").json
    assert get_content(client, item)["contentHtml"] == "<p><em>Safe</em></p>"


def test_a_worker_converts_a_long_markdown_file(client, run_queued_tasks):
    body = b"# Journal\n\n" + b"word " * (MAX_INLINE_MARKDOWN_BYTES // 5)
    item = upload_file(client, "long.md", body).json
    run_queued_tasks()
    assert (item["status"], get_item(client, item["id"])["title"]) == ("fetching", "Journal")


def test_markdown_over_its_limit_is_refused(client):
    response = upload_file(client, "long.md", b"a" * (MAX_MARKDOWN_BYTES + 1))
    assert (response.status_code, response.json["code"]) == (413, "markdown_too_large")


def test_a_long_markdown_file_that_is_not_text_fails(client, run_queued_tasks):
    item_id = upload_file(client, "long.md", bytes(MAX_INLINE_MARKDOWN_BYTES + 1)).json["id"]
    run_queued_tasks()
    item = get_item(client, item_id)
    assert (item["status"], item["fetchError"], item["title"]) == ("failed", "corrupt_file", "long")


def test_obfuscated_fonts_are_not_drm(client):
    body = build_encrypted_epub("http://www.idpf.org/2008/embedding")
    assert upload_file(client, "fonts.epub", body).status_code == 201


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_a_refused_file_has_its_own_code_and_adds_no_item(client, name):
    body, expected_code = REFUSED_FILES[name]
    response = upload_file(client, name, body)
    assert (response.status_code, response.json["code"]) == (422, expected_code)
    assert client.get("/items").json["results"] == []


def test_a_file_over_the_size_limit_is_refused(client):
    response = upload_file(client, "huge.pdf", bytes(MAX_UPLOAD_BYTES + 1))
    assert (response.status_code, response.json["code"]) == (413, "too_large")


def test_an_archive_with_too_many_entries_is_refused(client):
    body = build_epub({str(index): "" for index in range(MAX_ENTRY_COUNT)})
    response = upload_file(client, "many.epub", body)
    assert (response.status_code, response.json["code"]) == (413, "archive_too_large")


def test_an_archive_that_declares_too_many_bytes_is_refused(client):
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        archive.writestr("padding", "")
        archive.getinfo("padding").file_size = MAX_UNPACKED_BYTES + 1
    assert upload_file(client, "large.epub", output.getvalue()).json["code"] == "archive_too_large"


def test_uploading_a_file_again_restores_its_item(client):
    item_id = upload_file(client, "walden.pdf", FILES["walden.pdf"]).json["id"]
    client.delete(f"/items/{item_id}")
    response = upload_file(client, "copy.pdf", FILES["walden.pdf"])
    assert (response.status_code, response.json["id"], response.json["deletedAt"]) == (
        200,
        item_id,
        None,
    )


def test_a_lapsed_user_cannot_upload(client, user):
    end_trial(user)
    assert upload_file(client, "walden.pdf", build_pdf()).status_code == 402


def test_another_users_file_is_not_found(client, create_client):
    item = upload_file(client, "walden.pdf", build_pdf()).json
    assert create_client(create_user()).get(f"/items/{item['id']}/file").status_code == 404
