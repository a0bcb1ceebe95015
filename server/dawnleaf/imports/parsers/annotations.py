"""Highlights and notes as a reading app recorded them, before they become tips."""

import re
from bisect import bisect_left
from dataclasses import dataclass
from functools import cache

from dawnleaf.imports.comparison import compute_text_key, join_tokens
from dawnleaf.imports.parsers.positions import Position
from dawnleaf.library.schemas import MAX_NOTE_LENGTH

# Bounds the comparisons for each annotation, so that time stays linear in a file whose
# annotations all share one position.
NEIGHBOR_COUNT = 16
# A smaller fragment from the middle of a passage is a separate highlight, such as a new word.
MIN_RESIZED_FRACTION = 0.25
PHRASE_PATTERN = re.compile(r" [^\d ]+ .*\D ")


@dataclass(slots=True, eq=False)
class Annotation:
    text: str
    note: str = ""
    location_label: str = ""
    position: Position | None = None
    is_note: bool = False
    is_favorite: bool = False
    is_hidden: bool = False
    # Unix time, from formats that list annotations by position instead of chronologically.
    timestamp: float = 0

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


def split_versions(annotations: list[Annotation]) -> tuple[list[Annotation], list[Annotation]]:
    """Return the latest annotations, and those that a later one at the same position resizes."""
    chronological = sorted(annotations, key=lambda annotation: annotation.timestamp)
    successor_indexes = {
        earlier_index: later_index
        for is_note in (False, True)
        for earlier_index, later_index in find_resized_pairs(chronological, is_note=is_note)
    }
    for earlier_index, later_index in sorted(successor_indexes.items()):
        chronological[later_index].merge_annotation(chronological[earlier_index])
    earlier = {chronological[index] for index in successor_indexes}
    return (
        [annotation for annotation in annotations if annotation not in earlier],
        [annotation for annotation in annotations if annotation in earlier],
    )


def find_resized_pairs(annotations: list[Annotation], *, is_note: bool) -> list[tuple[int, int]]:
    """Return the list indexes of each earlier and later version of one passage."""
    get_key, get_tokens = cache(compute_text_key), cache(join_tokens)
    ordered = sort_by_position(annotations, is_note=is_note)
    pairs = []
    for next_offset, (position, index) in enumerate(ordered, start=1):
        for other_position, other_index in ordered[next_offset : next_offset + NEIGHBOR_COUNT]:
            if other_position.unit != position.unit or other_position.start > position.end:
                break
            earlier_index, later_index = sorted((index, other_index))
            earlier_text, later_text = (
                annotations[earlier_index].text,
                annotations[later_index].text,
            )
            if get_key(earlier_text) == get_key(later_text):
                continue
            if is_resized(get_tokens(earlier_text), get_tokens(later_text), position):
                pairs.append((earlier_index, later_index))
    return pairs


def is_resized(earlier_tokens: str, later_tokens: str, position: Position) -> bool:
    # A selection of several words can start or end inside a word, but "rule 1" is not "rule 10".
    is_phrase = PHRASE_PATTERN.fullmatch(earlier_tokens)
    if (earlier_tokens.strip() if is_phrase else earlier_tokens) in later_tokens:
        return True
    if earlier_tokens.startswith(later_tokens) or earlier_tokens.endswith(later_tokens):
        return True
    # A page is long enough to hold the same words in two unrelated highlights.
    return (
        position.unit == "location"
        and later_tokens in earlier_tokens
        and len(later_tokens) >= len(earlier_tokens) * MIN_RESIZED_FRACTION
    )
