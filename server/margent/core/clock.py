from datetime import UTC, datetime

UNIX_EPOCH = datetime.fromtimestamp(0, UTC)


def get_current_time() -> datetime:
    return datetime.now(UTC)
