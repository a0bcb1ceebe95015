from uuid import UUID

from dawnleaf.library.schemas import BookRead, TipRead
from dawnleaf.schemas import Schema
from dawnleaf.sync.models import EntityType


class TombstoneRead(Schema):
    id: UUID
    entity_type: EntityType
    sync_version: int


class SyncPage(Schema):
    books: list[BookRead]
    tips: list[TipRead]
    """A tip's book arrives on a later page if the book was edited after the tip."""
    tombstones: list[TombstoneRead]
    cursor: int
    """The `cursor` parameter of the next pull."""
    has_more: bool
    remaining_count: int
    """The number of rows after this page, from which the app computes its progress."""
