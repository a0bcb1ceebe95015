from dawnleaf.body_limit import MEBIBYTE
from dawnleaf.error_codes import ErrorCode
from dawnleaf.errors import ContentTooLargeError

MAX_FILE_BYTES = 20 * MEBIBYTE
MAX_ENTRY_COUNT = 100_000


def check_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise ContentTooLargeError(
            ErrorCode.IMPORT_FILE_TOO_LARGE, f"file must be at most {MAX_FILE_BYTES // MEBIBYTE} MB"
        )


def check_entry_count(entry_count: int) -> None:
    if entry_count > MAX_ENTRY_COUNT:
        raise ContentTooLargeError(
            ErrorCode.IMPORT_TOO_MANY_ENTRIES, f"file must have at most {MAX_ENTRY_COUNT} entries"
        )
