from flask import Response

from margent.auth.access import create_api_blueprint, get_current_user
from margent.core.database import db
from margent.core.responses import create_empty_response, create_response
from margent.library.api_schemas import RecordPath
from margent.newsletters.blocked_senders import block_sender, list_blocked_senders, unblock_sender
from margent.newsletters.receiver import receive_mail
from margent.newsletters.schemas import (
    BlockedSenderResponse,
    BlockSenderRequest,
    NewsletterInboxResponse,
)
from margent.newsletters.service import count_held_emails

blueprint = create_api_blueprint("newsletters", tag="Newsletters")
blueprint.cli.add_command(receive_mail)
BLUEPRINTS = [blueprint]


@blueprint.get("/newsletter-inbox", responses={200: NewsletterInboxResponse})
def get_newsletter_inbox() -> Response:
    """Get the number of held newsletters and the blocked senders"""
    user = get_current_user()
    inbox = {"held_count": count_held_emails(user), "blocked_senders": list_blocked_senders(user)}
    return create_response(NewsletterInboxResponse.model_validate(inbox))


@blueprint.post("/blocked-senders", responses={200: BlockedSenderResponse})
def create_blocked_sender(body: BlockSenderRequest) -> Response:
    """Block a sender"""
    blocked_sender = block_sender(get_current_user(), body.address)
    db.session.commit()
    return create_response(BlockedSenderResponse.model_validate(blocked_sender))


@blueprint.delete("/blocked-senders/<uuid:id>", responses={204: None})
def delete_blocked_sender(path: RecordPath) -> Response:
    """Unblock a sender"""
    unblock_sender(get_current_user(), path.id)
    db.session.commit()
    return create_empty_response()
