from uuid import UUID

from flask import Response

from margent.accounts.deletion import close_account
from margent.accounts.models import SubscriptionStatus
from margent.auth.access import create_api_blueprint, create_session_blueprint, get_current_user
from margent.auth.tasks import enqueue_apple_revocations
from margent.core.responses import create_empty_response, create_response
from margent.core.schemas import ResponseSchema, ResponseTimestamp
from margent.core.task_queue import enqueue_task

profile_blueprint = create_api_blueprint("profile", tag="Account")
account_blueprint = create_session_blueprint("account", tag="Account")
BLUEPRINTS = [profile_blueprint, account_blueprint]


class ProfileResponse(ResponseSchema):
    id: UUID
    email: str
    subscription_status: SubscriptionStatus
    trial_ends_at: ResponseTimestamp
    subscription_expires_at: ResponseTimestamp | None
    daily_card_count: int
    timezone: str


@profile_blueprint.get("/profile", responses={200: ProfileResponse})
def get_profile() -> Response:
    """Get the account to which the token belongs"""
    return create_response(ProfileResponse.model_validate(get_current_user()))


@account_blueprint.delete("/account", responses={204: None})
def delete_account() -> Response:
    """Delete the account

    All sessions and personal tokens end at once. Rows and files are purged a day later.
    """
    close_account(get_current_user())
    enqueue_task(enqueue_apple_revocations)
    return create_empty_response()
