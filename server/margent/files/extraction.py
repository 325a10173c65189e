"""Reads the text and the cover of stored files. It runs in prefork workers, never in threads."""

import logging
from collections.abc import Sequence
from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from margent.content.service import select_missing_metadata, store_content
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.core.errors import ApiError
from margent.core.file_storage import get_file_path
from margent.files.epub import read_epub
from margent.files.errors import CorruptFileError
from margent.files.markdown import read_markdown
from margent.files.models import Document
from margent.files.pdf import read_pdf
from margent.files.validation import get_file_stem
from margent.library.models import Item
from margent.sync.records import lock_user, update_record

READERS = {"epub": read_epub, "pdf": read_pdf, "markdown": read_markdown}
LEASE_DURATION = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 3

logger = logging.getLogger(__name__)


def lease_due_documents() -> Sequence[UUID]:
    """Return the item ids of the documents to extract, and postpone them by one lease."""
    now = get_current_time()
    item_ids = db.session.scalars(
        update(Document)
        .where(Document.extraction_due_at <= now)
        .values(extraction_due_at=now + LEASE_DURATION)
        .returning(Document.item_id)
    ).all()
    db.session.commit()
    return item_ids


def extract_document_content(item_id: UUID) -> None:
    document = db.session.get(Document, item_id)
    if document is None or document.extraction_due_at is None:
        return
    item = db.session.get_one(Item, item_id)
    default_title = get_file_stem(document.file_name)
    document.attempt_count += 1
    db.session.commit()
    try:
        if document.attempt_count > MAX_ATTEMPT_COUNT:
            raise CorruptFileError(f"Extraction did not finish in {MAX_ATTEMPT_COUNT} attempts")
        with get_file_path(str(item.file_key)).open("rb") as stream:
            content = READERS[str(item.file_format)](stream)
        store_content(item, replace(content, title=content.title or default_title))
    # A file that breaks a parser or exceeds the task's time limit must not be retried forever.
    except Exception as error:
        logger.exception("Could not extract the document of item %s", item_id)
        db.session.rollback()
        _record_failure(item, default_title, error)
    document.extraction_due_at = None
    db.session.commit()


def _record_failure(item: Item, title: str, error: Exception) -> None:
    """An ePub or PDF is already ready: it opens without its search text and cover."""
    lock_user(item.user_id)
    if item.status == "fetching":
        error_code = error.code if isinstance(error, ApiError) else CorruptFileError.code
        metadata = select_missing_metadata(item, title=title, author="")
        update_record(item, {**metadata, "status": "failed", "fetch_error": error_code})
