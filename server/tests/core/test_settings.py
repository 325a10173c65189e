import pytest
from pydantic import ValidationError

from margent.core.settings import Settings


def test_settings_have_no_default_secret_key(app, monkeypatch):
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(ValidationError, match="secret_key"):
        Settings()
