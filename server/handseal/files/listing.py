import re
from datetime import datetime

from sqlmodel import and_, col, or_, select

from handseal.clock import format_server_time
from handseal.context import Context
from handseal.errors import ApiError, ErrorReason
from handseal.files.models import FileRow
from handseal.files.schemas import FilePage, FileSummary
from handseal.schemas import ID_PATTERN


def list_files(context: Context, user_id: str, cursor: str | None, limit: int) -> FilePage:
    created_at, file_id = col(FileRow.created_at_utc), col(FileRow.id)
    statement = select(FileRow).where(FileRow.user_id == user_id).order_by(created_at.desc(), file_id.desc())
    if cursor is not None:
        last_created_at, last_id = parse_cursor(cursor)
        statement = statement.where(
            or_(created_at < last_created_at, and_(created_at == last_created_at, file_id < last_id))
        )
    with context.begin_transaction() as session:
        files = session.exec(statement.limit(limit + 1)).all()
    return FilePage(
        files=[FileSummary.model_validate(file) for file in files[:limit]],
        next_cursor=format_cursor(files[limit - 1]) if len(files) > limit else None,
    )


def format_cursor(file: FileRow) -> str:
    return f"{format_server_time(file.created_at_utc)}_{file.id}"


def parse_cursor(cursor: str) -> tuple[datetime, str]:
    time_text, _, file_id = cursor.partition("_")
    try:
        if not re.fullmatch(ID_PATTERN, file_id):
            raise ValueError("malformed file id")
        return datetime.strptime(time_text.removesuffix("Z") + "+0000", "%Y-%m-%dT%H:%M:%S.%f%z"), file_id
    except ValueError as error:
        raise ApiError(ErrorReason.INVALID_REQUEST, "cursor is not a nextCursor of this route") from error
