from flask import Response, send_file

from margent.accounts.entitlements import require_entitlement
from margent.auth.access import create_api_blueprint, get_current_user
from margent.content.service import get_item
from margent.core.database import db
from margent.core.errors import NotFoundError
from margent.core.file_storage import get_file_path
from margent.core.responses import create_response
from margent.core.uploads import raise_upload_size_limit
from margent.files.schemas import FileUploadForm
from margent.files.service import get_file_name, get_or_create_file_item
from margent.files.validation import validate_file
from margent.library.api_schemas import RecordPath
from margent.library.schemas import ItemResponse

MEDIA_TYPES = {
    "epub": "application/epub+zip",
    "pdf": "application/pdf",
    "markdown": "text/markdown",
}
FILE_RESPONSE = {
    "description": "The file as it was uploaded",
    "content": {
        media_type: {"schema": {"type": "string", "format": "binary"}}
        for media_type in MEDIA_TYPES.values()
    },
}

blueprint = create_api_blueprint("files", tag="Content")
blueprint.before_request(raise_upload_size_limit)
BLUEPRINTS = [blueprint]


@blueprint.post("/files", responses={200: ItemResponse, 201: ItemResponse})
def upload_file(form: FileUploadForm) -> Response:
    """Add an ePub, PDF or Markdown file

    A file that is already in the library returns its item with status 200. A refusal has the code
    too_large, archive_too_large, markdown_too_large, encrypted_file, drm_protected, corrupt_file,
    empty_file or unsupported_file.
    """
    user = get_current_user()
    require_entitlement(user)
    file = validate_file(form.file.stream, form.file_name or form.file.filename or "")
    item, is_new = get_or_create_file_item(user, file)
    db.session.commit()
    return create_response(ItemResponse.model_validate(item), 201 if is_new else 200)


@blueprint.get("/items/<uuid:id>/file", responses={200: FILE_RESPONSE})
def get_item_file(path: RecordPath) -> Response:
    """Download the file of an item, whole or by range"""
    item = get_item(get_current_user(), path.id)
    if item.file_key is None or item.file_format is None:
        raise NotFoundError(f"The item with id {item.id} has no file")
    return send_file(
        get_file_path(item.file_key),
        MEDIA_TYPES[item.file_format],
        as_attachment=True,
        download_name=get_file_name(item),
    )
