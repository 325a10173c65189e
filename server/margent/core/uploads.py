"""What the routes that accept a file share."""

from typing import Annotated

from flask import request
from flask_openapi import FileStorage
from pydantic import AfterValidator
from werkzeug import datastructures

from margent.core.file_storage import MAX_UPLOAD_BYTES

MULTIPART_OVERHEAD_BYTES = 64 * 1024


def raise_upload_size_limit() -> None:
    """A `before_request` function for a blueprint that accepts files."""
    if request.mimetype == "multipart/form-data":
        request.max_content_length = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES


def _require_file_part(value: object) -> object:
    """flask-openapi's FileStorage also accepts a text field."""
    if not isinstance(value, datastructures.FileStorage):
        raise ValueError("the field must be a multipart file, got text")
    return value


UploadedFile = Annotated[FileStorage, AfterValidator(_require_file_part)]
