from flask import Response

from margent.auth.access import create_api_blueprint, get_current_user
from margent.core.responses import create_empty_response, create_response
from margent.library import commands, highlights, items, queries, tags
from margent.library.api_schemas import (
    CreateHighlightRequest,
    CreateItemRequest,
    HighlightPage,
    HighlightQuery,
    ItemPage,
    ItemQuery,
    ItemTextQuery,
    ItemTextResponse,
    RecordPath,
    RecordQuery,
    TagPage,
)
from margent.library.models import Highlight, Item, Tag
from margent.library.schemas import (
    HighlightResponse,
    HighlightUpdate,
    ItemResponse,
    ItemUpdate,
    TagCreate,
    TagResponse,
    TagUpdate,
)

item_blueprint = create_api_blueprint("items", tag="Items")
highlight_blueprint = create_api_blueprint("highlights", tag="Highlights")
tag_blueprint = create_api_blueprint("tags", tag="Tags")
BLUEPRINTS = [item_blueprint, highlight_blueprint, tag_blueprint]


@item_blueprint.get("/items", responses={200: ItemPage})
def list_items(query: ItemQuery) -> Response:
    """List items, newest first"""
    return create_response(ItemPage.model_validate(queries.select_items(get_current_user(), query)))


@item_blueprint.post("/items", responses={200: ItemResponse, 201: ItemResponse})
def create_item(body: CreateItemRequest) -> Response:
    """Save a URL or a book

    A URL that is already saved returns its item with status 200, restored from Trash if needed.
    """
    item, is_new = commands.save_item(get_current_user(), body)
    return create_response(ItemResponse.model_validate(item), 201 if is_new else 200)


@item_blueprint.get("/items/<uuid:id>", responses={200: ItemResponse})
def get_item(path: RecordPath) -> Response:
    """Get an item"""
    item = queries.resolve_record(Item, get_current_user(), path.id)
    return create_response(ItemResponse.model_validate(item))


@item_blueprint.get("/items/<uuid:id>/text", responses={200: ItemTextResponse})
def get_item_text(path: RecordPath, query: ItemTextQuery) -> Response:
    """Get a part of the plain text of an article, transcript or file"""
    item = queries.resolve_record(Item, get_current_user(), path.id)
    return create_response(queries.select_item_text(item, query))


@item_blueprint.patch("/items/<uuid:id>", responses={200: ItemResponse})
def update_item(path: RecordPath, body: ItemUpdate) -> Response:
    """Edit or restore an item"""
    item = commands.edit_record(Item, get_current_user(), path.id, body, items.update_item)
    return create_response(ItemResponse.model_validate(item))


@item_blueprint.delete("/items/<uuid:id>", responses={204: None})
def delete_item(path: RecordPath) -> Response:
    """Move an item and its highlights to Trash"""
    commands.move_to_trash(Item, get_current_user(), path.id)
    return create_empty_response()


@highlight_blueprint.get("/highlights", responses={200: HighlightPage})
def list_highlights(query: HighlightQuery) -> Response:
    """List highlights, newest first"""
    page = queries.select_highlights(get_current_user(), query)
    return create_response(HighlightPage.model_validate(page))


@highlight_blueprint.post("/highlights", responses={200: HighlightResponse, 201: HighlightResponse})
def create_highlight(body: CreateHighlightRequest) -> Response:
    """Create a highlight, which is due for review on the next day"""
    highlight, is_new = commands.save_highlight(get_current_user(), body)
    return create_response(HighlightResponse.model_validate(highlight), 201 if is_new else 200)


@highlight_blueprint.get("/highlights/<uuid:id>", responses={200: HighlightResponse})
def get_highlight(path: RecordPath) -> Response:
    """Get a highlight"""
    highlight = queries.resolve_record(Highlight, get_current_user(), path.id)
    return create_response(HighlightResponse.model_validate(highlight))


@highlight_blueprint.patch("/highlights/<uuid:id>", responses={200: HighlightResponse})
def update_highlight(path: RecordPath, body: HighlightUpdate) -> Response:
    """Edit or restore a highlight"""
    user = get_current_user()
    highlight = commands.edit_record(Highlight, user, path.id, body, highlights.update_highlight)
    return create_response(HighlightResponse.model_validate(highlight))


@highlight_blueprint.delete("/highlights/<uuid:id>", responses={204: None})
def delete_highlight(path: RecordPath) -> Response:
    """Move a highlight to Trash"""
    commands.move_to_trash(Highlight, get_current_user(), path.id)
    return create_empty_response()


@tag_blueprint.get("/tags", responses={200: TagPage})
def list_tags(query: RecordQuery) -> Response:
    """List tags, newest first"""
    return create_response(TagPage.model_validate(queries.select_tags(get_current_user(), query)))


@tag_blueprint.post("/tags", responses={200: TagResponse, 201: TagResponse})
def create_tag(body: TagCreate) -> Response:
    """Create a tag

    A name that exists, in any letter case, returns its tag with status 200.
    """
    tag, is_new = commands.save_tag(get_current_user(), body)
    return create_response(TagResponse.model_validate(tag), 201 if is_new else 200)


@tag_blueprint.get("/tags/<uuid:id>", responses={200: TagResponse})
def get_tag(path: RecordPath) -> Response:
    """Get a tag"""
    tag = queries.resolve_record(Tag, get_current_user(), path.id)
    return create_response(TagResponse.model_validate(tag))


@tag_blueprint.patch("/tags/<uuid:id>", responses={200: TagResponse})
def update_tag(path: RecordPath, body: TagUpdate) -> Response:
    """Rename or restore a tag

    Renaming it to the name of another tag merges it into that tag, which is returned.
    """
    tag = commands.edit_record(Tag, get_current_user(), path.id, body, tags.update_tag)
    return create_response(TagResponse.model_validate(tag))


@tag_blueprint.delete("/tags/<uuid:id>", responses={204: None})
def delete_tag(path: RecordPath) -> Response:
    """Delete a tag"""
    commands.move_to_trash(Tag, get_current_user(), path.id)
    return create_empty_response()
