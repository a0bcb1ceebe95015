"""The production Celery application: `celery -A dawnleaf.worker worker`, and `... beat`."""

from dawnleaf.celery_app import create_celery_app
from dawnleaf.production import create_production_services

app = create_celery_app(create_production_services())
