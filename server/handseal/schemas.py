"""Base classes and field types of all request and response bodies."""

import re
from collections.abc import Iterable
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, get_args

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    ValidationInfo,
    WithJsonSchema,
    field_validator,
)
from pydantic.alias_generators import to_camel

from handseal.clock import format_server_time

ID_PATTERN = r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$"
SHA256_PATTERN = r"^[0-9a-f]{64}$"
DEVICE_TIME_PATTERN = re.compile(
    r"(?P<seconds>[12]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d)(?:\.(?P<fraction>\d{1,9}))?(?P<offset>Z|[+-]\d\d:[0-5]\d)",
    re.ASCII,
)
FORBIDDEN_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")
# The characters that JavaScript's `trim` removes, so that the app and the server store the same text.
WHITESPACE = (
    "\t\n\v\f\r \xa0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)

# The default of a field that a PATCH body may omit but may not set to null. Read it through `get_changes`.
UNSET: Any = None


def normalize_device_time(value: str) -> str:
    """Return the RFC 3339 time with exactly three fractional digits and its original offset."""
    match = DEVICE_TIME_PATTERN.fullmatch(value)
    if match is None:
        raise ValueError("expected an RFC 3339 time with an offset")
    milliseconds = (match["fraction"] or "").ljust(3, "0")[:3]
    normalized_time = f"{match['seconds']}.{milliseconds}{match['offset']}"
    datetime.fromisoformat(normalized_time)  # Raises ValueError for a date or time that does not exist.
    return normalized_time


def check_unique_ids(ids: Iterable[str]) -> None:
    id_list = list(ids)
    if len(set(id_list)) != len(id_list):
        raise ValueError("ids must be unique")


Id = Annotated[str, Field(pattern=ID_PATTERN)]
Sha256 = Annotated[str, Field(pattern=SHA256_PATTERN)]
DeviceTime = Annotated[str, AfterValidator(normalize_device_time)]
ServerTime = Annotated[datetime, PlainSerializer(format_server_time), WithJsonSchema({"type": "string"})]


class Language(StrEnum):
    EN = "en"
    FR = "fr"
    DE = "de"


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, from_attributes=True
    )


class RequestModel(ApiModel):
    """Trims every string, refuses characters that cannot be stored, and turns blank optional text into null."""

    @field_validator("*", mode="before")
    @classmethod
    def normalize_text(cls, value: object, info: ValidationInfo) -> object:
        if not isinstance(value, str):
            return value
        if FORBIDDEN_CHARACTER_PATTERN.search(value):
            raise ValueError("text must not contain NUL or a lone surrogate")
        text = value.strip(WHITESPACE)
        is_nullable = type(None) in get_args(cls.model_fields[str(info.field_name)].annotation)
        return None if is_nullable and not text else text

    def get_changes(self, *, exclude: Iterable[str] = ()) -> dict[str, Any]:
        """Return the fields that the request named, explicit nulls included."""
        return {name: getattr(self, name) for name in self.model_fields_set.difference(exclude)}
