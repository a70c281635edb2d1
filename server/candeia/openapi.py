"""Prints the OpenAPI document: `python -m candeia.openapi`."""

import json

from candeia.app import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().api_doc, indent=2, sort_keys=True))
