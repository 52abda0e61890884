from enum import StrEnum


class FileType(StrEnum):
    HOME = "home"
    VEHICLE = "vehicle"


class FileContext(StrEnum):
    MOVE_IN = "move_in"
    MOVE_OUT = "move_out"
    PICK_UP = "pick_up"
    RETURN = "return"


class FileStatus(StrEnum):
    """The server reports `draft`, `ready` and `sealed`. The others describe work in progress on the phone."""

    DRAFT = "draft"
    UPLOADING = "uploading"
    READY = "ready"
    SEALING = "sealing"
    SEALED = "sealed"
    FAILED = "failed"


class ItemState(StrEnum):
    TODO = "todo"
    DONE = "done"
    SKIPPED = "skipped"


class Condition(StrEnum):
    GOOD = "good"
    WORN = "worn"
    DAMAGED = "damaged"


class PartyRole(StrEnum):
    TENANT = "tenant"
    LANDLORD = "landlord"
    AGENT = "agent"
    RENTER = "renter"
    LENDER = "lender"
    WITNESS = "witness"


class AcknowledgementOutcome(StrEnum):
    AGREES = "agrees"
    AGREES_WITH_REMARKS = "agrees_with_remarks"
    DECLINES_TO_SIGN = "declines_to_sign"
    ABSENT = "absent"


CONTEXTS_BY_FILE_TYPE = {
    FileType.HOME: (FileContext.MOVE_IN, FileContext.MOVE_OUT),
    FileType.VEHICLE: (FileContext.PICK_UP, FileContext.RETURN),
}
