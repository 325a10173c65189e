"""The cases that the app's tests also run, so that a query matches the same text on both."""

import pytest

from margent.search.text import normalize_text
from tests.support.shared_cases import get_case_name, load_shared_cases


@pytest.mark.parametrize("case", load_shared_cases("searchTextCases.json"), ids=get_case_name)
def test_normalize_text(case):
    assert normalize_text(case["text"]) == case["expected"]
