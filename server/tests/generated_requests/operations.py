"""Reads the operations of `openapi.json` as JSON schemas, and checks a response against them."""

import json
from dataclasses import dataclass

from jsonschema import Draft202012Validator

from handseal.openapi import OPENAPI_PATH

DOCUMENT = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))
JSON_MEDIA_TYPE = "application/json"


def resolve_schemas(node):
    """Inline each `$ref`, and forbid the properties that an object does not list."""
    if isinstance(node, list):
        return [resolve_schemas(child) for child in node]
    if not isinstance(node, dict):
        return node
    if "$ref" in node:
        return resolve_schemas(DOCUMENT["components"]["schemas"][node["$ref"].rpartition("/")[2]])
    resolved_node = {key: resolve_schemas(child) for key, child in node.items()}
    return resolved_node | {"additionalProperties": False} if "properties" in node else resolved_node


def build_object_schema(schemas_by_name, required_names):
    return {"type": "object", "properties": schemas_by_name, "required": required_names, "additionalProperties": False}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    @property
    def id(self):
        return self.definition["operationId"]

    @property
    def request_schema(self):
        """An object with `path`, `query` and `header` parameters and, if the operation takes one, a `json` body."""
        parts = {location: self._build_parameter_schema(location) for location in ("path", "query", "header")}
        if body := self.definition.get("requestBody", {}).get("content", {}).get(JSON_MEDIA_TYPE):
            parts["json"] = body["schema"]
        return build_object_schema(parts, list(parts))

    def assert_response_is_documented(self, response):
        responses, status_code = self.definition["responses"], str(response.status_code)
        expected = responses.get(status_code) or responses.get(f"{status_code[0]}XX")
        assert expected, f"status_code={status_code} is not documented"
        assert [name for name in expected.get("headers", {}) if name not in response.headers] == []
        if self.method == "HEAD" or "content" not in expected:
            assert response.content == b""
            return
        media_type = response.headers["Content-Type"]
        assert media_type in expected["content"]
        if media_type == JSON_MEDIA_TYPE:
            Draft202012Validator(expected["content"][media_type]["schema"]).validate(response.json())

    def _build_parameter_schema(self, location):
        parameters = [parameter for parameter in self.definition.get("parameters", []) if parameter["in"] == location]
        return build_object_schema(
            {parameter["name"]: parameter["schema"] for parameter in parameters},
            [parameter["name"] for parameter in parameters if parameter["required"]],
        )


OPERATIONS = [
    Operation(method.upper(), path, resolve_schemas(definition))
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
