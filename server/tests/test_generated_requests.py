"""Sends each operation of openapi.json seeded requests, both valid and invalid."""

import json
from io import BytesIO
from pathlib import Path
from urllib.parse import quote

import pytest
from hypothesis import Phase, given, settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema
from jsonschema import Draft202012Validator

from tests.support.clients import ApiClient
from tests.support.photos import build_jpeg
from tests.support.scenario import build_scenario

DOCUMENT = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())
OPERATIONS = {
    operation["operationId"]: (method.upper(), path, operation)
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
INVALID_VALUES = st.sampled_from(
    [
        *(None, True, [], {}, [None], {"a": {}}, -1, 2**63, 1e308, "NaN", "Infinity"),
        *("", " ", "\x00", "\ud800", "%", "'\"\\", "x" * 10_001, "0000-00-00", "9999-12-31"),
        *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "W10=", "WzEsMl0="),
    ]
)
FILE_CONTENTS = st.sampled_from([build_jpeg(), build_jpeg()[:200], b"", b"text"])


def resolve_references(schema):
    if isinstance(schema, list):
        return list(map(resolve_references, schema))
    if not isinstance(schema, dict):
        return schema
    if "$ref" in schema:
        return resolve_references(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    return {key: resolve_references(value) for key, value in schema.items()}


def build_object_strategy(schema, known_ids):
    """Objects that match `schema`, whose references often name a resource that exists."""
    schema = resolve_references(schema)
    required, optional = {}, {}
    for name, field_schema in schema["properties"].items():
        strategy = from_schema(field_schema, custom_formats={"uuid": st.uuids().map(str)})
        if name in known_ids:
            strategy = st.just(known_ids[name]) | strategy
        (required if name in schema.get("required", []) else optional)[name] = strategy
    return st.fixed_dictionaries(required, optional=optional)


def build_part_strategies(path, operation, known_ids):
    """Return a strategy for each of the path, query and body, and the names that each can hold."""
    segments = path.split("/")
    path_values = {
        segment[1:-1]: st.just(known_ids[segments[index - 1]])
        for index, segment in enumerate(segments)
        if segment.startswith("{")
    }
    strategies = {"path": st.fixed_dictionaries(path_values)}
    field_keys = [("path", name) for name in path_values]

    query = [entry for entry in operation.get("parameters", []) if entry["in"] == "query"]
    schemas = {
        "query": {
            "properties": {entry["name"]: entry["schema"] for entry in query},
            "required": [entry["name"] for entry in query if entry.get("required")],
        }
    }
    content = operation.get("requestBody", {}).get("content", {})
    if "application/json" in content:
        schemas["body"] = resolve_references(content["application/json"]["schema"])
    if "multipart/form-data" in content:
        strategies["form"] = st.fixed_dictionaries({"file": FILE_CONTENTS})
        field_keys.append(("form", "file"))
    for part, schema in schemas.items():
        strategies[part] = build_object_strategy(schema, known_ids)
        field_keys += [(part, name) for name in schema["properties"]]
    return strategies, field_keys


def encode_text(value):
    return quote(str(value), safe="", errors="surrogatepass")


def send_request(client, method, path, parts):
    url = path.format(**{name: encode_text(value) for name, value in parts["path"].items()})
    query = "&".join(
        f"{name}={encode_text(value)}"
        for name, value in parts["query"].items()
        if value is not None
    )
    options = {}
    if "body" in parts:
        options = {"data": json.dumps(parts["body"]), "content_type": "application/json"}
    if "form" in parts:
        file = parts["form"]["file"]
        is_file = isinstance(file, bytes)
        options["data"] = {"file": (BytesIO(file), "photo.jpg") if is_file else encode_text(file)}
    return client.request(method, url, query_string=query, **options)


def check_response(operation, response):
    assert response.status_code < 500, response.text
    responses = operation["responses"]
    is_error = response.status_code >= 400
    description = responses["default"] if is_error else responses[str(response.status_code)]
    content = description.get("content", {})
    if "application/json" in content:
        Draft202012Validator(
            resolve_references(content["application/json"]["schema"]),
            format_checker=Draft202012Validator.FORMAT_CHECKER,
        ).validate(response.json)
    else:
        assert bool(response.data) == bool(content)


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_operation_answers_as_documented(operation_id, member, other_member, staff):
    method, path, operation = OPERATIONS[operation_id]
    client = staff if path.startswith("/staff/") else member
    if operation_id == "refreshTokens":
        client = ApiClient(member.app, member.refresh_token)
    known_ids = build_scenario(member, other_member, staff)
    strategies, field_keys = build_part_strategies(path, operation, known_ids)
    valid_parts = st.fixed_dictionaries(strategies)

    # Requests change the database, so a failure cannot be replayed for shrinking.
    @settings(max_examples=10, phases=[Phase.generate])
    @given(valid_parts)
    def send_valid_request(parts):
        check_response(operation, send_request(client, method, path, parts))

    @settings(max_examples=8 * max(len(field_keys), 1), phases=[Phase.generate])
    @given(valid_parts, st.sampled_from([*field_keys, ("query", "unknown")]), INVALID_VALUES)
    def send_invalid_request(parts, field_key, value):
        part, name = field_key
        invalid_parts = parts | {part: parts[part] | {name: value}}
        check_response(operation, send_request(client, method, path, invalid_parts))

    send_valid_request()
    send_invalid_request()


def test_body_is_documented_as_required_only_if_a_field_is():
    for _, _, operation in OPERATIONS.values():
        for content in operation.get("requestBody", {}).get("content", {}).values():
            has_required_field = "required" in resolve_references(content["schema"])

            assert operation["requestBody"]["required"] is has_required_field, operation[
                "operationId"
            ]
