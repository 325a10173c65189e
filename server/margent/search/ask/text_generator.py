"""The optional language model, which the operator runs."""

from dataclasses import dataclass
from typing import Protocol

import requests
from pydantic import AliasPath, BaseModel, Field, ValidationError

from margent.core.settings import get_settings
from margent.search.settings import SearchSettings


class GenerationError(Exception):
    """The endpoint timed out, failed or returned no text."""


class TextGenerator(Protocol):
    def generate_text(self, prompt: str) -> str:
        """Return the reply to `prompt`, or raise GenerationError."""
        ...


class ChatCompletion(BaseModel, hide_input_in_errors=True):
    text: str = Field(validation_alias=AliasPath("choices", 0, "message", "content"))


@dataclass(frozen=True)
class ChatCompletionsClient:
    settings: SearchSettings

    def generate_text(self, prompt: str) -> str:
        api_key = self.settings.chat_completions_api_key.get_secret_value()
        try:
            response = requests.post(
                self.settings.chat_completions_url,
                headers={"Authorization": f"Bearer {api_key}"} if api_key else {},
                json={
                    "model": self.settings.chat_completions_model,
                    "messages": [{"role": "user", "content": prompt}],
                },
                timeout=self.settings.chat_completions_timeout_seconds,
            )
            response.raise_for_status()
            return ChatCompletion.model_validate_json(response.content).text
        except (requests.RequestException, ValidationError) as error:
            raise GenerationError("The request to CHAT_COMPLETIONS_URL failed") from error


def get_text_generator() -> TextGenerator | None:
    settings = get_settings().search
    return ChatCompletionsClient(settings) if settings.chat_completions_url else None
