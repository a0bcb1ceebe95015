"""The production API: `uvicorn dawnleaf.api:app`."""

import gc

from dawnleaf.app import create_app
from dawnleaf.logs import configure_logging
from dawnleaf.production import create_production_services

configure_logging()
app = create_app(create_production_services())

# Full collections otherwise traverse every imported module, which slows large reads.
gc.freeze()
