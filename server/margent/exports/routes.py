"""No route here requires a subscription: a lapsed user can always take their data."""

from collections.abc import Callable, Iterable, Iterator

from flask import Response, stream_with_context
from flask_openapi.types import ResponseDict

from margent.auth.access import create_api_blueprint, create_session_blueprint, get_current_user
from margent.core.responses import create_response
from margent.exports import service
from margent.exports.formats.csv_table import stream_csv
from margent.exports.formats.markdown import stream_markdown
from margent.exports.formats.obsidian import stream_vault
from margent.exports.notion import connection, jobs
from margent.exports.schemas import (
    ExportQuery,
    NotionConnectionRequest,
    NotionExportRequest,
    NotionPageQuery,
    NotionPagesResponse,
    NotionStatusResponse,
)
from margent.exports.scope import ExportedItem, ExportScope
from margent.exports.tasks import enqueue_notion_job

blueprint = create_api_blueprint("exports", tag="Exports")
connection_blueprint = create_session_blueprint("notion_connection", tag="Exports")
BLUEPRINTS = [blueprint, connection_blueprint]


def _describe_file(mimetype: str) -> ResponseDict:
    content = {mimetype: {"schema": {"type": "string", "format": "binary"}}}
    return {200: {"description": "The file, streamed", "content": content}}


@blueprint.get("/exports/csv", responses=_describe_file("text/csv"))
def export_csv(query: ExportQuery) -> Response:
    """Export highlights as CSV"""
    return _stream_file(query, stream_csv, "text/csv", "margent.csv")


@blueprint.get("/exports/markdown", responses=_describe_file("text/markdown"))
def export_markdown(query: ExportQuery) -> Response:
    """Export items and highlights as one Markdown file"""
    return _stream_file(query, stream_markdown, "text/markdown", "margent.md")


@blueprint.get("/exports/obsidian", responses=_describe_file("application/zip"))
def export_obsidian(query: ExportQuery) -> Response:
    """Export items and highlights as a zip of Obsidian notes"""
    return _stream_file(query, stream_vault, "application/zip", "margent.zip")


@blueprint.get("/exports/notion", responses={200: NotionStatusResponse})
def get_notion_status() -> Response:
    """Get the Notion connection and the latest export"""
    return _create_status_response()


@blueprint.post("/exports/notion", responses={202: NotionStatusResponse})
def start_notion_export(body: NotionExportRequest) -> Response:
    """Start an export to Notion

    It adds only what earlier exports to `pageId` have not added.
    """
    user = get_current_user()
    jobs.create_job(user.id, body.page_id, service.resolve_tag_id(user, body.tag_id))
    enqueue_notion_job(user.id)
    return _create_status_response(202)


@blueprint.delete("/exports/notion", responses={200: NotionStatusResponse})
def cancel_notion_export() -> Response:
    """Stop the running export to Notion"""
    jobs.cancel_job(get_current_user().id)
    return _create_status_response()


@connection_blueprint.get("/exports/notion/pages", responses={200: NotionPagesResponse})
def list_notion_pages(query: NotionPageQuery) -> Response:
    """Search the Notion pages that can receive an export"""
    pages = connection.list_parent_pages(get_current_user().id, query.query)
    return create_response(NotionPagesResponse.model_validate({"results": pages}))


@connection_blueprint.put("/exports/notion/connection", responses={200: NotionStatusResponse})
def connect_notion(body: NotionConnectionRequest) -> Response:
    """Store a Notion integration token"""
    connection.create_connection(get_current_user().id, body.token)
    return _create_status_response()


@connection_blueprint.delete("/exports/notion/connection", responses={200: NotionStatusResponse})
def disconnect_notion() -> Response:
    """Delete the Notion integration token"""
    connection.delete_connection(get_current_user().id)
    return _create_status_response()


def _stream_file(
    query: ExportQuery,
    stream_items: Callable[[Iterable[ExportedItem]], Iterator[bytes]],
    mimetype: str,
    file_name: str,
) -> Response:
    user = get_current_user()
    scope = ExportScope(user.id, service.resolve_tag_id(user, query.tag_id))
    response = Response(stream_with_context(stream_items(scope.iterate_items())), mimetype=mimetype)
    response.headers.set("Content-Disposition", "attachment", filename=file_name)
    response.cache_control.no_store = True
    return response


def _create_status_response(status_code: int = 200) -> Response:
    return create_response(service.get_notion_status(get_current_user()), status_code)
