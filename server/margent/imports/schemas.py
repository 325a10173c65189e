from typing import Annotated, Self
from uuid import UUID

from pydantic import BaseModel, Field, SecretStr, model_validator

from margent.core.schemas import RequestSchema, ResponseSchema, ResponseTimestamp
from margent.core.uploads import UploadedFile
from margent.imports.models import (
    ImportErrorCode,
    ImportSource,
    ImportState,
    KindleSyncStatus,
    ReviewChoice,
)
from margent.imports.parsed import SkipReason, WarningReason
from margent.library.schemas import Note, Title

Position = Annotated[int, Field(ge=0, le=10**9)]


class ImportPath(BaseModel):
    id: UUID


class ImportForm(RequestSchema):
    source: ImportSource
    file: UploadedFile | None = None
    file_name: Title | None = None
    """Replaces the name of `file`, which React Native sends percent-encoded."""
    source_token: SecretStr | None = Field(default=None, max_length=1000)
    """A Readwise access token or a Zotero API key."""

    @model_validator(mode="after")
    def require_file_or_token(self) -> Self:
        if (self.file is None) == (self.source_token is None):
            raise ValueError("exactly one of file and sourceToken is required")
        return self


class ConfirmImportRequest(RequestSchema):
    review_choice: ReviewChoice | None = None
    """How the new highlights join the review. "gradual" defers their cards to free queue slots,
    "tomorrow" queues them like any other, and "none" turns `inReview` off. The default is
    "gradual" above 3 × `dailyCardCount` new highlights, and otherwise "tomorrow"."""

    @model_validator(mode="before")
    @classmethod
    def accept_absent_body(cls, body: object) -> object:
        return {} if body is None else body


class ImportCounts(ResponseSchema):
    item_count: int = 0
    """New items, without those in `noteOnlyItemCount`."""
    note_only_item_count: int = 0
    """New books that are created only to hold notes that belong to no highlight."""
    highlight_count: int = 0
    """New highlights."""
    note_count: int = 0
    """New notes, on highlights and in annotations."""
    duplicate_count: int = 0
    """Highlights that the library has or had, or that the source repeats."""
    skipped_count: int = 0


class SkippedEntries(ResponseSchema):
    reason: SkipReason
    count: int


class ImportWarningCount(ResponseSchema):
    reason: WarningReason
    count: int


class ImportedItemSummary(ResponseSchema):
    title: str
    author: str
    highlight_count: int


class ImportSummary(ResponseSchema):
    items: list[ImportedItemSummary] = Field(default_factory=list)
    """The items that gain the most highlights."""
    changed_item_count: int = 0
    """Items that are new or gain highlights."""
    has_only_books: bool = True
    skipped: list[SkippedEntries] = Field(default_factory=list)
    warnings: list[ImportWarningCount] = Field(default_factory=list)
    needs_review_choice: bool = False
    practice_highlight_ids: list[UUID] = Field(default_factory=list)
    """The first new highlights in queue order, once the job is done."""


class ImportJobResponse(ResponseSchema):
    id: UUID
    source: ImportSource
    state: ImportState
    file_name: str | None
    fetched_count: int
    """How many highlights a connector has received so far."""
    counts: ImportCounts
    summary: ImportSummary
    review_choice: ReviewChoice | None
    error: str | None
    error_code: ImportErrorCode | None
    detected_source: ImportSource | None
    """The source that the file belongs to, when `errorCode` is "wrong_source"."""
    created_at: ResponseTimestamp


class RecentImportsResponse(ResponseSchema):
    results: list[ImportJobResponse]


class KindleSyncHighlight(RequestSchema):
    text: Note = ""
    """Empty for a note that belongs to no highlight."""
    note: Note = ""
    color: str = Field(default="", max_length=50)
    """Kindle's name of the color, such as "orange"."""
    location: Position | None = None
    page: str = Field(default="", max_length=50)


class KindleSyncBook(RequestSchema):
    title: Title
    author: Title = ""
    highlights: list[KindleSyncHighlight]


class KindleSyncRequest(ConfirmImportRequest):
    sync_id: UUID
    """The same in every request of one sync, whose counts add up and whose cards share a date."""
    status: KindleSyncStatus = "done"
    """Send "syncing" when more requests follow."""
    books: list[KindleSyncBook] = Field(default_factory=list)


class KindleSyncResponse(ResponseSchema):
    status: KindleSyncStatus
    item_count: int
    """New books, over all requests of this sync."""
    highlight_count: int
    """New highlights, over all requests of this sync."""
    updated_at: ResponseTimestamp


class LastKindleSyncResponse(ResponseSchema):
    last_sync: KindleSyncResponse | None
