"""Files in `Settings.file_directory`.

A file key is a relative path below `<user_id>/`, or below `<user_id>/items/<item_id>/` for the
files of one item. Purging an account or an item therefore removes one directory.
"""

import shutil
from pathlib import Path
from uuid import UUID

from werkzeug.utils import secure_filename

from margent.core.settings import get_settings

MAX_UPLOAD_BYTES = 100 * 1024**2


def build_user_file_key(user_id: UUID, directory_name: str, file_name: str) -> str:
    return f"{user_id}/{directory_name}/{secure_filename(file_name) or 'file'}"


def build_item_file_key(user_id: UUID, item_id: UUID, file_name: str) -> str:
    return build_user_file_key(user_id, f"items/{item_id}", file_name)


def get_file_path(file_key: str) -> Path:
    return get_settings().file_directory.absolute() / file_key


def prepare_file_path(file_key: str) -> Path:
    """Return the path of `file_key` after creating its directory."""
    path = get_file_path(file_key)
    path.parent.mkdir(parents=True, exist_ok=True)
    return path


def delete_item_files(user_id: UUID, item_id: UUID) -> None:
    _delete_directory(get_file_path(f"{user_id}/items/{item_id}"))


def delete_user_files(user_id: UUID) -> None:
    _delete_directory(get_file_path(str(user_id)))


def _delete_directory(directory: Path) -> None:
    if directory.exists():
        shutil.rmtree(directory)
