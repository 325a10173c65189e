from flask_openapi import FileStorage

from margent.core.schemas import RequestSchema
from margent.library.schemas import Title


class FileUploadForm(RequestSchema):
    file: FileStorage
    """An ePub, PDF or Markdown file of at most 100 MB."""
    file_name: Title = ""
    """Replaces the name in the `file` part, which some clients percent-encode."""
