from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from margent.accounts.models import User
from margent.core.database import Base

IdentityProvider = Literal["apple", "google"]


class SignInCode(Base):
    """The latest code sent to one email address, and that address's failed attempts."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]


class UserSession(Base):
    """One signed-in device. Deleting the row revokes its session token."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class LinkedIdentity(Base):
    """An Apple or Google account that signs in to one user."""

    __tablename__ = "linked_identities"

    provider: Mapped[IdentityProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    """The `sub` claim, which stays the same when the email address changes."""
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class AppleAuthorization(Base):
    """The refresh token of one Apple account. It outlives the `LinkedIdentity` until revoked."""

    __tablename__ = "apple_authorizations"

    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    encrypted_refresh_token: Mapped[str]
