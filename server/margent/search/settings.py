from pydantic_settings import BaseSettings


class SearchSettings(BaseSettings):
    """Each field is read from the environment variable of the same name."""
