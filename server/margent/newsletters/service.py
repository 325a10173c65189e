"""Stores received mail, and later turns it into items. Each function commits."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from margent.accounts.models import User
from margent.content.service import store_content
from margent.content.text import normalize_line
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.library.items import create_item
from margent.library.schemas import ItemCreate
from margent.newsletters.blocked_senders import find_blocked_sender
from margent.newsletters.message import identify_message, parse_message
from margent.newsletters.models import InboundEmail
from margent.sync.records import Edit, lock_user, update_record

RETENTION_PERIOD = timedelta(days=30)


def store_email(raw_message: bytes, envelope_sender: str, recipients: Sequence[str]) -> list[UUID]:
    """Store the message for each recipient who exists and accepts it, and return their ids."""
    identity = identify_message(raw_message, envelope_sender)
    addresses = map(_normalize_recipient, recipients)
    users = db.session.scalars(select(User).where(User.inbox_address.in_(list(addresses)))).all()
    user_ids = [user.id for user in users if not find_blocked_sender(user, identity.sender_address)]
    for user_id in user_ids:
        statement = insert(InboundEmail).values(
            user_id=user_id,
            message_hash=identity.hash,
            sender_address=identity.sender_address,
            raw_message=raw_message,
        )
        db.session.execute(statement.on_conflict_do_nothing())
    db.session.commit()
    return user_ids


def list_deliverable_emails(user_id: UUID | None = None) -> list[UUID]:
    """Return the ids of the stored emails of `user_id`, or of all users, that need not be held."""
    statement = select(InboundEmail.id, User).join(User, User.id == InboundEmail.user_id)
    if user_id is not None:
        statement = statement.where(User.id == user_id)
    rows = db.session.execute(statement.where(_is_pending()).order_by(InboundEmail.received_at))
    return [email_id for email_id, user in rows if user.subscription_status != "lapsed"]


def convert_email_to_item(email_id: UUID) -> None:
    """Do nothing if the email is already an item or must be held."""
    email = db.session.get(InboundEmail, email_id)
    if email is None or email.raw_message is None:
        return
    content = parse_message(email.raw_message)

    user = lock_user(email.user_id)
    is_pending = db.session.scalar(select(_is_pending()).where(InboundEmail.id == email_id))
    if is_pending and user.subscription_status != "lapsed":
        item = create_item(user, uuid4(), ItemCreate(type="newsletter"), Edit(email.received_at))
        update_record(item, {"sender_address": email.sender_address or None})
        store_content(item, content)
        email.raw_message = None
    db.session.commit()


def count_held_emails(user: User) -> int:
    if user.subscription_status != "lapsed":
        return 0
    statement = select(func.count()).where(InboundEmail.user_id == user.id, _is_pending())
    return db.session.execute(statement).scalar_one()


def delete_expired_emails() -> None:
    cutoff = get_current_time() - RETENTION_PERIOD
    db.session.execute(delete(InboundEmail).where(InboundEmail.received_at <= cutoff))
    db.session.commit()


def _is_pending() -> ColumnElement[bool]:
    cutoff = get_current_time() - RETENTION_PERIOD
    return InboundEmail.raw_message.is_not(None) & (InboundEmail.received_at > cutoff)


def _normalize_recipient(address: str) -> str:
    """Ignore case and a "+label" suffix."""
    local_part, _, domain = normalize_line(address).lower().rpartition("@")
    return f"{local_part.partition('+')[0]}@{domain}"
