from typing import Annotated

from pydantic import Field

from margent.core.schemas import RequestSchema, ResponseSchema
from margent.library.models import ItemLocation
from margent.library.schemas import Note, SourceUrl, TagName, Title

MAX_DURATION_SECONDS = 1000 * 3600

Seconds = Annotated[float, Field(ge=0, le=MAX_DURATION_SECONDS)]


class AssetPath(RequestSchema):
    name: str


class TranscriptParagraph(ResponseSchema):
    start: float
    """Seconds from the beginning of the recording."""
    text: str
    speaker: str | None = None


class ChapterResponse(ResponseSchema):
    start: float
    title: str


class ItemContentResponse(ResponseSchema):
    content_html: str | None
    """Sanitized HTML. For a video or podcast it is the description."""
    transcript: list[TranscriptParagraph] | None
    chapters: list[ChapterResponse] | None
    image_urls: list[str]
    """The server-relative path of each image in `contentHtml`."""


class CapturedCue(RequestSchema):
    start: Seconds
    text: Note


class CapturedChapter(RequestSchema):
    start: Seconds
    title: Title


class CapturedQuote(RequestSchema):
    text: Note
    """Plain text."""
    author_name: Title = ""
    author_handle: Title = ""
    image_urls: list[SourceUrl] = Field(default_factory=list, max_length=20)


class CapturedPost(CapturedQuote):
    quoted_post: CapturedQuote | None = None


class CaptureRequest(RequestSchema):
    """With none of `html`, `transcript` and `posts`, the server fetches `url` itself."""

    url: SourceUrl
    title: Title = ""
    """Kept as given. When empty, it is read from the content."""
    author: Title = ""
    location: ItemLocation | None = None
    """When null, a new item goes to the inbox and an existing item stays where it is."""
    tag_names: list[TagName] = Field(default_factory=list, max_length=50)

    html: str = Field(default="", max_length=20 * 1024**2)
    """The whole rendered document, from which the article is extracted."""
    posts: list[CapturedPost] = Field(default_factory=list, max_length=1000)
    """The posts of a thread, in order."""
    transcript: list[CapturedCue] = Field(default_factory=list, max_length=200_000)
    """The captions of a YouTube video, which the server merges into paragraphs."""
    chapters: list[CapturedChapter] = Field(default_factory=list, max_length=1000)
    description: Note = ""
    """The plain-text description of the video."""
    duration_seconds: Seconds | None = None
    language: str | None = Field(default=None, max_length=35)
