"""Prints the OpenAPI document: `python -m parchi.export_openapi`."""

import json

from parchi.app import create_api
from parchi.openapi import build_openapi_document

if __name__ == "__main__":
    print(json.dumps(build_openapi_document(create_api()), indent=2))
