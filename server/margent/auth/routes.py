from flask import Response
from flask_limiter.util import get_remote_address

from margent.accounts.models import User
from margent.accounts.schemas import UserResponse
from margent.accounts.service import get_or_create_user
from margent.auth.access import create_public_blueprint, create_session_blueprint, get_bearer_token
from margent.auth.apple_authorizations import fetch_refresh_token, store_refresh_token
from margent.auth.codes import consume_code, create_code
from margent.auth.identities import get_or_link_user
from margent.auth.identity_tokens import verify_apple_token, verify_google_token
from margent.auth.schemas import (
    AppleTokenRequest,
    CodeRequest,
    IdentityTokenRequest,
    SessionResponse,
    VerifyRequest,
)
from margent.auth.sessions import create_session_token, revoke_session
from margent.auth.tasks import send_code_email
from margent.core.rate_limits import limiter
from margent.core.responses import create_empty_response, create_response
from margent.core.task_queue import EMAIL_QUEUE

CODES_PER_EMAIL_LIMIT = "10 per hour"
CODES_PER_ADDRESS_LIMIT = "200 per hour"
ATTEMPTS_PER_ADDRESS_LIMIT = "1000 per hour"

public_blueprint = create_public_blueprint("auth", tag="Authentication")
session_blueprint = create_session_blueprint("sessions", tag="Authentication")
BLUEPRINTS = [public_blueprint, session_blueprint]


@public_blueprint.post("/auth/code", responses={204: None})
@limiter.limit(CODES_PER_ADDRESS_LIMIT, key_func=get_remote_address)
def request_code(body: CodeRequest) -> Response:
    """Email a six-digit sign-in code"""
    with limiter.limit(CODES_PER_EMAIL_LIMIT, key_func=lambda: body.email):
        code = create_code(body.email)
    # argsrepr keeps the code out of the worker's log.
    send_code_email.apply_async(  # type: ignore[call-arg]  # The type stubs lack `argsrepr`.
        (body.email, code), queue=EMAIL_QUEUE, argsrepr="(redacted)"
    )
    return create_empty_response()


@public_blueprint.post("/auth/verify", responses={200: SessionResponse})
@limiter.limit(ATTEMPTS_PER_ADDRESS_LIMIT, key_func=get_remote_address)
def verify_code(body: VerifyRequest) -> Response:
    """Exchange a sign-in code for a session, creating the account on first use"""
    consume_code(body.email, body.code)
    return create_session_response(get_or_create_user(body.email, body.timezone))


@public_blueprint.post("/auth/apple", responses={200: SessionResponse})
@limiter.limit(ATTEMPTS_PER_ADDRESS_LIMIT, key_func=get_remote_address)
def sign_in_with_apple(body: AppleTokenRequest) -> Response:
    """Exchange an Apple identity token for a session, creating the account on first use"""
    identity = verify_apple_token(body.identity_token, body.nonce)
    refresh_token = fetch_refresh_token(body.authorization_code)
    user = get_or_link_user(identity, body.timezone)
    store_refresh_token(user, identity.subject, refresh_token)
    return create_session_response(user)


@public_blueprint.post("/auth/google", responses={200: SessionResponse})
@limiter.limit(ATTEMPTS_PER_ADDRESS_LIMIT, key_func=get_remote_address)
def sign_in_with_google(body: IdentityTokenRequest) -> Response:
    """Exchange a Google identity token for a session, creating the account on first use"""
    identity = verify_google_token(body.identity_token, body.nonce)
    return create_session_response(get_or_link_user(identity, body.timezone))


@session_blueprint.delete("/auth/session", responses={204: None})
def delete_session() -> Response:
    """Sign out"""
    revoke_session(get_bearer_token())
    return create_empty_response()


def create_session_response(user: User) -> Response:
    session_token = create_session_token(user)
    return create_response(
        SessionResponse(session_token=session_token, user=UserResponse.model_validate(user))
    )
