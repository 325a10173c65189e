"""Tables of cases in the repository's tests/ directory, which Jest also runs."""

import json
from pathlib import Path

CASES_DIRECTORY = Path(__file__).parents[3] / "tests"


def load_shared_cases(file_name):
    return json.loads((CASES_DIRECTORY / file_name).read_bytes())


def get_case_name(case):
    return case["name"]
