from margent.core.schemas import RequestSchema
from margent.core.uploads import UploadedFile
from margent.library.schemas import Title


class FileUploadForm(RequestSchema):
    file: UploadedFile
    """An ePub, PDF or Markdown file of at most 100 MB."""
    file_name: Title = ""
    """Replaces the name in the `file` part, which some clients percent-encode."""
