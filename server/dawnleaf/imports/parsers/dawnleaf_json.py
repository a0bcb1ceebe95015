"""Our JSON export. Unlike other formats it is restored as written, duplicates included."""

from pydantic import ValidationError

from dawnleaf.error_codes import ErrorCode
from dawnleaf.errors import UnprocessableError
from dawnleaf.exports.records import DOCUMENT_VERSION, BookRecord, TipRecord
from dawnleaf.imports.errors import UnsupportedFormatError
from dawnleaf.imports.limits import check_entry_count
from dawnleaf.imports.parsed_file import FileFormat, ParsedFile, SkippedEntries, SkipReason
from dawnleaf.imports.parsers.json_entries import count_entries


def parse_dawnleaf_json(root: dict[str, object]) -> ParsedFile:
    if root.get("version") != DOCUMENT_VERSION:
        raise UnprocessableError(
            ErrorCode.IMPORT_VERSION_UNSUPPORTED, f"version must be {DOCUMENT_VERSION}"
        )
    raw_books = root.get("books")
    if not isinstance(raw_books, list):
        raise UnsupportedFormatError
    check_entry_count(count_entries(raw_books, "tips"))

    skipped = SkippedEntries()
    books = [book for raw_book in raw_books if (book := parse_book(raw_book, skipped))]
    return ParsedFile(FileFormat.DAWNLEAF_JSON, books, skipped)


def parse_book(raw_book: object, skipped: SkippedEntries) -> BookRecord | None:
    """Validate each tip separately, so that an invalid one does not exclude the others."""
    if not isinstance(raw_book, dict) or not isinstance(raw_tips := raw_book.pop("tips", []), list):
        skipped.add_entry(SkipReason.MALFORMED)
        return None
    try:
        book = BookRecord.model_validate(raw_book)
    except ValidationError:
        skipped.add_entry(SkipReason.MALFORMED, count=max(1, len(raw_tips)))
        return None
    for raw_tip in raw_tips:
        try:
            book.tips.append(TipRecord.model_validate(raw_tip))
        except ValidationError:
            skipped.add_entry(SkipReason.MALFORMED, book.title)
    return book
