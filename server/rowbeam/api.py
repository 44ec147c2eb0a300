"""The routes and their OpenAPI document. Needs no settings, so `flask spec` runs anywhere."""

import json
import re
from typing import Any

from apiflask import APIFlask
from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json

from rowbeam import health
from rowbeam.accounts import routes as accounts
from rowbeam.ask import routes as ask
from rowbeam.auth import routes as auth
from rowbeam.errors import ErrorResponse, register_error_handlers
from rowbeam.events import routes as events
from rowbeam.orders import routes as orders

DEFAULT_MAX_BODY_BYTES = 128 * 1024
SCHEMA_PREFIX = "#/components/schemas/"


class StrictJsonProvider(DefaultJSONProvider):
    """Rejects lone surrogates, NaN and excessive nesting, which the `json` module does not."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s, allow_inf_nan=False, cache_strings="keys")


def create_api() -> APIFlask:
    app = APIFlask("rowbeam", title="Rowbeam API", version="1.0.0", enable_openapi=False)
    app.json = StrictJsonProvider(app)
    app.config.update(
        MAX_CONTENT_LENGTH=DEFAULT_MAX_BODY_BYTES,
        OPENAPI_VERSION="3.1.0",
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    for module in (auth, accounts, ask, orders, events, health):
        app.register_blueprint(module.blueprint)
    register_error_handlers(app)
    app.spec_processor(_complete_spec)
    return app


def _complete_spec(spec: Any) -> Any:
    spec = _merge_nested_schemas(spec)
    error_schema = ErrorResponse.model_json_schema(ref_template=SCHEMA_PREFIX + "{model}")
    spec["components"]["schemas"].update(error_schema.pop("$defs"), ErrorResponse=error_schema)
    for operations in spec["paths"].values():
        for operation in operations.values():
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
            operation["responses"]["default"] = {
                "description": "Error. Status 429 has a `Retry-After` header, in seconds.",
                "content": {
                    "application/json": {"schema": {"$ref": SCHEMA_PREFIX + "ErrorResponse"}}
                },
            }
    return spec


def _merge_nested_schemas(spec: Any) -> Any:
    """APIFlask copies a nested model into each parent as `Parent.Model`. Keeps one `Model`."""
    spec["components"]["schemas"] = {
        name.split(".")[-1]: schema for name, schema in spec["components"]["schemas"].items()
    }
    return json.loads(re.sub(rf"{SCHEMA_PREFIX}\w+\.", SCHEMA_PREFIX, json.dumps(spec)))
