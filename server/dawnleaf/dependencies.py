"""FastAPI dependencies. They are coroutines without I/O, so none waits for a worker thread."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dawnleaf.auth.tokens import InvalidTokenError, decode_access_token
from dawnleaf.services import Services

bearer_scheme = HTTPBearer(auto_error=False)


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


async def get_current_user_id(
    connection: HTTPConnection,
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> UUID:
    """Return the access token's subject. The route must still load the user, who may be deleted."""
    if authorization is None:
        raise InvalidTokenError("the Authorization header must hold a bearer token")
    services = await get_services(connection)
    claims = decode_access_token(
        services.settings, token=authorization.credentials, now=services.clock.get_now()
    )
    return claims.user_id


async def get_client_address(connection: HTTPConnection) -> str:
    """Return the peer's IP address, which Uvicorn takes from a trusted proxy's X-Forwarded-For."""
    return connection.client.host if connection.client else "unknown"


AppServices = Annotated[Services, Depends(get_services)]
CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
ClientAddress = Annotated[str, Depends(get_client_address)]
