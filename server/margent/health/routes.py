from typing import Literal, cast

from flask import Response, current_app, jsonify
from flask_openapi import OpenAPI
from sqlalchemy import select

from margent.auth.access import create_public_blueprint
from margent.core.database import db
from margent.core.rate_limits import limiter
from margent.core.responses import create_response
from margent.core.schemas import ResponseSchema
from margent.core.settings import get_settings

blueprint = create_public_blueprint("health", tag="Service")
BLUEPRINTS = [blueprint]


class HealthResponse(ResponseSchema):
    status: Literal["ok"]


class ConfigurationResponse(ResponseSchema):
    """A field is null if the operator has not configured it."""

    apple_client_id: str | None
    google_android_client_id: str | None
    google_ios_client_id: str | None
    google_web_client_id: str | None
    terms_url: str | None
    privacy_url: str | None
    contact_email: str | None
    mcp_url: str | None


@blueprint.get("/health", responses={200: HealthResponse})
@limiter.exempt
def check_health() -> Response:
    """Check that the server reaches its database"""
    db.session.execute(select(1))
    return create_response(HealthResponse(status="ok"))


@blueprint.get("/configuration", responses={200: ConfigurationResponse})
def get_configuration() -> Response:
    """Get the sign-in providers and public addresses of this deployment"""
    settings = get_settings()
    values = settings.auth.model_dump() | settings.links.model_dump()
    return create_response(ConfigurationResponse.model_validate(values))


@blueprint.get("/openapi.json", doc_ui=False)
def get_openapi_document() -> Response:
    return jsonify(cast(OpenAPI, current_app).api_doc)
