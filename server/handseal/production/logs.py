"""One JSON object per line on standard output, with nothing that a user sent.

Exception messages and the arguments of libraries' log calls can quote any data, such as the address in MySQL's
"Duplicate entry" or a title's characters in a font warning. They are dropped rather than searched for secrets.
"""

import logging
import sys
import traceback
from collections.abc import Iterator

import structlog
from aiosmtplib import SMTPResponseException
from pymysql import MySQLError  # type: ignore[import-untyped]
from structlog.stdlib import ProcessorFormatter
from structlog.typing import EventDict, WrappedLogger

from handseal.errors import ApiError


def list_causes(error: BaseException) -> Iterator[BaseException]:
    yield error
    if isinstance(error, BaseExceptionGroup):
        for member in error.exceptions:
            yield from list_causes(member)
    if error.__cause__ is not None:
        yield from list_causes(error.__cause__)


def describe_exception(error: BaseException) -> dict[str, object]:
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    match error:
        case ApiError():
            description["message"] = error.detail
        case MySQLError(args=[int(code), *_]) | SMTPResponseException(code=code) | OSError(errno=int(code)):
            description["code"] = code
    return description


def replace_exception(_logger: WrappedLogger, _level: str, event: EventDict) -> EventDict:
    exc_info = event.pop("exc_info", None)
    if exc_info is True:
        exc_info = sys.exc_info()
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if isinstance(error, BaseException):
        event["exceptions"] = [describe_exception(cause) for cause in list_causes(error)]
    return event


def drop_library_arguments(_logger: WrappedLogger, _level: str, event: EventDict) -> EventDict:
    record = event["_record"]
    # Celery sees only ids, because the worker catches the exceptions of its jobs.
    if not record.name.startswith("celery"):
        event["event"] = str(record.msg)
    return event


def configure_logging() -> None:
    formatter = ProcessorFormatter(
        foreign_pre_chain=[drop_library_arguments],
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            replace_exception,
            ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ],
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(formatter)
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    logging.getLogger("handseal").setLevel(logging.INFO)
    # WeasyPrint formats the report's text into its warnings.
    logging.getLogger("weasyprint").setLevel(logging.ERROR)
    # uvicorn installs its handlers before it imports the app. Its access log holds client addresses and queries.
    for logger_name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        uvicorn_logger = logging.getLogger(logger_name)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.propagate = True
        uvicorn_logger.setLevel(logging.WARNING)
    structlog.configure(
        processors=[ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )
