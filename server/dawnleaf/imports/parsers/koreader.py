"""The JSON that KOReader's exporter writes for one book or for several."""

from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, ValidationError

from dawnleaf.imports.limits import check_entry_count
from dawnleaf.imports.parsed_file import FileFormat, ParsedFile, SkipReason
from dawnleaf.imports.parsers.annotations import Annotation
from dawnleaf.imports.parsers.builder import ParsedFileBuilder
from dawnleaf.imports.parsers.json_entries import count_entries
from dawnleaf.imports.parsers.positions import join_labels, parse_source_location
from dawnleaf.imports.parsers.text import clean_line, clean_text

OptionalText = Annotated[str, BeforeValidator(lambda value: "" if value is None else value)]


class KoreaderEntry(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True)

    text: OptionalText = ""
    note: OptionalText = ""
    page: OptionalText = ""
    chapter: OptionalText = ""
    time: float | None = None


class KoreaderDocument(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True)

    title: OptionalText = ""
    author: OptionalText = ""
    # Lua encodes an empty list as `{}`.
    entries: Annotated[list[object], BeforeValidator(lambda value: value or [])]


def parse_koreader(root: dict[str, object]) -> ParsedFile:
    documents = root.get("documents")
    raw_documents = documents if isinstance(documents, list) else [root]
    check_entry_count(count_entries(raw_documents, "entries"))
    builder = ParsedFileBuilder(FileFormat.KOREADER_JSON)
    for raw_document in raw_documents:
        try:
            document = KoreaderDocument.model_validate(raw_document)
        except ValidationError:
            builder.skipped.add_entry(SkipReason.MALFORMED)
            continue
        for raw_entry in document.entries:
            add_entry(builder, document, raw_entry)
    return builder.build_file()


def add_entry(builder: ParsedFileBuilder, document: KoreaderDocument, raw_entry: object) -> None:
    try:
        entry = KoreaderEntry.model_validate(raw_entry)
    except ValidationError:
        builder.skipped.add_entry(SkipReason.MALFORMED, document.title)
        return
    page = parse_source_location(f"page {entry.page.lower().removesuffix('.0')}")
    annotation = Annotation(
        text=clean_text(entry.text),
        note=clean_text(entry.note),
        location_label=join_labels(page.label, clean_line(entry.chapter)),
        position=page.position,
        timestamp=entry.time or 0,
    )
    # KOReader separates co-authors with line breaks.
    builder.add_annotation(document.title, document.author.replace("\n", ";"), annotation)
