from dawnleaf.error_codes import ErrorCode, FieldErrorCode
from dawnleaf.errors import FieldError, UnprocessableError


class UnsupportedFormatError(UnprocessableError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.IMPORT_FORMAT_UNSUPPORTED,
            "file must be Kindle clippings, a Kindle notebook, KOReader JSON, a Dawnleaf export, "
            "or CSV with a title column",
        )


class MalformedFileError(UnprocessableError):
    """A syntax error. Clients read the line number from the field name: `line:12`."""

    def __init__(self, line_number: int, cause: str) -> None:
        super().__init__(
            ErrorCode.IMPORT_FILE_MALFORMED,
            f"file is malformed at line {line_number}: {cause}",
            field_errors=[
                FieldError(field=f"line:{line_number}", code=FieldErrorCode.INVALID, message=cause)
            ],
        )
