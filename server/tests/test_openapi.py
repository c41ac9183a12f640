import json

import pytest

from outlap_server.app import create_api
from outlap_server.openapi import main


def test_check_accepts_the_written_file(tmp_path):
    path = tmp_path / "openapi.json"
    main([], path)

    main(["--check"], path)

    assert json.loads(path.read_text())["paths"]["/sync"]["post"]["operationId"] == "syncRecords"


def test_check_refuses_a_stale_file(tmp_path):
    path = tmp_path / "openapi.json"
    path.write_text("{}")

    with pytest.raises(SystemExit, match="out of date"):
        main(["--check"], path)


def test_every_error_response_has_the_one_shape():
    error_schemas = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operations in create_api().openapi()["paths"].values()
        for operation in operations.values()
        for status, response in operation["responses"].items()
        if int(status) >= 400
    }

    assert error_schemas == {"#/components/schemas/ErrorBody"}
