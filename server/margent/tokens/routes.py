from flask import Response

from margent.auth.access import create_session_blueprint, get_current_user
from margent.core.pagination import PageQuery
from margent.core.responses import create_empty_response, create_response
from margent.library.api_schemas import RecordPath
from margent.tokens.schemas import NewTokenResponse, TokenCreate, TokenPage, TokenResponse
from margent.tokens.service import create_personal_token, revoke_personal_token, select_tokens

blueprint = create_session_blueprint("tokens", tag="Personal tokens")
BLUEPRINTS = [blueprint]


@blueprint.get("/tokens", responses={200: TokenPage})
def list_tokens(query: PageQuery) -> Response:
    """List personal tokens, newest first"""
    return create_response(TokenPage.model_validate(select_tokens(get_current_user(), query)))


@blueprint.post("/tokens", responses={201: NewTokenResponse})
def create_token(body: TokenCreate) -> Response:
    """Create a personal token"""
    token, secret = create_personal_token(get_current_user(), body.name)
    fields = dict(TokenResponse.model_validate(token))
    return create_response(NewTokenResponse(**fields, secret=secret), 201)


@blueprint.delete("/tokens/<uuid:id>", responses={204: None})
def revoke_token(path: RecordPath) -> Response:
    """Revoke a personal token"""
    revoke_personal_token(get_current_user(), path.id)
    return create_empty_response()
