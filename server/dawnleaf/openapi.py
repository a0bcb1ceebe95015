"""Write the OpenAPI file: `python -m dawnleaf.openapi [output_path]`."""

import argparse
import json
from pathlib import Path

from dawnleaf.app import define_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    return json.dumps(define_api().openapi(), indent=2) + "\n"


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_path", nargs="?", type=Path, default=OPENAPI_PATH)
    parser.parse_args().output_path.write_text(render_openapi(), encoding="utf-8")
