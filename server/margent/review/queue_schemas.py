from datetime import date

from margent.core.schemas import ResponseSchema
from margent.library.schemas import HighlightResponse, ItemResponse
from margent.review.schemas import ReviewCardResponse


class QueueEntryResponse(ResponseSchema):
    card: ReviewCardResponse
    highlight: HighlightResponse
    item: ItemResponse


class DailyQueueResponse(ResponseSchema):
    local_date: date
    """Today in the user's time zone."""
    graded_count: int
    """The number of cards graded today, on any device."""
    remaining_count: int
    results: list[QueueEntryResponse]
    """The cards left to grade today, in review order."""
    next_cursor: None = None
    """Always null: `dailyCardCount` keeps the queue within one page."""
