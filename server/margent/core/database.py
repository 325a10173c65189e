"""The SQLAlchemy session and the base class of all models."""

from collections.abc import Callable, Iterable, Sequence
from datetime import datetime
from typing import Any, ClassVar, Literal
from uuid import UUID

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import ARRAY, BindParameter, DateTime, Double, MetaData, Text, Uuid, event, literal
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction

AFTER_COMMIT_KEY = "after_commit_callbacks"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        float: Double,
        str: Text,
        Literal: Text,
    }


db = SQLAlchemy(
    metadata=Base.metadata,
    session_options={"expire_on_commit": False},
    engine_options={
        "pool_pre_ping": True,
        # An overflow connection closes after each use, and reconnecting would prolong a burst.
        "pool_size": 15,
        "max_overflow": 0,
        # Keeps users' text and tokens out of logged exceptions.
        "hide_parameters": True,
    },
)


def bind_id_array(ids: Iterable[UUID]) -> BindParameter[Sequence[UUID]]:
    """Bind `ids` as one array, which compiles faster than a parameter for each id."""
    return literal(list(ids), ARRAY(Uuid))


def get_transaction_state() -> dict[str, Any]:
    """Return a dictionary that is cleared when the outermost transaction ends."""
    return db.session.info


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` if the current transaction commits. It must not use the session."""
    get_transaction_state().setdefault(AFTER_COMMIT_KEY, []).append(callback)


@event.listens_for(db.session, "after_commit")
def _run_commit_callbacks(session: Session) -> None:
    # SQLAlchemy also emits after_commit when a savepoint is released.
    if not session.in_nested_transaction():
        for callback in session.info.pop(AFTER_COMMIT_KEY, []):
            callback()


@event.listens_for(db.session, "after_transaction_end")
def _clear_transaction_state(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.clear()
