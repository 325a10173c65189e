from margent.accounts.models import User


def add_sample_items(user: User) -> None:
    """Add items that open in the reader."""
