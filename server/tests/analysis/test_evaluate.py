import json

import pytest

from dev.tire_textures import create_tire_photo
from outlap_server.analysis.evaluate import main


def test_prints_one_line_for_each_photo_in_subdirectories(tmp_path, capsys):
    (tmp_path / "rear").mkdir()
    create_tire_photo("graining").save(tmp_path / "rear" / "CENTRE.JPG")
    (tmp_path / "corrupt.png").write_text("text")
    (tmp_path / "README.md").write_text("text")

    main([str(tmp_path)])

    assert [json.loads(line) for line in capsys.readouterr().out.splitlines()] == [
        {"path": f"{tmp_path}/corrupt.png", "condition": None},
        {"path": f"{tmp_path}/rear/CENTRE.JPG", "condition": "graining"},
    ]


def test_missing_directory_is_an_error(tmp_path, capsys):
    with pytest.raises(SystemExit):
        main([str(tmp_path / "missing")])

    assert "is not a directory with JPEG, PNG or WebP files" in capsys.readouterr().err
