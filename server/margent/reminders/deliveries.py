"""Which reminders are due, and the delivery rows that limit them to one a day."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import Date, Select, Text, cast, column, delete, exists, func, select, values
from sqlalchemy.dialects.postgresql import insert

from margent.accounts.models import User
from margent.core.database import db
from margent.reminders.models import DeliveryChannel, ReminderDelivery


def list_due_user_ids(channel: DeliveryChannel, now: datetime) -> Sequence[str]:
    """Return the users whose `review_time` has passed today with no delivery on `channel`."""
    timezones = db.session.scalars(select(User.timezone).distinct()).all()
    if not timezones:
        return []
    # One array is several times faster to load than one row per user.
    user_ids = func.array_agg(cast(User.id, Text))
    statement = _select_due_users(channel, now, timezones).with_only_columns(user_ids)
    return db.session.scalar(statement) or []


def find_due_user(user_id: str, channel: DeliveryChannel, now: datetime) -> User | None:
    """Return the user with `user_id` if `list_due_user_ids` would still list it at `now`."""
    timezone = db.session.scalar(select(User.timezone).where(User.id == user_id))
    if timezone is None:
        return None
    return db.session.scalar(_select_due_users(channel, now, [timezone]).where(User.id == user_id))


def claim_delivery(
    user: User, local_date: date, channel: DeliveryChannel, *, is_skipped: bool
) -> bool:
    """Write the delivery row, and return False if it already records a sent reminder.

    A concurrent claim waits until this transaction ends, and succeeds only after a rollback.
    """
    fields = {"skipped_review_time": user.review_time if is_skipped else None}
    statement = (
        insert(ReminderDelivery)
        .values(user_id=user.id, local_date=local_date, channel=channel, **fields)
        .on_conflict_do_update(
            index_elements=["user_id", "local_date", "channel"],
            set_=fields,
            where=ReminderDelivery.skipped_review_time.is_not(None),
        )
        .returning(ReminderDelivery.user_id)
    )
    return db.session.scalar(statement) is not None


def delete_expired_deliveries(now: datetime) -> None:
    """Delete the rows whose `local_date` has ended in every time zone."""
    min_local_date = now.date() - timedelta(days=1)
    db.session.execute(delete(ReminderDelivery).where(ReminderDelivery.local_date < min_local_date))
    db.session.commit()


def _select_due_users(
    channel: DeliveryChannel, now: datetime, timezones: Sequence[str]
) -> Select[User]:
    # zoneinfo validated User.timezone, so it also converts `now`. PostgreSQL has its own time zone
    # database, in which one unknown name would fail the statement for all users.
    local_times = {name: now.astimezone(ZoneInfo(name)) for name in timezones}
    clocks = values(
        column("timezone", Text), column("date", Date), column("time", Text), name="clocks"
    ).data([(name, time.date(), f"{time:%H:%M}") for name, time in local_times.items()])
    has_delivery = exists().where(
        ReminderDelivery.user_id == User.id,
        ReminderDelivery.local_date == clocks.c.date,
        # Changing review_channel from one channel to the other does not repeat the reminder.
        (ReminderDelivery.channel == channel) | (User.review_channel != "both"),
        # A skipped reminder is due again after review_time changes.
        ReminderDelivery.skipped_review_time.is_(None)
        | (ReminderDelivery.skipped_review_time == User.review_time),
    )
    return (
        select(User)
        .join(clocks, clocks.c.timezone == User.timezone)
        .where(
            User.is_reminder_enabled,
            User.review_channel.in_([channel, "both"]),
            User.review_time <= clocks.c.time,
            ~has_delivery,
        )
    )
