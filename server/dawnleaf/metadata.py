"""The metadata of every table. Importing a models module registers its tables."""

from importlib import import_module

from dawnleaf.database import Base

PACKAGES_WITH_MODELS = (
    "ai",
    "auth",
    "billing",
    "daily_selections",
    "imports",
    "library",
    "scheduler",
    "sync",
    "users",
)

for package_name in PACKAGES_WITH_MODELS:
    import_module(f"dawnleaf.{package_name}.models")

metadata = Base.metadata
