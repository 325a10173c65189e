from pydantic_settings import BaseSettings


class ImportSettings(BaseSettings):
    """Each field is read from the environment variable of the same name."""

    readwise_api_url: str = "https://readwise.io"
    zotero_api_url: str = "https://api.zotero.org"
