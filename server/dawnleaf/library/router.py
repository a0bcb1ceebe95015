"""Library writes. A repeated Idempotency-Key changes nothing and returns the row's current state,
which is null if the row has been deleted since.
"""

from uuid import UUID

from fastapi import APIRouter

from dawnleaf.dependencies import AppServices, CurrentUserId
from dawnleaf.errors import describe_errors
from dawnleaf.library import service
from dawnleaf.library.queries import find_book, find_tip
from dawnleaf.library.schemas import BookPatch, BookRead, BookUpsert, TipPatch, TipRead, TipUpsert
from dawnleaf.sync.mutations import IdempotencyKey, begin_mutation

router = APIRouter(tags=["library"])


@router.put("/books/{id}", responses=describe_errors(410))
def upsert_book(
    id: UUID,
    body: BookUpsert,
    user_id: CurrentUserId,
    services: AppServices,
    idempotency_key: IdempotencyKey = None,
) -> BookRead | None:
    now = services.clock.get_now()
    with begin_mutation(services, user_id, idempotency_key) as (session, user, is_replay):
        if is_replay:
            book = find_book(session, user_id=user_id, book_id=id)
        else:
            book = service.upsert_book(session, locked_user=user, book_id=id, fields=body, now=now)
    return BookRead.model_validate(book) if book else None


@router.patch("/books/{id}", responses=describe_errors(404, 410))
def patch_book(
    id: UUID,
    body: BookPatch,
    user_id: CurrentUserId,
    services: AppServices,
    idempotency_key: IdempotencyKey = None,
) -> BookRead | None:
    now = services.clock.get_now()
    with begin_mutation(services, user_id, idempotency_key) as (session, user, is_replay):
        if is_replay:
            book = find_book(session, user_id=user_id, book_id=id)
        else:
            book = service.patch_book(session, locked_user=user, book_id=id, fields=body, now=now)
    return BookRead.model_validate(book) if book else None


@router.delete("/books/{id}", status_code=204, responses=describe_errors(404))
def remove_book(
    id: UUID, user_id: CurrentUserId, services: AppServices, idempotency_key: IdempotencyKey = None
) -> None:
    with begin_mutation(services, user_id, idempotency_key) as (session, user, is_replay):
        if not is_replay:
            service.remove_book(session, locked_user=user, book_id=id)


@router.put("/tips/{id}", responses=describe_errors(404, 410))
def upsert_tip(
    id: UUID,
    body: TipUpsert,
    user_id: CurrentUserId,
    services: AppServices,
    idempotency_key: IdempotencyKey = None,
) -> TipRead | None:
    now = services.clock.get_now()
    with begin_mutation(services, user_id, idempotency_key) as (session, user, is_replay):
        if is_replay:
            tip = find_tip(session, user_id=user_id, tip_id=id)
        else:
            tip = service.upsert_tip(session, locked_user=user, tip_id=id, fields=body, now=now)
    return TipRead.model_validate(tip) if tip else None


@router.patch("/tips/{id}", responses=describe_errors(404, 410))
def patch_tip(
    id: UUID,
    body: TipPatch,
    user_id: CurrentUserId,
    services: AppServices,
    idempotency_key: IdempotencyKey = None,
) -> TipRead | None:
    now = services.clock.get_now()
    with begin_mutation(services, user_id, idempotency_key) as (session, user, is_replay):
        if is_replay:
            tip = find_tip(session, user_id=user_id, tip_id=id)
        else:
            tip = service.patch_tip(session, locked_user=user, tip_id=id, fields=body, now=now)
    return TipRead.model_validate(tip) if tip else None


@router.delete("/tips/{id}", status_code=204, responses=describe_errors(404))
def remove_tip(
    id: UUID, user_id: CurrentUserId, services: AppServices, idempotency_key: IdempotencyKey = None
) -> None:
    with begin_mutation(services, user_id, idempotency_key) as (session, user, is_replay):
        if not is_replay:
            service.remove_tip(session, locked_user=user, tip_id=id)
