from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from margent.core.database import Base


class Purchase(Base):
    """A store subscription or an operator's grant. The primary key binds it to one account."""

    __tablename__ = "purchases"

    store: Mapped[str] = mapped_column(primary_key=True)
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
    """The time of the latest refund. A receipt that the store signed before it is refused."""
