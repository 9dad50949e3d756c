"""Requests built from the OpenAPI document: a valid one, and variants with one value replaced."""

import json
from dataclasses import dataclass
from urllib.parse import quote, urlencode

from dzifa.api import create_api
from dzifa.pagination import encode_cursor

DOCUMENT = create_api().openapi()
UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"

WRONG_TYPE_VALUES = [None, [{}]]
TEXT_VALUES = [" ", "a\x00b", "a\ud800b", "ɛ😀İ\u202e\r\n%_'\"<&|!:*(\\", "²٣①４", 1]
NUMBER_VALUES = [-1, 0, 0.001, 2**31, 10**400, float("nan"), float("inf"), True]
TIME_VALUES = [
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "2026-01-01T00:00:00+23:59",
    "2026-02-30T00:00:00",
]
CURSOR_POSITIONS = [-1, 2**31 - 1, 2**63 - 1, 2**63, "\x00", *TIME_VALUES]
CURSOR_VALUES = [
    "é",
    *(encode_cursor(position) for position in CURSOR_POSITIONS),
    *(encode_cursor([position, UNKNOWN_ID]) for position in CURSOR_POSITIONS),
]


@dataclass(frozen=True)
class Operation:
    """`schema` describes the request as one object with `path`, `query`, `header` and `body`."""

    method: str
    path: str
    schema: dict

    def __str__(self):
        return f"{self.method} {self.path}"


def build_request_schema(definition):
    parts = {}
    for parameter in definition.get("parameters", []):
        part = parts.setdefault(parameter["in"], {"type": "object", "properties": {}})
        part["properties"][parameter["name"]] = parameter["schema"]
    if json_body := definition.get("requestBody", {}).get("content", {}).get("application/json"):
        parts["body"] = json_body["schema"]
    return {"type": "object", "properties": parts}


def list_operations():
    return [
        Operation(method.upper(), path, build_request_schema(definition))
        for path, definitions in DOCUMENT["paths"].items()
        for method, definition in definitions.items()
    ]


def resolve_schema(schema):
    """Follow a reference, and take the first alternative of a union."""
    if "$ref" in schema:
        return resolve_schema(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def build_valid_value(name, schema, examples):
    """`examples` has the values, by field name, that a schema cannot describe."""
    schema = resolve_schema(schema)
    if name in examples:
        return examples[name]
    if "enum" in schema:
        return schema["enum"][0]
    match schema["type"]:
        case "object":
            properties = schema["properties"].items()
            return {key: build_valid_value(key, child, examples) for key, child in properties}
        case "array":
            return [build_valid_value(name.removesuffix("s"), schema["items"], examples)]
        case "integer" | "number":
            return max(int(schema.get("minimum", 1)), 1)
        case "boolean":
            return True
        case _:
            return "/media/photo.webp" if name.endswith("url") else "teak"


def list_edge_values(name, schema):
    if name == "cursor":
        return CURSOR_VALUES
    match schema:
        case {"format": "uuid"}:
            return [UNKNOWN_ID, "a\x00b"]
        case {"format": "date-time"}:
            return TIME_VALUES + NUMBER_VALUES
        case {"enum": members}:
            return [*members, "a\ud800b"]
        case {"type": "string"}:
            max_length = schema.get("maxLength", 10_000)
            # U+FDFA has the longest Unicode decomposition, 18 characters.
            return [*TEXT_VALUES, "9" * max_length, "\ufdfa" * min(max_length, 5000)]
        case {"type": "integer" | "number"}:
            return [*NUMBER_VALUES, int(schema.get("maximum", 2**63 - 1))]
        case _:
            return ["a\ud800b"]


def generate_variants(name, schema, value):
    """Yield replacements for `value`, and then copies of it with one nested value replaced."""
    schema = resolve_schema(schema)
    yield from WRONG_TYPE_VALUES
    yield from list_edge_values(name, schema)
    if schema["type"] == "object":
        yield from generate_property_variants(schema, value)
    if schema["type"] == "array":
        item = value[0] if value else None
        yield []
        yield [item] * schema.get("maxItems", 1000)
        yield from ([variant] for variant in generate_variants(name, schema["items"], item))


def generate_property_variants(schema, values):
    for name, child_schema in schema["properties"].items():
        if name in values:
            yield {key: value for key, value in values.items() if key != name}
        for variant in generate_variants(name, child_schema, values.get(name)):
            yield values | {name: variant}


def generate_request_variants(operation, request):
    for part, schema in operation.schema["properties"].items():
        if part == "body":
            variants = generate_variants(part, schema, request[part])
        else:
            variants = generate_property_variants(schema, request[part])
        # A URL cannot omit a path parameter.
        yield from (request | {part: variant} for variant in variants if variant or part != "path")


def encode_text(value):
    return str(value).encode(errors="surrogatepass")


def encode_request(operation, request):
    """Return the arguments of `AsyncClient.request`, whose own encoders refuse invalid values."""
    path_values = {key: quote(encode_text(value)) for key, value in request.get("path", {}).items()}
    query = urlencode(request.get("query", {}), doseq=True, errors="surrogatepass")
    headers = {key: encode_text(value) for key, value in request.get("header", {}).items()}
    return {
        "method": operation.method,
        "url": f"{operation.path.format(**path_values)}?{query}",
        "headers": {"Content-Type": "application/json", **headers},
        "content": json.dumps(request["body"]) if "body" in request else None,
    }
