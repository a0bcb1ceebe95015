from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Form, Header, Path, UploadFile

from dawnleaf.dependencies import AppServices, CurrentUserId
from dawnleaf.error_codes import FieldErrorCode
from dawnleaf.errors import FieldError, InvalidFieldsError, describe_errors
from dawnleaf.imports.limits import MAX_FILE_BYTES
from dawnleaf.imports.parsed_file import ParsedFile
from dawnleaf.imports.parsers.csv_dates import DateOrder
from dawnleaf.imports.parsers.detection import parse_file
from dawnleaf.imports.planning import BookPlan, plan_import
from dawnleaf.imports.preview import build_preview, list_skipped_groups
from dawnleaf.imports.schemas import ImportPreview, ImportResult, UndoResult
from dawnleaf.imports.service import apply_plans, find_import
from dawnleaf.imports.undo import revert_import
from dawnleaf.users.queries import get_user, lock_user

router = APIRouter(tags=["imports"])

DateOrderField = Annotated[
    DateOrder | None,
    Form(alias="dateOrder", description="Needed only after an `import_date_ambiguous` error."),
]
BookIndexesField = Annotated[
    str | None,
    Form(
        alias="bookIndexes",
        pattern=r"^[0-9]{1,6}(,[0-9]{1,6})*$",
        description="Comma-separated `index` values from the preview. Omit it to import all books.",
    ),
]


@router.post("/imports/preview")
def preview_import(
    user_id: CurrentUserId,
    services: AppServices,
    file: UploadFile,
    date_order: DateOrderField = None,
) -> ImportPreview:
    """Report what importing `file` would add. Nothing is stored."""
    parsed_file = parse_upload(file, date_order)
    with services.session_factory.begin() as session:
        user = get_user(session, user_id)
        plans = plan_import(session, user_id=user.id, parsed_file=parsed_file)
    return build_preview(parsed_file, plans)


@router.post("/imports", status_code=201)
def create_import(
    user_id: CurrentUserId,
    services: AppServices,
    file: UploadFile,
    book_indexes: BookIndexesField = None,
    date_order: DateOrderField = None,
    idempotency_key: Annotated[UUID | None, Header(alias="Idempotency-Key")] = None,
) -> ImportResult:
    """Add the new books and tips of `file`. A repeated Idempotency-Key returns the first result."""
    parsed_file = parse_upload(file, date_order)
    idempotency_key = idempotency_key or uuid4()
    with services.session_factory.begin() as session:
        user = lock_user(session, user_id)
        plans = plan_import(session, user_id=user_id, parsed_file=parsed_file)
        file_import = find_import(session, user_id=user_id, idempotency_key=idempotency_key)
        if file_import is None:
            file_import = apply_plans(
                session,
                locked_user=user,
                plans=plans if book_indexes is None else select_plans(plans, book_indexes),
                idempotency_key=idempotency_key,
                now=services.clock.get_now(),
            )
    services.event_publisher.publish_change(user_id)
    return ImportResult(
        id=file_import.id,
        added_book_count=file_import.added_book_count,
        added_tip_count=file_import.added_tip_count,
        skipped=list_skipped_groups(parsed_file, plans),
    )


@router.delete("/imports/{id}", responses=describe_errors(404))
def undo_import(
    import_id: Annotated[UUID, Path(alias="id")], user_id: CurrentUserId, services: AppServices
) -> UndoResult:
    """Delete what the import added and the user has not changed since."""
    with services.session_factory.begin() as session:
        result = revert_import(
            session, locked_user=lock_user(session, user_id), import_id=import_id
        )
    services.event_publisher.publish_change(user_id)
    return result


def parse_upload(upload: UploadFile, date_order: DateOrder | None) -> ParsedFile:
    return parse_file(upload.file.read(MAX_FILE_BYTES + 1), date_order)


def select_plans(plans: list[BookPlan], book_indexes: str) -> list[BookPlan]:
    indexes = sorted({int(index) for index in book_indexes.split(",")})
    if indexes[-1] >= len(plans):
        message = f"index must be less than {len(plans)}, got {indexes[-1]}"
        raise InvalidFieldsError(
            FieldError(field="bookIndexes", code=FieldErrorCode.INVALID, message=message)
        )
    return [plans[index] for index in indexes]
