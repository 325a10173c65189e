from flask import Response

from margent.accounts.entitlements import require_entitlement
from margent.auth.access import create_api_blueprint, get_current_user
from margent.core.rate_limits import limiter
from margent.core.responses import create_response
from margent.search.ask.answers import answer_question
from margent.search.ask.text_generator import get_text_generator
from margent.search.schemas import (
    AskCapabilitiesResponse,
    AskRequest,
    AskResponse,
    CleanupResponse,
    HighlightTextRequest,
    SearchQuery,
    SearchResponse,
    TagSuggestionsResponse,
    TopicsResponse,
)
from margent.search.service import search_library
from margent.search.tag_suggestions import list_tag_suggestions

EXPENSIVE_REQUEST_LIMIT = "60 per minute"

blueprint = create_api_blueprint("search", tag="Search")
BLUEPRINTS = [blueprint]


@blueprint.get("/search", responses={200: SearchResponse})
def get_search_results(query: SearchQuery) -> Response:
    """Find highlights and items by keyword or by meaning, best first"""
    return create_response(search_library(get_current_user(), query))


@blueprint.post("/ask", responses={200: AskResponse})
@limiter.limit(EXPENSIVE_REQUEST_LIMIT)
def ask_question(body: AskRequest) -> Response:
    """Answer a question from the library, with citations"""
    user = get_current_user()
    require_entitlement(user)
    return create_response(answer_question(user, body.question, body.item_id))


@blueprint.get("/ask/capabilities", responses={200: AskCapabilitiesResponse})
def get_ask_capabilities() -> Response:
    """Report whether this server writes answers or only quotes passages"""
    return create_response(AskCapabilitiesResponse(can_generate=get_text_generator() is not None))


@blueprint.get("/topics", responses={200: TopicsResponse})
@limiter.limit(EXPENSIVE_REQUEST_LIMIT)
def list_topics() -> Response:
    """List clusters of related highlights and items"""
    # Imported on first use, because importing scikit-learn takes about a second.
    from margent.search.topics import discover_topics

    user = get_current_user()
    require_entitlement(user)
    return create_response(discover_topics(user))


@blueprint.post("/cleanup", responses={200: CleanupResponse})
def suggest_cleanup(body: HighlightTextRequest) -> Response:
    """Suggest repairs to the text of a highlight, without storing them"""
    # Imported on first use, because importing wordfreq is slow.
    from margent.search.cleanup import clean_text, compare_texts

    require_entitlement(get_current_user())
    cleaned_text = clean_text(body.text)
    segments = compare_texts(body.text, cleaned_text)
    return create_response(CleanupResponse(text=cleaned_text, segments=segments))


@blueprint.post("/tag-suggestions", responses={200: TagSuggestionsResponse})
def suggest_tags(body: HighlightTextRequest) -> Response:
    """Suggest tags for the text of a highlight, the user's own tags first"""
    user = get_current_user()
    require_entitlement(user)
    suggestions = list_tag_suggestions(user, body.text)
    return create_response(TagSuggestionsResponse(suggestions=suggestions))
