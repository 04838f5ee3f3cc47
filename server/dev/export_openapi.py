"""Writes openapi.json, with the socket's events as components. The app's types come from it."""

import json
from pathlib import Path
from typing import Any

from dev.settings import DevSettings
from sitwith.application import create_app
from sitwith.live.protocol import AppFrame, ServerFrame
from sitwith.services import build_services

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"
REFERENCE_TEMPLATE = "#/components/schemas/{model}"


def build_socket_schemas() -> dict[str, Any]:
    app_frame = AppFrame.model_json_schema(ref_template=REFERENCE_TEMPLATE, mode="validation")
    server_frame = ServerFrame.model_json_schema(
        ref_template=REFERENCE_TEMPLATE, mode="serialization"
    )
    event_schemas = app_frame.pop("$defs") | server_frame.pop("$defs")
    return {**event_schemas, "AppFrame": app_frame, "ServerFrame": server_frame}


def main() -> None:
    settings = DevSettings()
    document = create_app(settings, build_services(settings)).openapi()
    schemas = build_socket_schemas() | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    main()
