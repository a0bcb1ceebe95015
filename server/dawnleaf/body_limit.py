from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEBIBYTE = 1024 * 1024
MAX_BODY_BYTES = MEBIBYTE // 2
# A 20 MiB file, plus the multipart framing and the book selection.
MAX_UPLOAD_BODY_BYTES = 22 * MEBIBYTE
UPLOAD_PATHS = ("/imports", "/imports/preview")


class BodyLimitMiddleware:
    """Refuse an oversized request body with 413, without reading the rest of it.

    Starlette's own limit answers in plain text, whereas this one reaches the error handlers.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        is_upload = scope["path"].endswith(UPLOAD_PATHS)
        max_bytes = MAX_UPLOAD_BODY_BYTES if is_upload else MAX_BODY_BYTES
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _check_size(int(Headers(scope=scope).get("content-length", 0)), max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _check_size(received_bytes, max_bytes)
            return message

        await self._app(scope, receive_within_limit, send)


def _check_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise HTTPException(413, f"request body must be at most {max_bytes} bytes")
