from datetime import timedelta

import pytest

from margent.auth.codes import create_code
from margent.auth.sessions import create_session_token
from margent.auth.tasks import purge_expired_credentials
from margent.core.clock import get_current_time
from tests.support.all_tables import count_rows_by_table


@pytest.mark.parametrize(
    ("age", "expected_counts"),
    [(timedelta(hours=1), (1, 1)), (timedelta(days=2), (0, 1)), (timedelta(days=366), (0, 0))],
)
def test_only_expired_codes_and_sessions_are_deleted(user, time_machine, age, expected_counts):
    create_code("grace@example.com")
    create_session_token(user)
    time_machine.move_to(get_current_time() + age)

    purge_expired_credentials()

    row_counts = count_rows_by_table()
    assert (row_counts["sign_in_codes"], row_counts["user_sessions"]) == expected_counts
