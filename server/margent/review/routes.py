from flask import Response

from margent.auth.access import create_api_blueprint, get_current_user
from margent.core.clock import get_current_time
from margent.core.responses import create_response
from margent.review.queue import get_daily_queue
from margent.review.queue_schemas import DailyQueueResponse, QueueEntryResponse

blueprint = create_api_blueprint("review", tag="Review")
BLUEPRINTS = [blueprint]


@blueprint.get("/review/queue", responses={200: DailyQueueResponse})
def get_review_queue() -> Response:
    """List the cards left in today's review"""
    queue = get_daily_queue(get_current_user(), get_current_time())
    return create_response(
        DailyQueueResponse(
            local_date=queue.local_date,
            graded_count=queue.graded_count,
            remaining_count=queue.remaining_count,
            results=[QueueEntryResponse.model_validate(entry) for entry in queue.entries],
        )
    )
