from flask import make_response, redirect, render_template, request
from werkzeug import Response

from margent.accounts.models import User
from margent.auth.access import create_public_blueprint, create_session_blueprint, get_current_user
from margent.core.responses import create_empty_response, create_response
from margent.reminders.schemas import DeviceRequest, ReminderConfigResponse
from margent.reminders.service import get_push_sender, list_server_channels
from margent.reminders.unsubscribe import find_token_user, is_subscribed, unsubscribe_user

APP_REVIEW_URL = "margent://review"

session_blueprint = create_session_blueprint("reminders", tag="Reminders")
# The targets of the links in an email are pages, so the OpenAPI document omits them.
email_blueprint = create_public_blueprint("reminder_email", tag="Reminders")
BLUEPRINTS = [session_blueprint, email_blueprint]


@session_blueprint.get("/reminders/config", responses={200: ReminderConfigResponse})
def get_reminder_config() -> Response:
    """Get how push reminders reach a phone"""
    has_push = "push" in list_server_channels()
    return create_response(ReminderConfigResponse(push_mode="server" if has_push else "local"))


@session_blueprint.post("/devices", responses={204: None})
def register_device(body: DeviceRequest) -> Response:
    """Register a phone for push reminders"""
    get_push_sender().register_device(get_current_user().id, body.token)
    return create_empty_response()


@email_blueprint.get("/reminders/open-app", doc_ui=False)
def redirect_to_app() -> Response:
    """Redirect to APP_REVIEW_URL, because mail clients remove links with a custom scheme."""
    return redirect(APP_REVIEW_URL)


@email_blueprint.get("/reminders/unsubscribe", doc_ui=False)
def get_unsubscribe_page() -> Response:
    """Ask for confirmation, because mail scanners follow every link."""
    return _render_unsubscribe_page(find_token_user(request.args.get("token", "")))


@email_blueprint.post("/reminders/unsubscribe", doc_ui=False)
def stop_reminder_email() -> Response:
    user = find_token_user(request.args.get("token", ""))
    if user is not None:
        unsubscribe_user(user.id)
    return _render_unsubscribe_page(user)


def _render_unsubscribe_page(user: User | None) -> Response:
    if user is None:
        return make_response(render_template("unsubscribe.html", state="invalid"), 404)
    state = "subscribed" if is_subscribed(user) else "unsubscribed"
    return make_response(render_template("unsubscribe.html", state=state))
