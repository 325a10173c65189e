from io import BytesIO

from PIL import Image

from margent.content.urls import build_data_url

COVER_SIZE = (600, 900)


def create_cover_url(image: Image.Image) -> str:
    """Return `image`, reduced to fit COVER_SIZE, as a data URL."""
    image.thumbnail(COVER_SIZE)
    output = BytesIO()
    image.convert("RGB").save(output, "JPEG", quality=85)
    return build_data_url("image/jpeg", output.getvalue())
