from datetime import timedelta

import click
from flask import Response
from pydantic import Field

from margent.accounts.schemas import UserResponse
from margent.auth.access import create_public_blueprint, create_session_blueprint, get_current_user
from margent.billing.service import apply_apple_notification, grant_subscription, redeem_receipt
from margent.core.errors import NotFoundError
from margent.core.responses import create_empty_response, create_response
from margent.core.schemas import RequestSchema

blueprint = create_session_blueprint("billing", tag="Billing")
store_blueprint = create_public_blueprint("app_store", tag="Billing")
BLUEPRINTS = [blueprint, store_blueprint]


class ReceiptRequest(RequestSchema):
    store: str = Field(max_length=50)
    """`apple` or `google`."""
    receipt: str = Field(min_length=1, max_length=20_000)
    """Apple's signed transaction or Google Play's purchase token."""


class AppleNotificationRequest(RequestSchema):
    signed_payload: str = Field(min_length=1, max_length=100_000)


@blueprint.post("/billing/receipt", responses={200: UserResponse})
def submit_receipt(body: ReceiptRequest) -> Response:
    """Validate the receipt of a purchase or renewal, and extend the subscription"""
    user = get_current_user()
    redeem_receipt(user, body.store, body.receipt)
    return create_response(UserResponse.model_validate(user))


@store_blueprint.post("/app-store/notifications", responses={204: None})
def receive_apple_notification(body: AppleNotificationRequest) -> Response:
    """Receive a refund, revocation or renewal from App Store Server Notifications version 2"""
    apply_apple_notification(body.signed_payload)
    return create_empty_response()


@blueprint.cli.command("grant")
@click.argument("email")
@click.option("--days", "day_count", type=click.IntRange(1, 36_500), required=True)
def run_grant_command(email: str, day_count: int) -> None:
    """Extend the subscription of the account EMAIL without a purchase."""
    try:
        user = grant_subscription(email, timedelta(days=day_count))
    except NotFoundError as error:
        raise click.ClickException(error.message) from error
    click.echo(f"{user.email} is subscribed until {user.subscription_expires_at:%Y-%m-%d}.")
