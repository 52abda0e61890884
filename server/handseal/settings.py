from typing import Annotated

from pydantic import BaseModel, Field, SecretStr, StringConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

MEBIBYTE = 1024 * 1024

CertificateFingerprint = Annotated[str, Field(pattern=r"^[0-9A-F]{2}(:[0-9A-F]{2}){31}$")]


class Limits(BaseModel):
    json_body_bytes: int = MEBIBYTE
    photo_bytes: int = 50 * MEBIBYTE
    photo_pixels: int = 220_000_000
    photos_per_file: int = 1_000
    items_per_file: int = 500
    acknowledgements_per_file: int = 10
    unsealed_bytes_per_account: int = 10 * 1024 * MEBIBYTE
    attempts_per_code: int = 5
    hourly_codes_per_email: int = 5
    hourly_codes_per_client: int = 30
    hourly_passkey_challenges_per_client: int = 120
    passkeys_per_account: int = 10
    upload_checkpoint_idle_seconds: float = 2
    upload_timeout_idle_seconds: float = 120


class Settings(BaseSettings):
    """Each field is the environment variable of the same name; a limit is, for example, `LIMITS__PHOTO_BYTES`."""

    model_config = SettingsConfigDict(env_nested_delimiter="__", hide_input_in_errors=True)

    database_url: SecretStr
    public_url: str = Field(pattern=r"^https?://\S*[^/\s]$", description="Base of verification links, no final slash")
    secret_key: SecretStr = Field(min_length=32, description="Signs session tokens and keys the hashes of codes")
    master_keys: dict[int, SecretStr] = Field(
        min_length=1, description="Base64 AES-256 keys by version; the highest version wraps new data keys"
    )
    signing_keys: list[SecretStr] = Field(
        min_length=1, description="PEM P-256 private keys; the first signs new seals, the others their seals' reports"
    )
    app_id: str = Field(default="app.handseal", description="The iOS bundle identifier and the Android package name")
    apple_team_id: str | None = Field(
        default=None, pattern=r"^[0-9A-Z]{10}$", description="Without it, iOS has no passkeys and no app links"
    )
    android_certificate_fingerprints: list[CertificateFingerprint] = Field(
        default=[], description="SHA-256 of the app signing certificates; without one, the same holds for Android"
    )
    passkey_origin: str | None = Field(
        default=None, pattern=r"^https?://[^/\s]+$", description="Its host is the relying party; defaults to public_url"
    )
    tester_emails: set[Annotated[str, StringConstraints(to_lower=True)]] = Field(
        default=set(), description="The accounts to which sandbox and test purchases grant credits"
    )
    limits: Limits = Limits()
