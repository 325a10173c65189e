"""Blueprints by who may call their routes. Authentication runs before request validation."""

from typing import Any, cast

from flask import g, request
from flask_openapi import APIBlueprint, Tag
from pydantic.alias_generators import to_camel

from margent.accounts.models import User
from margent.auth.sessions import authenticate_session
from margent.core.errors import ForbiddenError, UnauthorizedError
from margent.core.schemas import ErrorResponse
from margent.tokens.service import authenticate_personal_token, is_personal_token

SECURITY_SCHEMES: dict[str, Any] = {
    "sessionToken": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"},
    "personalToken": {"type": "http", "scheme": "bearer"},
}


def create_public_blueprint(name: str, tag: str) -> APIBlueprint:
    """Routes that need no token."""
    return _create_blueprint(name, tag, scheme_names=[])


def create_session_blueprint(name: str, tag: str) -> APIBlueprint:
    """Routes that only the app may call."""
    blueprint = _create_blueprint(name, tag, ["sessionToken"])
    blueprint.before_request(lambda: _authenticate_request(accepts_personal_token=False))
    return blueprint


def create_api_blueprint(name: str, tag: str) -> APIBlueprint:
    """Routes that accept a session token or a personal token."""
    blueprint = _create_blueprint(name, tag, ["sessionToken", "personalToken"])
    blueprint.before_request(lambda: _authenticate_request(accepts_personal_token=True))
    return blueprint


def get_current_user() -> User:
    return cast(User, g.user)


def get_bearer_token() -> str:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError("The Authorization header must be 'Bearer <token>'")
    return authorization.token


def _create_blueprint(name: str, tag: str, scheme_names: list[str]) -> APIBlueprint:
    return APIBlueprint(
        name,
        __name__,
        abp_tags=[Tag(name=tag)],
        abp_security=[{scheme_name: []} for scheme_name in scheme_names],
        abp_responses={422: ErrorResponse, "default": ErrorResponse},
        operation_id_callback=lambda name, path, method: to_camel(name),
    )


def _authenticate_request(*, accepts_personal_token: bool) -> None:
    if request.method == "OPTIONS":  # A CORS preflight request carries no credentials.
        return
    token = get_bearer_token()
    if not is_personal_token(token):
        g.user = authenticate_session(token).user
        return
    g.user = authenticate_personal_token(token)
    if not accepts_personal_token:
        raise ForbiddenError(f"{request.path} needs a session token, not a personal token")
