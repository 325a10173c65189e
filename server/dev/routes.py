"""Routes that only the development server has."""

from flask import Blueprint, Response, jsonify, request

from dev.mailbox import Mailbox
from dev.seed import AccountPreset, create_sample_account
from margent.auth.routes import create_session_response
from margent.core.rate_limits import limiter
from margent.core.schemas import RequestSchema
from margent.core.settings import get_settings

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


class SampleAccountRequest(RequestSchema):
    email: str
    preset: AccountPreset = "empty"
    timezone: str = "UTC"


@blueprint.get("/emails")
@limiter.exempt
def list_emails() -> Response:
    settings = get_settings()
    emails = Mailbox(settings.redis_url, settings.redis_key_prefix).list_emails(request.args["to"])
    return jsonify([email.model_dump() for email in emails])


@blueprint.post("/accounts")
@limiter.exempt
def create_account() -> Response:
    """Create an account from a preset unless it exists, and return a new session for it."""
    body = SampleAccountRequest.model_validate(request.json)
    user = create_sample_account(body.email, body.preset, body.timezone)
    return create_session_response(user)
