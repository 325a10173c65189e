from datetime import date
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from margent.core.schemas import RequestSchema, RequestTimestamp, ResponseSchema, ResponseTimestamp
from margent.library.schemas import RecordResponse
from margent.review.models import Grade


class ReviewCardUpdate(RequestSchema):
    """The schedule is not writable: it follows from the review log."""

    is_deferred: bool = False


class ReviewCardResponse(ResponseSchema):
    id: UUID
    ease: float
    interval_days: float
    repetitions: int
    due_at: ResponseTimestamp
    last_reviewed_at: ResponseTimestamp | None
    first_due_at: ResponseTimestamp
    """The value of `dueAt` while the card has no grade."""
    is_deferred: bool
    """Until its first grade, a deferred card takes only the queue slots that other cards leave."""
    queue_order: int
    """Orders cards with equal `dueAt`. An import assigns it so that books interleave."""
    updated_at: ResponseTimestamp
    highlight_id: UUID


class ReviewLogCreate(RequestSchema):
    """A grade and, unless it is practice, the schedule that results from it."""

    highlight_id: UUID
    grade: Grade
    reviewed_at: RequestTimestamp
    local_date: date
    is_practice: bool = False
    ease: float | None = Field(default=None, ge=1.3, le=3.0)
    interval_days: float | None = Field(default=None, ge=1, le=36_500)
    repetitions: int | None = Field(default=None, ge=0, le=1_000_000)
    due_at: RequestTimestamp | None = None

    @model_validator(mode="after")
    def require_schedule(self) -> Self:
        schedule = (self.ease, self.interval_days, self.repetitions, self.due_at)
        if not self.is_practice and None in schedule:
            raise ValueError(
                "ease, intervalDays, repetitions and dueAt are required when isPractice is false"
            )
        return self


class ReviewLogResponse(RecordResponse):
    highlight_id: UUID
    grade: Grade
    reviewed_at: ResponseTimestamp
    local_date: date
    """The date in the device's time zone at grading time."""
    is_practice: bool
    ease: float | None
    interval_days: float | None
    repetitions: int | None
    due_at: ResponseTimestamp | None
