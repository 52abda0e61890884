from typing import Literal

from handseal.schemas import ApiModel, RequestModel


class FileChanged(ApiModel):
    type: Literal["file_changed"] = "file_changed"
    file_id: str


class ReportReady(ApiModel):
    type: Literal["report_ready"] = "report_ready"
    file_id: str


class CreditsChanged(ApiModel):
    type: Literal["credits_changed"] = "credits_changed"


Event = FileChanged | ReportReady | CreditsChanged


class SubscriptionRequest(RequestModel):
    token: str
