"""Highlights and notes as a reading app recorded them, before they become tips."""

from bisect import bisect_left
from dataclasses import dataclass
from functools import cache

from dawnleaf.imports.comparison import join_tokens
from dawnleaf.imports.parsers.positions import Position
from dawnleaf.library.schemas import MAX_NOTE_LENGTH

# Bounds the comparisons for each annotation, so that time stays linear in a file whose
# annotations all share one position.
NEIGHBOR_COUNT = 16


@dataclass(slots=True, eq=False)
class Annotation:
    text: str
    note: str = ""
    location_label: str = ""
    position: Position | None = None
    is_note: bool = False
    is_favorite: bool = False
    is_hidden: bool = False

    def append_note(self, note: str) -> None:
        # Kindle writes a new entry each time a note is saved, so a later one may extend it.
        if note.startswith(self.note):
            self.note = note
        elif len(self.note) <= MAX_NOTE_LENGTH and note not in self.note:
            self.note = f"{self.note}\n\n{note}"

    def merge_annotation(self, other: "Annotation") -> None:
        """Take over the user's additions to `other`, another version of the same passage."""
        self.append_note(other.note)
        self.is_favorite |= other.is_favorite
        self.is_hidden &= other.is_hidden


def sort_by_position(annotations: list[Annotation], *, is_note: bool) -> list[tuple[Position, int]]:
    """Return the position and list index of each note or highlight that has a position."""
    return sorted(
        (annotation.position, index)
        for index, annotation in enumerate(annotations)
        if annotation.position and annotation.is_note == is_note
    )


def attach_notes(annotations: list[Annotation]) -> list[Annotation]:
    """Move each note into the highlight at its position and return the remaining annotations."""
    highlights = sort_by_position(annotations, is_note=False)
    attached_indexes = set()
    for note_position, note_index in sort_by_position(annotations, is_note=True):
        middle = bisect_left(highlights, (note_position, note_index))
        neighbors = highlights[max(0, middle - NEIGHBOR_COUNT) : middle + NEIGHBOR_COUNT]
        # Kindle anchors a note at the end of its highlight, and writes the two side by side.
        candidates = [
            (position.end != note_position.start, abs(index - note_index), index)
            for position, index in neighbors
            if position.unit == note_position.unit
            and position.start <= note_position.start <= position.end
        ]
        if candidates:
            *_, highlight_index = min(candidates)
            annotations[highlight_index].append_note(annotations[note_index].text)
            attached_indexes.add(note_index)
    return [item for index, item in enumerate(annotations) if index not in attached_indexes]


def remove_earlier_versions(annotations: list[Annotation]) -> list[Annotation]:
    """Return `annotations` without those that a later one at the same position resizes."""
    successor_indexes = {
        earlier_index: later_index
        for is_note in (False, True)
        for earlier_index, later_index in find_resized_pairs(annotations, is_note=is_note)
    }
    for earlier_index, later_index in sorted(successor_indexes.items()):
        annotations[later_index].merge_annotation(annotations[earlier_index])
    return [item for index, item in enumerate(annotations) if index not in successor_indexes]


def find_resized_pairs(annotations: list[Annotation], *, is_note: bool) -> list[tuple[int, int]]:
    get_tokens = cache(join_tokens)
    ordered = sort_by_position(annotations, is_note=is_note)
    pairs = []
    for next_offset, (position, index) in enumerate(ordered, start=1):
        for other_position, other_index in ordered[next_offset : next_offset + NEIGHBOR_COUNT]:
            if other_position.unit != position.unit or other_position.start > position.end:
                break
            earlier_index, later_index = sorted((index, other_index))
            earlier_tokens = get_tokens(annotations[earlier_index].text)
            if is_resized(earlier_tokens, get_tokens(annotations[later_index].text), position):
                pairs.append((earlier_index, later_index))
    return pairs


def is_resized(earlier_tokens: str, later_tokens: str, position: Position) -> bool:
    if earlier_tokens in later_tokens:
        return earlier_tokens != later_tokens
    if position.unit == "page":
        # A page is long enough to hold the same word in two unrelated highlights.
        return earlier_tokens.startswith(later_tokens) or earlier_tokens.endswith(later_tokens)
    return later_tokens in earlier_tokens
