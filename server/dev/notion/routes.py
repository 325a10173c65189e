"""Each token that starts with "ntn_" is valid and has its own workspace."""

from collections import defaultdict

from flask import Blueprint, request
from flask.typing import ResponseReturnValue
from pydantic import ValidationError

from dev.notion.schemas import MAX_ARRAY_LENGTH, AppendBlocksRequest, CreatePageRequest
from dev.notion.workspace import BOT_ID, Json, RequestError, Workspace
from margent.core.rate_limits import limiter

MAX_PAYLOAD_BYTES = 500_000

blueprint = Blueprint("notion", __name__, url_prefix="/dev/notion/v1")
# Margent's own limiter would replace Retry-After with the end of its one-minute window.
limiter.exempt(blueprint)
workspaces_by_token: defaultdict[str, Workspace] = defaultdict(Workspace)


@blueprint.before_request
def enforce_limits() -> None:
    _get_workspace().enforce_rate_limit()
    if "Notion-Version" not in request.headers:
        raise RequestError(400, "missing_version", "The Notion-Version header is required")
    if len(request.get_data()) > MAX_PAYLOAD_BYTES:
        raise RequestError(400, "validation_error", f"The body exceeds {MAX_PAYLOAD_BYTES} bytes")


@blueprint.errorhandler(RequestError)
def handle_request_error(error: RequestError) -> ResponseReturnValue:
    body = {"object": "error", "status": error.status, "code": error.code, "message": str(error)}
    return body, error.status, {"Retry-After": "1"} if error.code == "rate_limited" else {}


@blueprint.errorhandler(ValidationError)
def handle_validation_error(error: ValidationError) -> ResponseReturnValue:
    return handle_request_error(RequestError(400, "validation_error", str(error)))


@blueprint.get("/users/me")
def get_bot() -> Json:
    return {
        "object": "user",
        "id": BOT_ID,
        "type": "bot",
        "bot": {"workspace_name": "Ada’s Notion"},
    }


@blueprint.post("/search")
def search_pages() -> Json:
    body = request.get_json()
    query = body.get("query", "").casefold()
    pages = [page for page in _get_workspace().pages.values() if not page.in_trash]
    results = [page.to_json() for page in pages if query in page.title.casefold()]
    return _paginate_results(results, body.get("start_cursor"))


@blueprint.post("/pages")
def create_page() -> Json:
    return _get_workspace().create_page(CreatePageRequest(**request.get_json())).to_json()


@blueprint.get("/pages/<page_id>")
def get_page(page_id: str) -> Json:
    return _get_workspace().get_page(page_id).to_json()


@blueprint.get("/blocks/<page_id>/children")
def list_blocks(page_id: str) -> Json:
    blocks = _get_workspace().get_page(page_id).blocks
    return _paginate_results(blocks, request.args.get("start_cursor"))


@blueprint.patch("/blocks/<page_id>/children")
def append_blocks(page_id: str) -> Json:
    blocks = _get_workspace().append_blocks(page_id, AppendBlocksRequest(**request.get_json()))
    return _paginate_results(blocks, None)


def _get_workspace() -> Workspace:
    token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    if not token.startswith("ntn_"):
        raise RequestError(401, "unauthorized", "API token is invalid.")
    return workspaces_by_token[token]


def _paginate_results(results: list[Json], cursor: str | None) -> Json:
    start = int(cursor or 0)
    end = start + MAX_ARRAY_LENGTH
    has_more = end < len(results)
    return {
        "object": "list",
        "results": results[start:end],
        "has_more": has_more,
        "next_cursor": str(end) if has_more else None,
    }
