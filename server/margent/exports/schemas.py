from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from margent.core.schemas import RequestSchema, ResponseSchema, ResponseTimestamp
from margent.exports.models import NotionErrorCode, NotionJobState


class ExportQuery(RequestSchema):
    tag_id: UUID | None = None
    """Limits the export to highlights with this tag, and to items with it and their highlights."""


class NotionExportRequest(ExportQuery):
    page_id: UUID
    """The Notion page under which each item gets a page."""


class NotionConnectionRequest(RequestSchema):
    token: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=1000, pattern=r"^[!-~]+$")
    ] = Field(repr=False)
    """The secret of a Notion integration that may read and insert content."""


class NotionPageQuery(RequestSchema):
    query: str = Field(default="", max_length=200)


class NotionPageResponse(ResponseSchema):
    id: str
    title: str


class NotionPagesResponse(ResponseSchema):
    results: list[NotionPageResponse]


class NotionConnectionResponse(ResponseSchema):
    workspace_name: str


class NotionJobResponse(ResponseSchema):
    id: UUID
    state: NotionJobState
    error_code: NotionErrorCode | None
    parent_page_id: str
    parent_page_title: str
    parent_page_url: str
    item_count: int
    finished_item_count: int
    added_block_count: int
    """Highlights, notes and lines of details that the job added."""
    added_highlight_count: int
    updated_at: ResponseTimestamp


class NotionStatusResponse(ResponseSchema):
    connection: NotionConnectionResponse | None
    job: NotionJobResponse | None
    """The latest export."""
