import logging
import random

from celery.schedules import crontab

from margent.core.clock import get_current_time
from margent.core.task_queue import REMINDER_QUEUE, celery_app, enqueue_task
from margent.reminders.deliveries import delete_expired_deliveries, list_due_user_ids
from margent.reminders.models import DeliveryChannel
from margent.reminders.service import list_server_channels, send_reminder

BATCH_SIZE = 500
# Each tick enqueues every reminder that is still due, so the tasks of earlier ticks expire.
TICK_INTERVAL_SECONDS = 60

logger = logging.getLogger(__name__)


@celery_app.task(expires=TICK_INTERVAL_SECONDS)
def enqueue_due_reminders() -> None:
    now = get_current_time()
    for channel in list_server_channels():
        user_ids = list_due_user_ids(channel, now)
        for start_index in range(0, len(user_ids), BATCH_SIZE):
            batch = user_ids[start_index : start_index + BATCH_SIZE]
            enqueue_task(send_reminder_batch, channel, batch, queue=REMINDER_QUEUE)


@celery_app.task(expires=TICK_INTERVAL_SECONDS)
def send_reminder_batch(channel: DeliveryChannel, user_ids: list[str]) -> None:
    # The first failure ends the batch, so an outage costs one timeout. The shuffle keeps a
    # reminder that always fails from blocking the same `user_ids` at every tick.
    random.shuffle(user_ids)
    try:
        for user_id in user_ids:
            send_reminder(user_id, channel)
    except OSError as error:
        logger.warning("Channel %s failed with %s; the next tick retries", channel, type(error))


@celery_app.task
def purge_reminder_deliveries() -> None:
    delete_expired_deliveries(get_current_time())


celery_app.add_periodic_task(crontab(), enqueue_due_reminders.s(), queue=REMINDER_QUEUE)
celery_app.add_periodic_task(crontab(hour="0", minute="10"), purge_reminder_deliveries.s())
