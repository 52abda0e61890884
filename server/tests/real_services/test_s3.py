import os
from http.client import HTTPResponse
from io import BytesIO
from ssl import SSLError
from unittest.mock import patch

import pytest

from handseal.adapters.s3 import S3ObjectStore
from handseal.errors import ServiceUnavailableError
from handseal.services import ObjectNotFoundError
from tests.support.api import generate_id

KEY = "users/a/files/1"


@pytest.fixture
def bucket(s3_client):
    bucket = generate_id()
    s3_client.create_bucket(Bucket=bucket)
    return bucket


@pytest.fixture
def object_store(minio, base_environment, bucket):
    return S3ObjectStore(
        endpoint_url=minio.url,
        region="us-east-1",
        bucket=bucket,
        access_key_id=base_environment["S3_ACCESS_KEY_ID"],
        secret_access_key=base_environment["S3_SECRET_ACCESS_KEY"],
    )


def list_version_keys(s3_client, bucket):
    listing = s3_client.list_object_versions(Bucket=bucket)
    return [entry["Key"] for entry in listing.get("Versions", []) + listing.get("DeleteMarkers", [])]


def test_read_is_short_only_at_the_end(object_store):
    content = os.urandom(2_500_000)
    object_store.put_object(KEY, BytesIO(content))

    with object_store.open_object(KEY) as stream:
        chunks = [stream.read(1_000_000) for _ in range(3)]

    assert chunks == [content[:1_000_000], content[1_000_000:2_000_000], content[2_000_000:]]


def test_write_that_is_altered_in_transit_is_refused(object_store, s3_client, bucket):
    def alter_body(request, **_):
        request.body = b"altered"

    object_store._client.meta.events.register("before-send.s3.PutObject", alter_body)

    with pytest.raises(ServiceUnavailableError, match="XAmzContentSHA256Mismatch"):
        object_store.put_object(KEY, BytesIO(b"content"))
    assert list_version_keys(s3_client, bucket) == []


@pytest.mark.parametrize("error", [SSLError, ConnectionResetError, TimeoutError])
def test_connection_that_fails_during_a_read_is_an_outage(object_store, error):
    object_store.put_object(KEY, BytesIO(b"content"))

    with (
        object_store.open_object(KEY) as stream,
        patch.object(HTTPResponse, "read", side_effect=error),
        pytest.raises(ServiceUnavailableError),
    ):
        stream.read(1)


def test_missing_object_is_not_found(object_store):
    with pytest.raises(ObjectNotFoundError):
        object_store.open_object(KEY)


def test_missing_bucket_is_an_outage_and_not_a_missing_object(object_store, s3_client, bucket):
    s3_client.delete_bucket(Bucket=bucket)

    with pytest.raises(ServiceUnavailableError, match="NoSuchBucket"):
        object_store.open_object(KEY)


def test_deletion_removes_only_the_named_keys(object_store, s3_client, bucket):
    for storage_key in (KEY, f"{KEY}0", "users/a/files/2", "users/b/files/1"):
        object_store.put_object(storage_key, BytesIO(b"content"))

    object_store.delete_objects([KEY, "users/a/files/2", "users/b/files/1", "users/c/missing"])

    assert list_version_keys(s3_client, bucket) == [f"{KEY}0"]


def test_deletion_removes_every_version_and_delete_marker(object_store, s3_client, bucket, monkeypatch):
    monkeypatch.setattr("handseal.adapters.s3.MAX_DELETION_COUNT", 2)
    s3_client.put_bucket_versioning(Bucket=bucket, VersioningConfiguration={"Status": "Enabled"})
    for _ in range(2):
        object_store.put_object(KEY, BytesIO(b"content"))
    s3_client.delete_object(Bucket=bucket, Key=KEY)

    object_store.delete_objects([KEY])

    assert list_version_keys(s3_client, bucket) == []
