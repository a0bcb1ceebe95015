from enum import StrEnum, auto
from typing import Annotated

from fastapi import APIRouter, Query, Response
from pydantic import TypeAdapter

from dawnleaf.dependencies import AppServices, CurrentUserId
from dawnleaf.exports.csv_format import render_csv
from dawnleaf.exports.markdown_format import render_markdown
from dawnleaf.exports.records import ExportDocument
from dawnleaf.exports.service import list_book_records
from dawnleaf.timezones import get_local_date
from dawnleaf.users.queries import get_user

router = APIRouter(tags=["exports"])


class ExportFormat(StrEnum):
    JSON = auto()
    CSV = auto()
    MARKDOWN = auto()


MEDIA_TYPES = {
    ExportFormat.JSON: "application/json",
    ExportFormat.CSV: "text/csv",
    ExportFormat.MARKDOWN: "text/markdown",
}


@router.get(
    "/export", responses={200: {"content": {media_type: {} for media_type in MEDIA_TYPES.values()}}}
)
def export_library(
    user_id: CurrentUserId,
    services: AppServices,
    export_format: Annotated[ExportFormat, Query(alias="format")] = ExportFormat.JSON,
) -> Response:
    """Return all of the user's books and tips as a file."""
    now = services.clock.get_now()
    with services.session_factory.begin() as session:
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        user = get_user(session, user_id)
        books = list_book_records(session, user_id)

    content: str | bytes
    match export_format:
        case ExportFormat.JSON:
            document = ExportDocument(exported_at=now, books=books)
            content = TypeAdapter(ExportDocument).dump_json(document, exclude_none=True)
            extension = "json"
        case ExportFormat.CSV:
            content = render_csv(books)
            extension = "csv"
        case ExportFormat.MARKDOWN:
            content = render_markdown(books)
            extension = "md"
    file_name = f"dawnleaf-{get_local_date(now, user.timezone)}.{extension}"
    return Response(
        content,
        media_type=MEDIA_TYPES[export_format],
        headers={
            "Content-Disposition": f'attachment; filename="{file_name}"',
            "Cache-Control": "no-store",
        },
    )
