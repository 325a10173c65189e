import pytest

from tests.support.sync_requests import build_change, get_error_codes, post_sync


@pytest.mark.parametrize(
    ("field_name", "last_valid_value", "first_invalid_value"),
    [
        ("dailyCardCount", 5, 4),
        ("dailyCardCount", 50, 51),
        ("autoDownloadCount", 100, 101),
        pytest.param("aiInstructions", "a" * 1000, "a" * 1001, id="aiInstructions"),
    ],
)
def test_preference_is_accepted_up_to_its_limit(
    client, user, field_name, last_valid_value, first_invalid_value
):
    changes = [
        build_change("user", "update", user.id, **{field_name: value})
        for value in (last_valid_value, first_invalid_value)
    ]

    assert get_error_codes(post_sync(client, *changes)) == [None, "invalid_input"]
