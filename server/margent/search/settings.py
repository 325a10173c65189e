from typing import Self

from pydantic import Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class SearchSettings(BaseSettings):
    """Each field is read from the environment variable of the same name."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    chat_completions_url: str = ""
    """The operator's own endpoint. When empty, Ask quotes passages instead of writing an answer."""
    chat_completions_model: str = ""
    chat_completions_api_key: SecretStr = SecretStr("")
    chat_completions_timeout_seconds: float = Field(default=20, gt=0)

    @model_validator(mode="after")
    def require_model_with_url(self) -> Self:
        if self.chat_completions_url and not self.chat_completions_model:
            raise ValueError("CHAT_COMPLETIONS_URL is set, so CHAT_COMPLETIONS_MODEL is required")
        return self
