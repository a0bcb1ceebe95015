from typing import Annotated

from fastapi import APIRouter, Query

from dawnleaf.dependencies import AppServices, CurrentUserId
from dawnleaf.schemas import EMPTY_AS_DEFAULT
from dawnleaf.sync.schemas import SyncPage
from dawnleaf.sync.service import read_sync_page
from dawnleaf.users.queries import get_user

DEFAULT_PAGE_SIZE = 1000
MAX_PAGE_SIZE = 5000

router = APIRouter(tags=["sync"])


@router.get("/sync")
def pull_changes(
    user_id: CurrentUserId,
    services: AppServices,
    cursor: Annotated[int, Query(ge=0), EMPTY_AS_DEFAULT] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE), EMPTY_AS_DEFAULT] = DEFAULT_PAGE_SIZE,
) -> SyncPage:
    with services.session_factory.begin() as session:
        # One snapshot keeps the page's rows, cursor and remaining count consistent.
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        return read_sync_page(session, user=get_user(session, user_id), cursor=cursor, limit=limit)
