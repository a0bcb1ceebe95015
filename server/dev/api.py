"""The development API, with fakes and `/dev` routes: `uvicorn dev.api:app`."""

import gc
import logging

from dawnleaf.app import create_app
from dawnleaf.logs import configure_logging
from dev import billing_router, daily_job_router, fake_mailer
from dev.services import create_dev_services
from dev.settings import DevSettings

configure_logging()
# The dev panel polls these routes.
logging.getLogger("uvicorn.access").addFilter(lambda record: "GET /dev/" not in record.getMessage())

app = create_app(create_dev_services(DevSettings()))
app.include_router(fake_mailer.router)
app.include_router(billing_router.router)
app.include_router(daily_job_router.router)

# Full collections otherwise traverse every imported module, which slows large reads.
gc.freeze()
