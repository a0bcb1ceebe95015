"""Account deletion outside the app, which Google Play requires."""

from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader
from pydantic import ValidationError

from dawnleaf.auth.credentials import authenticate_user, lock_authenticated_user
from dawnleaf.auth.schemas import SignInRequest
from dawnleaf.dependencies import AppServices, ClientAddress
from dawnleaf.errors import TooManyRequestsError, UnauthorizedError

RESPONSE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
}

router = APIRouter(prefix="/account/deletion", include_in_schema=False)
templates = Environment(loader=PackageLoader("dawnleaf.users"), autoescape=True)


@router.get("")
def get_deletion_page() -> HTMLResponse:
    return _render_page(200)


@router.post("")
def submit_deletion_form(
    client_address: ClientAddress,
    services: AppServices,
    email: Annotated[str, Form()] = "",
    password: Annotated[str, Form()] = "",
    is_confirmed: Annotated[bool, Form()] = False,
) -> HTMLResponse:
    if not is_confirmed:
        return _render_page(422, email=email, error="unconfirmed")
    try:
        credentials = SignInRequest(email=email, password=password)
        user = authenticate_user(services, credentials=credentials, client_address=client_address)
        with services.session_factory.begin() as session:
            session.delete(lock_authenticated_user(session, user))
    except (ValidationError, UnauthorizedError):
        return _render_page(401, email=email, error="invalid_credentials")
    except TooManyRequestsError:
        return _render_page(429, email=email, error="too_many_attempts")
    services.event_publisher.publish_change(user.id)
    return _render_page(200, is_deleted=True)


def _render_page(status_code: int, **context: object) -> HTMLResponse:
    html = templates.get_template("account_deletion.html").render(context)
    return HTMLResponse(html, status_code, RESPONSE_HEADERS)
