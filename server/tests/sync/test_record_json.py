import json

import pytest
from sqlalchemy import select, text

from margent.core.database import db
from margent.core.schemas import format_timestamp
from margent.sync.pull import PAGED_ENTITIES, load_records
from tests.support.factories import create_highlight, create_tag
from tests.support.sync_requests import build_change, get_record_data, post_sync


@pytest.fixture
def record_of_each_entity(client, user):
    highlight = create_highlight(
        user,
        text='"Simplify", \\ simplify.\n🌲',
        sort_order=0.1 + 0.2,
        tag_ids=[create_tag(user).id],
        recall_phrases=[{"text": "Simplify", "offset": 1}],
    )
    timestamp = "2027-01-14T23:59:59.999999+05:30"
    practice_grade = build_change(
        "reviewLog",
        "create",
        highlightId=highlight.id,
        grade="good",
        reviewedAt=timestamp,
        localDate="2027-01-14",
        isPractice=True,
    )
    reading_session = build_change(
        "readingSession", "create", itemId=highlight.item_id, startedAt=timestamp, seconds=60
    )
    post_sync(client, practice_grade, reading_session)


@pytest.mark.usefixtures("record_of_each_entity")
@pytest.mark.parametrize("entity_name", PAGED_ENTITIES)
def test_pulled_record_equals_the_output_of_its_response_schema(client, user, entity_name):
    entity = PAGED_ENTITIES[entity_name]
    record = db.session.scalars(select(entity.model).filter_by(user_id=user.id)).one()
    expected_data = entity.response_schema.model_validate(record).model_dump(mode="json")

    assert get_record_data(post_sync(client), entity_name, record.id) == expected_data


def test_timestamps_are_in_utc_whatever_the_database_time_zone(user):
    tag = create_tag(user)
    db.session.execute(text("SET LOCAL TIME ZONE 'Asia/Tokyo'"))

    (record,) = load_records(user.id, [("tag", tag.id)])

    assert json.loads(record.data_json)["createdAt"] == format_timestamp(tag.created_at)
