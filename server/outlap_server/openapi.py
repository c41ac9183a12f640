"""Writes openapi.json, from which the app's API types are generated."""

import argparse
import json
import sys
from collections.abc import Sequence
from pathlib import Path

from outlap_server.app import create_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def main(arguments: Sequence[str], openapi_path: Path = OPENAPI_PATH) -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true", help="fail if the file is out of date")
    document = json.dumps(create_api().openapi(), indent=2) + "\n"
    if not parser.parse_args(arguments).check:
        openapi_path.write_text(document)
    elif openapi_path.read_text() != document:
        sys.exit("openapi.json is out of date. Run `npm run generate:api`.")


if __name__ == "__main__":
    main(sys.argv[1:])
