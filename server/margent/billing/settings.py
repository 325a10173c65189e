from pydantic_settings import BaseSettings


class BillingSettings(BaseSettings):
    """Each field is read from the environment variable of the same name."""
