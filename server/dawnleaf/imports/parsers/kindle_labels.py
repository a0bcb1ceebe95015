"""The kind of a Kindle entry, from word stems in the languages of Kindle's interface."""

import re
from enum import Enum, auto


class EntryKind(Enum):
    HIGHLIGHT = auto()
    NOTE = auto()
    BOOKMARK = auto()
    ARTICLE = auto()


KIND_PATTERNS = {
    EntryKind.HIGHLIGHT: re.compile(
        "highlight|marki?er|subray|resalt|surlign|evidenzia|destaque|标注|標註|ハイライト|выделен"
    ),
    EntryKind.BOOKMARK: re.compile(
        "bookmark|lesezeichen|marcador|signet|segnalibro|bladwijzer|书签|書籤|ブックマーク|закладк"
    ),
    EntryKind.NOTE: re.compile("not[aei]|笔记|筆記|备注|メモ|заметк|примечан"),
    EntryKind.ARTICLE: re.compile("art[ií][ckg]|文章|記事|стать"),
}


def find_entry_kind(folded_label: str) -> EntryKind | None:
    matches = (kind for kind, pattern in KIND_PATTERNS.items() if pattern.search(folded_label))
    return next(matches, None)
