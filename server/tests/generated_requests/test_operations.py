"""Sends each operation of `openapi.json` requests that are generated from its schemas, valid and invalid."""

import json
import os
import re
from collections import Counter
from copy import deepcopy
from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from tests.generated_requests.operations import JSON_MEDIA_TYPE, OPERATIONS
from tests.generated_requests.scenario import FINAL_OPERATION_IDS, Scenario

EXAMPLE_COUNT = int(os.environ.get("API_EXAMPLE_COUNT", "3"))
SEED = int(os.environ.get("API_SEED", "1"))

NO_LIMIT = 1_000_000
FIELD_DEFECTS = ["unknown value", "wrong value", "missing field"]
# Floats include NaN and the infinities, and characters include NUL and lone surrogates.
ANY_SCALAR = st.text(st.characters()) | st.integers() | st.floats() | st.booleans() | st.none()
ANY_VALUE = ANY_SCALAR | st.lists(ANY_SCALAR, max_size=3) | st.dictionaries(st.text(), ANY_SCALAR, max_size=3)


def list_defects(operation):
    """Each generated example is sent once with each defect, and last without one."""
    has_fields = any(part["properties"] for part in operation.request_schema["properties"].values())
    return [
        *(FIELD_DEFECTS if has_fields else []),
        *(["other file"] if "{fileId}" in operation.path else []),
        *(["wrong token"] if "security" in operation.definition else []),
        None,
    ]


def list_fields(container):
    """Return the container and key of each value in `container`, at any depth."""
    keys = container if isinstance(container, dict) else range(len(container)) if isinstance(container, list) else []
    return [field for key in keys for field in [(container, key), *list_fields(container[key])]]


def list_request_fields(request):
    return [field for part in request.values() for field in list_fields(part)]


def build_request(generated_request, valid_values, defect, field_index, wrong_value):
    """Put each valid value into the first field of its name, and then apply `defect` to one field."""
    request, unused_values = deepcopy(generated_request), deepcopy(valid_values)
    if defect == "unknown value" and (names := [key for _, key in list_request_fields(request) if key in valid_values]):
        del unused_values[names[field_index % len(names)]]
    for container, key in list_request_fields(request):
        if key in unused_values:
            container[key] = unused_values.pop(key)

    if fields := list_request_fields(request):
        container, key = fields[field_index % len(fields)]
        if defect == "wrong value":
            container[key] = wrong_value
        elif defect == "missing field":
            del container[key]
    return request


def encode_parameters(parameters):
    return {name: str(value).encode(errors="surrogatepass") for name, value in parameters.items() if value is not None}


def format_url(operation, request):
    path_values = encode_parameters(request["path"])
    # An empty segment, a dot or a slash would address another operation.
    segments = {name: quote(re.sub(rb"^$|[./]", b"-", value)) for name, value in path_values.items()}
    path = re.sub(r"\{(\w+)\}", lambda match: segments.get(match[1], "-"), operation.path)
    return f"{path}?" + "&".join(
        f"{name}={quote(value)}" for name, value in encode_parameters(request["query"]).items()
    )


def send_request(client, operation, request, token, binary_body):
    headers = encode_parameters(request["header"]) | {"Authorization": f"Bearer {token}"}
    if "json" in request:
        headers["Content-Type"] = JSON_MEDIA_TYPE
    content = json.dumps(request["json"]) if "json" in request else binary_body
    return client.request(operation.method, format_url(operation, request), headers=headers, content=content)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.id)
def test_generated_request_gets_a_documented_response(client, set_limits, fake_renderer, operation):
    set_limits(hourly_codes_per_email=NO_LIMIT, passkeys_per_account=NO_LIMIT, acknowledgements_per_file=NO_LIMIT)
    scenario = Scenario(client)
    counts_by_status_code = Counter()

    @seed(SEED)
    @settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
    @given(from_schema(operation.request_schema), st.integers(min_value=0), ANY_VALUE)
    def check_responses(generated_request, field_index, wrong_value):
        nonlocal scenario
        for defect in list_defects(operation):
            valid_values = scenario.create_valid_values(operation, is_other_file=defect == "other file")
            request = build_request(generated_request, valid_values, defect, field_index, wrong_value)
            token = scenario.account.token + ("x" if defect == "wrong token" else "")

            response = send_request(client, operation, request, token, valid_values.get("content"))

            counts_by_status_code[response.status_code] += 1
            if response.is_success and operation.id in FINAL_OPERATION_IDS:
                scenario = Scenario(client)
            assert not response.is_server_error, response.text
            operation.assert_response_is_documented(response)

    check_responses()

    print(f"{operation.id}: requests by status code: {dict(counts_by_status_code)}")
    assert min(counts_by_status_code) < 300, "No request succeeded, so Scenario lacks a value for this operation"
