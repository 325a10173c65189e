from margent.core.errors import InvalidInputError
from margent.imports.models import ImportErrorCode, ImportSource


class SourceError(InvalidInputError):
    """The file or token of an import is unusable. It fails the job, which is not retried."""

    def __init__(
        self, code: ImportErrorCode, message: str, detected_source: ImportSource | None = None
    ) -> None:
        super().__init__(message, code=code)
        self.error_code = code
        self.detected_source = detected_source
