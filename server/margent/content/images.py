"""The image cache. Devices load every image from this server, never from its source.

An item is ready before its images are downloaded: a worker downloads them afterwards, and a
request for one that is still missing downloads it on demand.
"""

import hmac
import re
from base64 import b64decode
from contextlib import suppress
from datetime import timedelta
from io import BytesIO
from pathlib import Path
from uuid import UUID, uuid4

from PIL import Image
from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from margent.content.errors import FetchError
from margent.content.http_client import fetch_url
from margent.content.models import ImageAsset
from margent.content.sanitizer import ASSET_PATH_PREFIX
from margent.content.urls import is_http_url
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.core.errors import NotFoundError
from margent.core.file_storage import build_item_file_key, delete_item_files, get_file_path
from margent.core.settings import get_settings
from margent.library.models import Item

SVG_MEDIA_TYPE = "image/svg+xml"
RASTER_FORMATS = ("JPEG", "PNG", "GIF", "WEBP", "AVIF", "BMP")
DATA_URL = re.compile(r"data:(image/[\w.+-]+);base64,(.+)", re.DOTALL)
IMAGE_SUFFIX = re.compile(r"\.(?:avif|gif|jpe?g|png|svg|webp)(?=$|[?#])")
MAX_IMAGES_PER_ITEM = 1000
DOWNLOAD_LEASE_DURATION = timedelta(hours=1)


class ImageCollector:
    """Assigns `/assets/` paths to the images of `item`, and then inserts their rows."""

    def __init__(self, item: Item) -> None:
        self._item = item
        self._assets: dict[str, ImageAsset] = {}

    def register_image(self, url: str) -> str | None:
        """Return the path that will serve `url`, or None if `url` cannot be an image."""
        if url not in self._assets:
            asset = self._create_asset(url) if len(self._assets) < MAX_IMAGES_PER_ITEM else None
            if asset is None:
                return None
            self._assets[url] = asset
        return ASSET_PATH_PREFIX + self._assets[url].name

    def insert_assets(self) -> None:
        column_names = ImageAsset.__table__.columns.keys()
        rows = [
            {name: getattr(asset, name) for name in column_names} for asset in self._assets.values()
        ]
        if rows:
            db.session.execute(insert(ImageAsset).on_conflict_do_nothing(), rows)

    def _create_asset(self, url: str) -> ImageAsset | None:
        item = self._item
        asset = ImageAsset(name=_build_name(item.id, url), item_id=item.id, user_id=item.user_id)
        if is_http_url(url):
            asset.source_url = url
            asset.download_due_at = get_current_time()
            return asset
        if match := DATA_URL.fullmatch(url):
            try:
                asset.media_type = _write_image(asset, b64decode(match[2]), match[1])
            except (FetchError, ValueError):
                return None
            return asset
        return None


def get_image_path(asset: ImageAsset) -> Path:
    return get_file_path(build_item_file_key(asset.user_id, asset.item_id, asset.name))


def get_stored_image(name: str) -> ImageAsset:
    """Return the asset `name`, downloading it if necessary. Raises NotFoundError if that fails."""
    asset = download_image(name)
    if asset is None or asset.media_type is None:
        raise NotFoundError(f"No image named {name} is available")
    return asset


def download_image(name: str) -> ImageAsset | None:
    """Try to store the asset `name` unless it is stored, and return it if it exists."""
    asset = db.session.get(ImageAsset, name)
    if asset is None or asset.media_type is not None or asset.source_url is None:
        return asset
    db.session.commit()  # Release the database connection during the download.
    values: dict[str, str | None] = {"download_due_at": None}
    with suppress(FetchError):
        response = fetch_url(asset.source_url)
        values["media_type"] = _write_image(asset, response.body, response.media_type)
    statement = update(ImageAsset).where(ImageAsset.name == name).values(values)
    updated_asset = db.session.scalar(statement.returning(ImageAsset))
    db.session.commit()
    if updated_asset is None:  # The item was purged during the download.
        delete_item_files(asset.user_id, asset.item_id)
    return updated_asset


def lease_due_images() -> list[str]:
    """Return the names of the images to download, and postpone them by one lease."""
    now = get_current_time()
    due_names = (
        select(ImageAsset.name)
        .where(ImageAsset.download_due_at <= now)
        .with_for_update(skip_locked=True)
    )
    names = db.session.scalars(
        update(ImageAsset)
        .where(ImageAsset.name.in_(due_names))
        .values(download_due_at=now + DOWNLOAD_LEASE_DURATION)
        .returning(ImageAsset.name)
    ).all()
    db.session.commit()
    return list(names)


def _build_name(item_id: UUID, url: str) -> str:
    """The name is the only credential for the image, and is the same on every fetch of the item."""
    key = get_settings().secret_key.get_secret_value().encode()
    digest = hmac.digest(key, f"image {item_id} {url}".encode(), "sha256").hex()[:32]
    suffix_match = IMAGE_SUFFIX.search(url)
    return digest + (suffix_match[0] if suffix_match else "")


def _write_image(asset: ImageAsset, body: bytes, declared_media_type: str) -> str:
    """Write the file of `asset` and return its media type. Raises FetchError for a non-image."""
    media_type = SVG_MEDIA_TYPE if declared_media_type == SVG_MEDIA_TYPE else _detect_type(body)
    path = get_image_path(asset)
    path.parent.mkdir(parents=True, exist_ok=True)
    # A worker and a request may download the same image; the rename is atomic.
    temporary_path = path.with_name(uuid4().hex)
    temporary_path.write_bytes(body)
    temporary_path.replace(path)
    return media_type


def _detect_type(body: bytes) -> str:
    try:
        with Image.open(BytesIO(body), formats=RASTER_FORMATS) as image:
            # Pillow reports a JPEG from a camera with a second picture as MPO.
            return f"image/{image.format}".lower().replace("mpo", "jpeg")
    except (OSError, ValueError, Image.DecompressionBombError) as error:
        raise FetchError("unsupported_content", "The body is not a supported image") from error
