from uuid import UUID

from margent.core.task_queue import BULK_QUEUE, celery_app, enqueue_task
from margent.files.extraction import extract_document_content, lease_due_documents
from margent.sync.records import records_committed

SOFT_TIME_LIMIT_SECONDS = 600
RECOVERY_INTERVAL_SECONDS = 300


@records_committed.connect
def enqueue_document_extraction(_user_id: UUID, changed_fields: set[str]) -> None:
    if "item.file_key" in changed_fields:
        enqueue_task(dispatch_document_extractions)


@celery_app.task
def dispatch_document_extractions() -> None:
    for item_id in lease_due_documents():
        enqueue_task(extract_document, item_id, queue=BULK_QUEUE)


@celery_app.task(soft_time_limit=SOFT_TIME_LIMIT_SECONDS)
def extract_document(item_id: UUID) -> None:
    extract_document_content(item_id)


celery_app.add_periodic_task(RECOVERY_INTERVAL_SECONDS, dispatch_document_extractions.s())
