from datetime import timedelta
from uuid import UUID

from margent.core.task_queue import BULK_QUEUE, celery_app, enqueue_task
from margent.search.indexing import index_next_batch, list_stale_user_ids
from margent.sync.records import records_committed

INDEXED_FIELDS = {
    "highlight.text",
    "highlight.note",
    "highlight.item_id",
    "highlight.deleted_at",
    "item.title",
    "item.author",
    "item.annotation",
    "item.content_updated_at",
}
RECOVERY_INTERVAL = timedelta(minutes=10)


@celery_app.task
def index_library(user_id: str) -> None:
    """Index one batch. The next is a new task, so a large import does not occupy a worker."""
    if index_next_batch(UUID(user_id)):
        enqueue_task(index_library, user_id, queue=BULK_QUEUE)


@celery_app.task
def index_stale_libraries() -> None:
    """Recover from lost messages, and index every library again after a change of model."""
    for user_id in list_stale_user_ids():
        enqueue_task(index_library, str(user_id), queue=BULK_QUEUE)


@records_committed.connect
def enqueue_indexing(user_id: UUID, changed_fields: set[str]) -> None:
    if changed_fields & INDEXED_FIELDS:
        enqueue_task(index_library, str(user_id), queue=BULK_QUEUE)


celery_app.add_periodic_task(RECOVERY_INTERVAL.total_seconds(), index_stale_libraries.s())
