"""Messages, dates and numbers in one language, for reports, archives, web pages and e-mails."""

import tomllib
from datetime import UTC, datetime, timedelta, timezone
from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import Any

from babel import Locale
from babel.dates import format_date
from babel.numbers import get_decimal_symbol

CATALOG_DIRECTORY = Path(__file__).parent / "catalogs"
LOCALE_BY_LANGUAGE = {"en": "en_GB", "fr": "fr_FR", "de": "de_DE"}


@cache
def load_catalog(language: str) -> dict[str, Any]:
    return tomllib.loads((CATALOG_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8"))


class Localizer:
    """Formats text in one language, and times at one UTC offset."""

    def __init__(self, language: str, utc_offset: timedelta = timedelta()) -> None:
        self.catalog = load_catalog(language)
        self.locale = Locale.parse(LOCALE_BY_LANGUAGE[language])
        self.time_zone = timezone(utc_offset)

    def translate(self, key: str, count: int = 0, **values: object) -> str:
        """Return the message at the dotted key; count selects its plural form."""
        section, name = key.split(".")
        message = self.catalog[section][name]
        if isinstance(message, dict):
            message = message.get(self.locale.plural_form(count), message["other"])
        return str(message.format(count=count, **values))

    def format_date(self, moment: datetime) -> str:
        return format_date(moment.astimezone(self.time_zone), "medium", self.locale)

    def format_time(self, moment: datetime) -> str:
        return format_clock_time(moment.astimezone(self.time_zone))

    def format_timestamp(self, moment: datetime) -> str:
        return f"{self.format_date(moment)}, {self.format_time(moment)}"

    def format_utc_timestamp(self, moment: datetime) -> str:
        utc_moment = moment.astimezone(UTC)
        return f"{format_date(utc_moment, 'medium', self.locale)}, {format_clock_time(utc_moment)}"

    def format_decimal(self, value: Decimal | str) -> str:
        """Keep every digit as entered, ungrouped, so that a reading can be compared with its photo."""
        return f"{Decimal(value):f}".replace(".", get_decimal_symbol(self.locale))


def format_clock_time(moment: datetime) -> str:
    """Return the time with its zone, such as 16:52:10 UTC+1 or 21:22:10 UTC+5:30."""
    offset = f"{moment:%z}"
    sign, hours, minutes = offset[0], int(offset[1:3]), offset[3:5]
    zone = f"UTC{sign}{hours}:{minutes}".removesuffix(":00").removesuffix("+0")
    return f"{moment:%H:%M:%S} {zone}"
