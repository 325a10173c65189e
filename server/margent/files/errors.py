"""The reasons for which a file is refused. The app has a message for each `code`."""

from margent.core.errors import InvalidInputError, TooLargeError


class ArchiveTooLargeError(TooLargeError):
    code = "archive_too_large"


class CorruptFileError(InvalidInputError):
    code = "corrupt_file"


class DrmProtectedError(InvalidInputError):
    code = "drm_protected"


class EmptyFileError(InvalidInputError):
    code = "empty_file"


class EncryptedFileError(InvalidInputError):
    code = "encrypted_file"


class MarkdownTooLargeError(TooLargeError):
    code = "markdown_too_large"


class UnsupportedFileError(InvalidInputError):
    code = "unsupported_file"
