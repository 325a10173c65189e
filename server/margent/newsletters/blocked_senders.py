"""The senders whose mail a user has chosen to drop. The caller commits."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from margent.accounts.models import User
from margent.core.database import db
from margent.core.errors import InvalidInputError, NotFoundError
from margent.newsletters.models import BlockedSender, InboundEmail
from margent.sync.records import lock_user

MAX_BLOCKED_SENDER_COUNT = 1000


def list_blocked_senders(user: User) -> Sequence[BlockedSender]:
    statement = select(BlockedSender).filter_by(user_id=user.id).order_by(BlockedSender.address)
    return db.session.scalars(statement).all()


def find_blocked_sender(user: User, address: str) -> BlockedSender | None:
    return db.session.scalar(select(BlockedSender).filter_by(user_id=user.id, address=address))


def block_sender(user: User, address: str) -> BlockedSender:
    """Drop held and future mail from `address`. Items that are already in the library stay."""
    lock_user(user.id)
    if blocked_sender := find_blocked_sender(user, address):
        return blocked_sender
    if len(list_blocked_senders(user)) >= MAX_BLOCKED_SENDER_COUNT:
        raise InvalidInputError(f"At most {MAX_BLOCKED_SENDER_COUNT:,} senders can be blocked")

    db.session.execute(
        delete(InboundEmail)
        .filter_by(user_id=user.id, sender_address=address)
        .where(InboundEmail.raw_message.is_not(None))
    )
    blocked_sender = BlockedSender(user_id=user.id, address=address)
    db.session.add(blocked_sender)
    return blocked_sender


def unblock_sender(user: User, blocked_sender_id: UUID) -> None:
    blocked_sender = db.session.get(BlockedSender, blocked_sender_id)
    if blocked_sender is None or blocked_sender.user_id != user.id:
        raise NotFoundError(f"No blocked sender has id {blocked_sender_id}")
    db.session.delete(blocked_sender)
