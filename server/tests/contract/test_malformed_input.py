"""Malformed input that the generated cases rarely or never contain."""

import pytest


@pytest.mark.parametrize(("path", "fields"), [("/files", {}), ("/imports", {"source": "kindle"})])
def test_text_in_place_of_a_file_is_a_422(client, path, fields):
    form = {**fields, "file": "text"}

    assert client.post(path, data=form, content_type="multipart/form-data").status_code == 422


@pytest.mark.parametrize(
    "body", [b"", b"{", b"[]", b"\xff", b'{"title": "\\ud800"}', b'{"title": "\\u0000"}']
)
def test_body_that_cannot_be_stored_is_a_422(client, body):
    assert client.post("/items", data=body, content_type="application/json").status_code == 422
