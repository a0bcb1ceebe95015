"""FastAPI dependencies. They are coroutines without I/O, so none waits for a worker thread."""

from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dawnleaf.auth.tokens import AccessClaims, InvalidTokenError, decode_access_token
from dawnleaf.schemas import EMPTY_AS_DEFAULT
from dawnleaf.services import Services

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


def decode_bearer_token(services: Services, authorization: BearerCredentials) -> AccessClaims:
    if authorization is None:
        raise InvalidTokenError("the Authorization header must hold a bearer token")
    return decode_access_token(
        services.settings, token=authorization.credentials, now=services.clock.get_now()
    )


async def get_current_claims(
    connection: HTTPConnection, authorization: BearerCredentials
) -> AccessClaims:
    return decode_bearer_token(await get_services(connection), authorization)


async def get_current_user_id(connection: HTTPConnection, authorization: BearerCredentials) -> UUID:
    """Return the access token's subject. The route must still load the user, who may be deleted."""
    return (await get_current_claims(connection, authorization)).user_id


async def get_client_address(connection: HTTPConnection) -> str:
    """Return the peer's IP address, which Uvicorn takes from a trusted proxy's X-Forwarded-For."""
    return connection.client.host if connection.client else "unknown"


AppServices = Annotated[Services, Depends(get_services)]
CurrentClaims = Annotated[AccessClaims, Depends(get_current_claims)]
CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
ClientAddress = Annotated[str, Depends(get_client_address)]
FirstDate = Annotated[date, Query(alias="from"), EMPTY_AS_DEFAULT]
LastDate = Annotated[date, Query(alias="to"), EMPTY_AS_DEFAULT]
