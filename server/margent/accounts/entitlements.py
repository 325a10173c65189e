from margent.accounts.models import User
from margent.core.errors import SubscriptionRequiredError


def require_entitlement(user: User) -> None:
    """Guard new items, imports and AI features. Every other operation is open to all users."""
    if user.subscription_status == "lapsed":
        raise SubscriptionRequiredError(
            "subscriptionStatus is lapsed; new items, imports and AI features need a subscription"
        )
