from collections.abc import Iterator
from contextlib import contextmanager

from handseal.errors import ServiceUnavailableError


@contextmanager
def translate_failures(service_name: str, *error_types: type[Exception]) -> Iterator[None]:
    """Raise `ServiceUnavailableError` for `error_types`. A library's message may quote user data, so it is dropped."""
    try:
        yield
    except error_types as error:
        raise ServiceUnavailableError(f"{service_name} failed with {type(error).__name__}") from error
