"""The operations of server/openapi.json, and minimal valid requests for them."""

import json
from dataclasses import dataclass
from pathlib import Path

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
DOCUMENT = json.loads(OPENAPI_PATH.read_text("utf-8"))
CLIENT_CHOSEN_ID_NAMES = {"syncId"}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    def list_inputs(self):
        """Return `(location, name, schema, is_required)` of each parameter and JSON property."""
        inputs = [
            (entry["in"], entry["name"], resolve_schema(entry["schema"]), entry.get("required"))
            for entry in self.definition.get("parameters", [])
        ]
        content = self.definition.get("requestBody", {}).get("content", {})
        body = resolve_schema(content.get("application/json", {}).get("schema", {}))
        return inputs + [
            ("body", name, resolve_schema(schema), name in body.get("required", []))
            for name, schema in body.get("properties", {}).items()
        ]

    def list_reference_names(self):
        """Return the names of the inputs that hold the id of an existing record."""
        return [
            name
            for location, name, schema, _is_required in self.list_inputs()
            if schema.get("format") == "uuid"
            and (location == "path" or name.endswith("Id"))
            and name not in CLIENT_CHOSEN_ID_NAMES
        ]

    def send_request(self, client, record_id):
        """Send the required inputs, with `record_id` in each input that refers to a record."""
        values = {"path": {}, "query": {}, "body": {}}
        reference_names = self.list_reference_names()
        for location, name, schema, is_required in self.list_inputs():
            if name in reference_names:
                values[location][name] = str(record_id)
            elif is_required:
                values[location][name] = build_example(schema)
        return client.open(
            self.path.format(**values["path"]),
            method=self.method,
            query_string=values["query"],
            json=values["body"],
        )


def resolve_schema(schema):
    """Follow `$ref`, and take the first member of a union."""
    if "$ref" in schema:
        return resolve_schema(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def build_example(schema):
    if "enum" in schema:
        return schema["enum"][0]
    examples = {"string": "example", "integer": 1, "number": 1, "boolean": True, "array": []}
    return examples.get(schema.get("type"), {})


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
