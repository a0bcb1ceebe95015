"""The development Celery application, with fakes: `celery -A dev.worker worker --beat`."""

from dawnleaf.celery_app import create_celery_app
from dev.services import create_dev_services
from dev.settings import DevSettings

app = create_celery_app(create_dev_services(DevSettings()))
