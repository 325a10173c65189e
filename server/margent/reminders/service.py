"""Sending of the daily reminder."""

import logging
from smtplib import SMTPDataError, SMTPRecipientsRefused

from margent.accounts.models import User
from margent.core.adapters import get_adapters
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.core.email import send_email
from margent.core.errors import ConflictError
from margent.reminders.deliveries import claim_delivery, find_due_user
from margent.reminders.messages import PUSH_TITLE, describe_queue, render_reminder_email
from margent.reminders.models import DeliveryChannel
from margent.reminders.push_sender import PushSender
from margent.review.queue import DailyQueue, get_daily_queue

MIN_PERMANENT_SMTP_CODE = 500

logger = logging.getLogger(__name__)


def list_server_channels() -> list[DeliveryChannel]:
    return ["email"] if get_adapters().push_sender is None else ["email", "push"]


def get_push_sender() -> PushSender:
    push_sender = get_adapters().push_sender
    if push_sender is None:
        raise ConflictError("This server has no push_sender", code="push_unavailable")
    return push_sender


def send_reminder(user_id: str, channel: DeliveryChannel) -> None:
    """Send today's reminder of `user_id` on `channel` if it is due, and commit its delivery row.

    Raises OSError after a temporary failure. The row is then not committed, so the reminder is
    due again at the next beat tick.
    """
    now = get_current_time()
    user = find_due_user(user_id, channel, now)
    if user is None:
        return
    queue = get_daily_queue(user, now)
    is_claimed = claim_delivery(user, queue.local_date, channel, is_skipped=not queue.entries)
    if is_claimed and queue.entries:
        if channel == "push":
            get_push_sender().send(user.id, PUSH_TITLE, describe_queue(queue))
        else:
            _send_reminder_email(user, queue)
    db.session.commit()


def _send_reminder_email(user: User, queue: DailyQueue) -> None:
    try:
        send_email(render_reminder_email(user, queue))
    except OSError as error:
        if not _is_permanent_refusal(error):
            raise
        logger.warning("The SMTP server refused the reminder of user %s", user.id)


def _is_permanent_refusal(error: OSError) -> bool:
    """Return whether `error` concerns only this message, and would recur on a retry."""
    if isinstance(error, SMTPRecipientsRefused):
        return all(code >= MIN_PERMANENT_SMTP_CODE for code, _reply in error.recipients.values())
    return isinstance(error, SMTPDataError) and error.smtp_code >= MIN_PERMANENT_SMTP_CODE
