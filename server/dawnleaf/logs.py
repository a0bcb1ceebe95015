"""Logging that keeps tokens, codes, e-mail addresses and users' text out of the output."""

import logging
import traceback
from types import TracebackType

import psycopg

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s %(message)s"

# At INFO, HTTP clients log request URLs, which contain push and purchase tokens.
HTTP_CLIENT_LOGGER_NAMES = ("httpx", "httpx2", "openai")
UVICORN_LOGGER_NAMES = ("uvicorn", "uvicorn.access")

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingFormatter(logging.Formatter):
    """Format exceptions as their types and stack frames, without their messages.

    Libraries quote values in messages: PostgreSQL the failing row, SMTP servers the recipient.
    """

    def format(self, record: logging.LogRecord) -> str:
        # Celery also interpolates the exception's repr into its task failure message.
        if isinstance(record.args, dict) and "exc" in record.args:
            record.args = {**record.args, "exc": "[redacted]"}
        # Another handler's formatter may have cached an unredacted traceback.
        record.exc_text = None
        return super().format(record)

    def formatException(self, exception_info: ExceptionInfo) -> str:
        chain: list[BaseException] = []
        error = exception_info[1]
        while error is not None and error not in chain:
            chain.append(error)
            error = error.__cause__ or error.__context__
        return "\nCaused by ".join(map(_format_without_message, chain))


def configure_logging() -> None:
    formatter = RedactingFormatter(LOG_FORMAT)
    root_handler = logging.StreamHandler()
    root_handler.setFormatter(formatter)
    logging.basicConfig(level=logging.INFO, handlers=[root_handler], force=True)
    for logger_name in UVICORN_LOGGER_NAMES:
        for handler in logging.getLogger(logger_name).handlers:
            handler.setFormatter(formatter)
    for logger_name in HTTP_CLIENT_LOGGER_NAMES:
        logging.getLogger(logger_name).setLevel(logging.WARNING)


def _format_without_message(error: BaseException) -> str:
    heading = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, psycopg.Error):
        heading += f" (sqlstate={error.sqlstate}, constraint={error.diag.constraint_name})"
    return f"{heading}\n{''.join(traceback.format_tb(error.__traceback__))}".rstrip()
