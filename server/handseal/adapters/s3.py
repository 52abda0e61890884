import base64
import hashlib
import io
import itertools
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from posixpath import commonpath
from typing import IO, TYPE_CHECKING

import boto3
from botocore.awsrequest import AWSRequest
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from botocore.response import StreamingBody
from urllib3.exceptions import HTTPError

from handseal.adapters.failures import translate_failures
from handseal.errors import ServiceUnavailableError
from handseal.services import ObjectNotFoundError

if TYPE_CHECKING:
    from _typeshed import WriteableBuffer
    from mypy_boto3_s3.type_defs import ObjectIdentifierTypeDef

MAX_DELETION_COUNT = 1_000
CLIENT_CONFIG = Config(
    connect_timeout=5,
    read_timeout=30,
    retries={"mode": "standard", "total_max_attempts": 3},
    max_pool_connections=50,
    # The store checks the signed SHA-256 before it confirms a write, and AES-GCM authenticates every read.
    # That replaces the default CRC32 trailer, which some compatible stores reject.
    s3={"payload_signing_enabled": True},
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


@contextmanager
def translate_s3_failures() -> Iterator[None]:
    # botocore passes urllib3's error on if TLS fails in the middle of a body.
    with translate_failures("S3", BotoCoreError, HTTPError):
        try:
            yield
        except ClientError as error:
            code = error.response.get("Error", {}).get("Code")
            raise ServiceUnavailableError(f"S3 refused {error.operation_name} with code={code}") from error


def add_content_md5(request: AWSRequest, **_: object) -> None:
    """boto3 sends only a CRC32 with DeleteObjects, and some compatible stores require Content-MD5."""
    digest = hashlib.md5(request.body, usedforsecurity=False).digest()  # type: ignore[arg-type]
    request.headers["Content-MD5"] = base64.b64encode(digest).decode()


def remove_expect_header(request: AWSRequest, **_: object) -> None:
    """`Expect: 100-continue` costs a round trip, and botocore reads the answer with two system calls per byte."""
    del request.headers["Expect"]


def list_covering_prefixes(storage_keys: Sequence[str]) -> list[str]:
    """Return the longest common prefix of each account's keys, so that deleting a whole file needs one listing."""
    keys_by_account = itertools.groupby(sorted(storage_keys), lambda storage_key: storage_key.split("/")[:2])
    return [commonpath(list(account_keys)) for _, account_keys in keys_by_account]


class ObjectBodyReader(io.RawIOBase):
    def __init__(self, body: StreamingBody) -> None:
        self._body = body

    def readable(self) -> bool:
        return True

    def readinto(self, buffer: "WriteableBuffer") -> int:
        with translate_s3_failures():
            return self._body.readinto(buffer)  # type: ignore[arg-type]

    def close(self) -> None:
        self._body.close()
        super().close()


class S3ObjectStore:
    def __init__(
        self, *, endpoint_url: str | None, region: str, bucket: str, access_key_id: str, secret_access_key: str
    ) -> None:
        self._bucket = bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=endpoint_url,
            region_name=region,
            aws_access_key_id=access_key_id,
            aws_secret_access_key=secret_access_key,
            config=CLIENT_CONFIG,
        )
        self._client.meta.events.register("before-sign.s3.DeleteObjects", add_content_md5)
        self._client.meta.events.register("before-sign.s3.PutObject", remove_expect_header)

    def check_access(self) -> None:
        with translate_s3_failures():
            self._client.head_bucket(Bucket=self._bucket)

    def put_object(self, storage_key: str, content: IO[bytes]) -> None:
        with translate_s3_failures():
            self._client.put_object(Bucket=self._bucket, Key=storage_key, Body=content)

    def open_object(self, storage_key: str) -> IO[bytes]:
        with translate_s3_failures():
            try:
                response = self._client.get_object(Bucket=self._bucket, Key=storage_key)
            except self._client.exceptions.NoSuchKey as error:
                raise ObjectNotFoundError(storage_key) from error
        return io.BufferedReader(ObjectBodyReader(response["Body"]))

    def delete_objects(self, storage_keys: Sequence[str]) -> None:
        """Delete every version: in a versioned bucket, a deletion without a version id only hides the object."""
        with translate_s3_failures():
            versions = list(self._list_versions(storage_keys))
            for start in range(0, len(versions), MAX_DELETION_COUNT):
                response = self._client.delete_objects(
                    Bucket=self._bucket, Delete={"Objects": versions[start : start + MAX_DELETION_COUNT], "Quiet": True}
                )
                if errors := response.get("Errors"):
                    raise ServiceUnavailableError(f"S3 kept {len(errors)} objects with code={errors[0].get('Code')}")

    def _list_versions(self, storage_keys: Sequence[str]) -> Iterator["ObjectIdentifierTypeDef"]:
        """In a bucket without versioning, each object has the one version id `null`."""
        requested_keys = set(storage_keys)
        paginator = self._client.get_paginator("list_object_versions")
        for prefix in list_covering_prefixes(storage_keys):
            for page in paginator.paginate(Bucket=self._bucket, Prefix=prefix):
                for entries in (page.get("Versions", []), page.get("DeleteMarkers", [])):
                    for entry in entries:
                        if entry["Key"] in requested_keys:
                            yield {"Key": entry["Key"], "VersionId": entry["VersionId"]}
