import re
from datetime import UTC, datetime, timedelta

import pytest

from handseal.files.enums import AcknowledgementOutcome, Condition, FileContext, FileType, PartyRole
from handseal.localization.localizer import Localizer, load_catalog
from handseal.schemas import Language

ENUMS_BY_SECTION = {
    "condition": Condition,
    "context": FileContext,
    "file_type": FileType,
    "outcome": AcknowledgementOutcome,
    "role": PartyRole,
}


def get_placeholders_by_key(language):
    return {
        (section, name): set(re.findall(r"\{(\w+)\}", str(message)))
        for section, messages in load_catalog(language).items()
        for name, message in messages.items()
    }


@pytest.mark.parametrize("language", [Language.FR, Language.DE])
def test_catalog_has_the_keys_and_placeholders_of_the_english_one(language):
    assert get_placeholders_by_key(language) == get_placeholders_by_key(Language.EN)


@pytest.mark.parametrize("section", ENUMS_BY_SECTION)
def test_catalog_names_every_enum_value(section):
    assert set(load_catalog(Language.EN)[section]) == set(ENUMS_BY_SECTION[section])


@pytest.mark.parametrize(
    ("offset_hours", "expected"),
    [
        (0, "8 Jan 2027, 23:30:00 UTC"),
        (10, "9 Jan 2027, 09:30:00 UTC+10"),
        (5.5, "9 Jan 2027, 05:00:00 UTC+5:30"),
        (-8, "8 Jan 2027, 15:30:00 UTC-8"),
    ],
)
def test_timestamp_names_its_zone(offset_hours, expected):
    localizer = Localizer(Language.EN, timedelta(hours=offset_hours))

    assert localizer.format_timestamp(datetime(2027, 1, 8, 23, 30, tzinfo=UTC)) == expected
