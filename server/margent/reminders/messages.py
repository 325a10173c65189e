"""The wording of reminders. src/i18n/en/reminders.json has the same for local notifications."""

from flask import render_template

from margent.accounts.models import User
from margent.core.email import OutgoingEmail
from margent.core.settings import get_settings
from margent.reminders.unsubscribe import create_unsubscribe_url
from margent.review.queue import DailyQueue

PUSH_TITLE = "Your daily review is ready"


def describe_queue(queue: DailyQueue) -> str:
    noun = "highlight" if queue.remaining_count == 1 else "highlights"
    return f"{queue.remaining_count} {noun} to review today"


def render_reminder_email(user: User, queue: DailyQueue) -> OutgoingEmail:
    settings = get_settings()
    subject = describe_queue(queue)
    unsubscribe_url = create_unsubscribe_url(user)
    context = {
        "subject": subject,
        "date_label": f"{queue.local_date:%A, %B} {queue.local_date.day}",
        "entries": queue.entries,
        "web_review_url": f"{settings.web_url}/#review",
        "app_review_url": f"{settings.api_url}/reminders/open-app",
        "unsubscribe_url": unsubscribe_url,
    }
    return OutgoingEmail(
        recipient=user.email,
        subject=subject,
        text=render_template("reminder.txt", **context),
        html=render_template("reminder.html", **context),
        headers={
            "List-Unsubscribe": f"<{unsubscribe_url}>",
            "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
            "Auto-Submitted": "auto-generated",
        },
    )
