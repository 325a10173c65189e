from sqlalchemy import select

from margent.core.database import db, run_after_commit


def test_callback_waits_for_the_outermost_commit(app):
    events = []
    with db.session.begin_nested():
        run_after_commit(lambda: events.append("callback"))
    events.append("savepoint released")
    db.session.commit()

    assert events == ["savepoint released", "callback"]


def test_rollback_discards_the_callback(app):
    events = []
    db.session.execute(select(1))
    run_after_commit(lambda: events.append("callback"))
    db.session.rollback()
    db.session.commit()

    assert events == []
