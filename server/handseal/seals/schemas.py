from typing import Self

from pydantic import Field, model_validator

from handseal.schemas import ApiModel, Id, RequestModel, ServerTime, check_unique_ids


class SealRequest(RequestModel):
    photo_ids: list[Id]
    expected_revision: int | None = None

    @model_validator(mode="after")
    def check_photo_ids(self) -> Self:
        check_unique_ids(self.photo_ids)
        return self


class Seal(ApiModel):
    id: str
    file_id: str
    manifest_hash: str
    server_timestamp: ServerTime
    signature: str = Field(description="Base64 of the DER signature of `statement`")
    algorithm: str
    key_id: str
    statement: str = Field(description="The exact text of seal.json")
    manifest: str = Field(description="The exact text of manifest.json")
