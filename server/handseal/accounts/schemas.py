from enum import StrEnum

from handseal.schemas import UNSET, ApiModel, RequestModel, ServerTime


class LocationDefault(StrEnum):
    ASK = "ask"
    ON = "on"
    OFF = "off"


class User(ApiModel):
    id: str
    email: str
    created_at: ServerTime
    location_default: LocationDefault


class AccountUpdate(RequestModel):
    location_default: LocationDefault = UNSET
