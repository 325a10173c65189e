from pydantic_settings import BaseSettings


class ExportSettings(BaseSettings):
    """Each field is read from the environment variable of the same name."""

    notion_api_url: str = "https://api.notion.com"
