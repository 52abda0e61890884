import base64
from datetime import datetime

from sqlalchemy import VARBINARY, LargeBinary, String
from sqlalchemy.dialects.mysql import MEDIUMBLOB
from sqlmodel import Field, SQLModel

from handseal.database import ID_TYPE, SHA256_TYPE, UtcTime
from handseal.seals.schemas import Seal
from handseal.seals.signing import KEY_ID_LENGTH, SEAL_ALGORITHM

SIGNATURE_TYPE = VARBINARY(72)


class SigningKeyRow(SQLModel, table=True):
    """Every public key that ever signed. Rows are never removed."""

    __tablename__ = "signing_key"

    key_id: str = Field(sa_type=String(KEY_ID_LENGTH), primary_key=True)
    public_key_pem: str
    created_at: datetime = Field(sa_type=UtcTime)
    revoked_at: datetime | None = Field(default=None, sa_type=UtcTime)


class SealRow(SQLModel, table=True):
    """`manifest` and `statement` are the exact bytes that were hashed and signed."""

    __tablename__ = "seal"

    file_id: str = Field(sa_type=ID_TYPE, primary_key=True, foreign_key="inspection_file.id", ondelete="CASCADE")
    id: str = Field(sa_type=String(14), unique=True)
    manifest: bytes = Field(sa_type=MEDIUMBLOB)
    manifest_hash: str = Field(sa_type=SHA256_TYPE)
    statement: bytes = Field(sa_type=LargeBinary)
    signature: bytes = Field(sa_type=SIGNATURE_TYPE)
    key_id: str = Field(sa_type=String(KEY_ID_LENGTH), foreign_key="signing_key.key_id", index=True)
    server_timestamp: datetime = Field(sa_type=UtcTime)

    def to_schema(self) -> Seal:
        return Seal(
            id=self.id,
            file_id=self.file_id,
            manifest_hash=self.manifest_hash,
            server_timestamp=self.server_timestamp,
            signature=base64.b64encode(self.signature).decode(),
            algorithm=SEAL_ALGORITHM,
            key_id=self.key_id,
            statement=self.statement.decode(),
            manifest=self.manifest.decode(),
        )
