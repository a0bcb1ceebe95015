"""The user's tips, indexed for comparison with the tips of a file."""

from collections import defaultdict
from dataclasses import dataclass, field
from functools import cached_property
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dawnleaf.exports.service import ROW_BATCH_SIZE
from dawnleaf.imports.comparison import compute_fingerprint
from dawnleaf.imports.models import ImportedTip
from dawnleaf.library.models import Tip


class SavedTip(NamedTuple):
    id: UUID
    text: str
    highlight_text: str | None
    note: str | None
    source_location: str | None


@dataclass
class BookTips:
    current: list[SavedTip] = field(default_factory=list)
    # By the fingerprint of their text in a file. They may have been edited or moved since.
    imported: dict[bytes, SavedTip] = field(default_factory=dict)
    deleted_fingerprints: set[bytes] = field(default_factory=set)

    def find_tip(self, fingerprint: bytes) -> SavedTip | None:
        return self.imported.get(fingerprint) or self._current_by_fingerprint.get(fingerprint)

    @cached_property
    def _current_by_fingerprint(self) -> dict[bytes, SavedTip]:
        return {
            compute_fingerprint(text): tip
            for tip in self.current
            for text in (tip.text, tip.highlight_text)
            if text
        }


class SavedTips(NamedTuple):
    by_id: dict[UUID | None, SavedTip]
    by_book_id: defaultdict[UUID | None, BookTips]


def load_saved_tips(session: Session, user_id: UUID) -> SavedTips:
    saved_tips = SavedTips({}, defaultdict(BookTips))
    tip_rows = session.execute(
        select(Tip.book_id, Tip.id, Tip.text, Tip.highlight_text, Tip.note, Tip.source_location)
        .where(Tip.user_id == user_id)
        .execution_options(yield_per=ROW_BATCH_SIZE)
    )
    for book_id, tip_id, text, highlight_text, note, source_location in tip_rows:
        tip = SavedTip(tip_id, text, highlight_text, note, source_location)
        saved_tips.by_id[tip_id] = tip
        saved_tips.by_book_id[book_id].current.append(tip)

    imported_rows = session.execute(
        select(ImportedTip.book_id, ImportedTip.tip_id, ImportedTip.fingerprint)
        .where(ImportedTip.user_id == user_id)
        .execution_options(yield_per=ROW_BATCH_SIZE)
    )
    for book_id, tip_id, fingerprint in imported_rows:
        book_tips = saved_tips.by_book_id[book_id]
        if tip_id in saved_tips.by_id:
            book_tips.imported[fingerprint] = saved_tips.by_id[tip_id]
        else:
            book_tips.deleted_fingerprints.add(fingerprint)
    return saved_tips
