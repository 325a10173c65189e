from pathlib import Path

from pydantic_settings import BaseSettings


class ContentSettings(BaseSettings):
    """Each field is read from the environment variable of the same name."""

    youtube_url: str = "https://www.youtube.com"
    youtube_thumbnail_url: str = "https://i.ytimg.com"
    x_oembed_url: str = "https://publish.twitter.com/oembed"
    apple_podcasts_lookup_url: str = "https://itunes.apple.com/lookup"

    inbound_smtp_certificate_path: Path | None = None
    """A PEM file with a certificate chain and its key. It enables STARTTLS for inbound mail."""
