"""Job messages. They hold ids only; each job reads its state from the database and is idempotent."""

from typing import Literal

from pydantic import BaseModel


class RenditionJob(BaseModel):
    type: Literal["rendition"] = "rendition"
    user_id: str
    file_id: str
    photo_id: str


class ReportJob(BaseModel):
    type: Literal["report"] = "report"
    user_id: str
    file_id: str


class ConsumptionJob(BaseModel):
    type: Literal["consumption"] = "consumption"
    purchase_id: str


class MaintenanceJob(BaseModel):
    type: Literal["maintenance"] = "maintenance"


Job = RenditionJob | ReportJob | ConsumptionJob | MaintenanceJob
