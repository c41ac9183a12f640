"""Prints one JSON line, `{"path", "condition"}`, for each photo under a directory.

Usage: python -m outlap_server.analysis.evaluate DIRECTORY
"""

import argparse
import json
import sys
from pathlib import Path

from PIL import Image, ImageOps

from outlap_server.analysis.conditions import Condition
from outlap_server.analysis.vision.pipeline import analyze_photo

PHOTO_SUFFIXES = {".jpg", ".jpeg", ".png", ".webp"}


def find_photo_paths(directory: Path) -> list[Path]:
    return sorted(path for path in directory.rglob("*") if path.suffix.lower() in PHOTO_SUFFIXES)


def evaluate_photo(path: Path) -> Condition | None:
    """Returns None for a photo that is unreadable, rejected or unclear."""
    try:
        with Image.open(path) as photo:
            return analyze_photo(ImageOps.exif_transpose(photo)).condition
    except (OSError, Image.DecompressionBombError) as error:
        sys.stderr.write(f"Cannot decode {path}: {error}\n")
        return None


def main(arguments: list[str]) -> None:
    parser = argparse.ArgumentParser(description="Prints the wear condition of each photo.")
    parser.add_argument("directory", type=Path, help="searched recursively")
    directory: Path = parser.parse_args(arguments).directory
    paths = find_photo_paths(directory)
    if not paths:
        parser.error(f"{directory} is not a directory with JPEG, PNG or WebP files")
    for path in paths:
        sys.stdout.write(json.dumps({"path": str(path), "condition": evaluate_photo(path)}) + "\n")


if __name__ == "__main__":
    main(sys.argv[1:])
