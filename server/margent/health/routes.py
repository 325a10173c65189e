from typing import Literal, cast

from flask import Response, current_app, jsonify
from flask_openapi import OpenAPI
from sqlalchemy import select

from margent.auth.access import create_public_blueprint
from margent.core.database import db
from margent.core.rate_limits import limiter
from margent.core.responses import create_response
from margent.core.schemas import ResponseSchema

blueprint = create_public_blueprint("health", tag="Service")
BLUEPRINTS = [blueprint]


class HealthResponse(ResponseSchema):
    status: Literal["ok"]


@blueprint.get("/health", responses={200: HealthResponse})
@limiter.exempt
def check_health() -> Response:
    """Check that the server reaches its database"""
    db.session.execute(select(1))
    return create_response(HealthResponse(status="ok"))


@blueprint.get("/openapi.json", doc_ui=False)
def get_openapi_document() -> Response:
    return jsonify(cast(OpenAPI, current_app).api_doc)
