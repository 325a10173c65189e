from flask import Response, send_file

from margent.auth.access import create_api_blueprint, create_public_blueprint, get_current_user
from margent.content.captures import save_capture
from margent.content.fetch_queue import retry_fetch
from margent.content.images import get_image_path, get_stored_image
from margent.content.schemas import AssetPath, CaptureRequest, ItemContentResponse
from margent.content.service import get_content, get_item
from margent.core.database import db
from margent.core.rate_limits import limiter
from margent.core.responses import create_response
from margent.library.api_schemas import RecordPath
from margent.library.schemas import ItemResponse

IMAGE_RESPONSE = {
    "description": "The image",
    "content": {"image/*": {"schema": {"type": "string", "format": "binary"}}},
}
IMAGE_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    # An SVG that is opened directly must not run scripts on this origin.
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; sandbox",
    "Cross-Origin-Resource-Policy": "cross-origin",
    "X-Content-Type-Options": "nosniff",
}

blueprint = create_api_blueprint("content", tag="Content")
asset_blueprint = create_public_blueprint("assets", tag="Content")
BLUEPRINTS = [blueprint, asset_blueprint]


@blueprint.get("/items/<uuid:id>/content", responses={200: ItemContentResponse})
def get_item_content(path: RecordPath) -> Response:
    """Get the text, transcript and chapters of an item"""
    content = get_content(get_item(get_current_user(), path.id))
    return create_response(ItemContentResponse.model_validate(content))


@blueprint.post("/items/<uuid:id>/retry", responses={200: ItemResponse})
def retry_item_fetch(path: RecordPath) -> Response:
    """Fetch a failed item or a missing transcript again"""
    item = get_item(get_current_user(), path.id)
    retry_fetch(item)
    db.session.commit()
    return create_response(ItemResponse.model_validate(item))


@blueprint.post("/captures", responses={200: ItemResponse, 201: ItemResponse})
def create_capture(body: CaptureRequest) -> Response:
    """Save a rendered page, a video's transcript or a thread"""
    item, is_new = save_capture(get_current_user(), body)
    db.session.commit()
    return create_response(ItemResponse.model_validate(item), 201 if is_new else 200)


@asset_blueprint.get("/assets/<name>", responses={200: IMAGE_RESPONSE})
@limiter.exempt  # Downloading 100 articles requests more images than the request limit allows.
def get_asset(path: AssetPath) -> Response:
    """Get a cover or an inline image by its unguessable name"""
    asset = get_stored_image(path.name)
    response = send_file(get_image_path(asset), asset.media_type)
    response.headers.update(IMAGE_HEADERS)
    return response
