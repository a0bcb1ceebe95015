"""Rules that decide whether two spellings name the same book or the same passage."""

import hashlib
import re
import unicodedata
from collections import defaultdict
from collections.abc import Hashable
from itertools import islice
from typing import Generic, TypeVar

BookT = TypeVar("BookT", bound=Hashable)

# Keeps time linear in a file that gives one title thousands of authors.
MAX_COMPARED_AUTHOR_COUNT = 20
TYPOGRAPHIC_EQUIVALENTS = {"\u2018": "'", "\u2019": "'", "\u201c": '"', "\u201d": '"'}
# A word in scripts that separate words with spaces, or any other character but punctuation.
TOKEN_PATTERN = re.compile(r"[0-9a-z\u00c0-\u0dff\u1e00-\u1fff]+|[^\s.,;:!?\"'«»()。、「」]")
INVISIBLE_PATTERN = re.compile(r"[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
ACCENT_PATTERN = re.compile(r"[\u0300-\u036f]")


def fold_text(text: str) -> str:
    """Return `text` without differences of letter case, Unicode form or quotation mark style."""
    folded_text = unicodedata.normalize("NFKC", text).casefold()
    for typographic_mark, plain_mark in TYPOGRAPHIC_EQUIVALENTS.items():
        folded_text = folded_text.replace(typographic_mark, plain_mark)
    return folded_text


def compute_text_key(text: str) -> str:
    # Whitespace is dropped because Kindle's desktop apps insert spaces around punctuation.
    return "".join(fold_text(INVISIBLE_PATTERN.sub("", text)).split())


def compute_fingerprint(text: str) -> bytes:
    """Return a digest of `text`. Digests are stored, so this function must never change."""
    return hashlib.blake2b(compute_text_key(text).encode(), digest_size=16).digest()


def join_tokens(text: str) -> str:
    """Return a form of `text` in which a substring match is a match of whole words."""
    return f" {' '.join(TOKEN_PATTERN.findall(fold_text(text)))} "


def split_author_names(author: str | None) -> frozenset[str]:
    decomposed_author = unicodedata.normalize("NFD", fold_text(author or ""))
    tokens = TOKEN_PATTERN.findall(ACCENT_PATTERN.sub("", decomposed_author))
    return frozenset(token for token in tokens if token[0].isalnum())


def is_abbreviation(names: frozenset[str], full_names: frozenset[str]) -> bool:
    """Return whether each of `names` is one of `full_names`, or the initial of another."""
    return names - full_names <= {name[0] for name in full_names - names}


def are_names_compatible(names: frozenset[str], other_names: frozenset[str]) -> bool:
    return is_abbreviation(names, other_names) or is_abbreviation(other_names, names)


def are_authors_compatible(author: str | None, other_author: str | None) -> bool:
    return are_names_compatible(split_author_names(author), split_author_names(other_author))


class BookIndex(Generic[BookT]):
    """Finds books by title and author, ignoring case, spacing and the order of names."""

    def __init__(self) -> None:
        self._entries: dict[str, dict[frozenset[str], list[BookT]]] = defaultdict(dict)

    def add_book(self, title: str, author: str | None, book: BookT) -> None:
        books_by_author = self._entries[compute_text_key(title)]
        books_by_author.setdefault(split_author_names(author), []).append(book)

    def find_books(self, title: str, author: str | None) -> list[BookT]:
        """Return the books with this `title` and `author`.

        Initials or a missing middle name, co-author or author also match, if only one book does.
        """
        books_by_author = self._entries.get(compute_text_key(title), {})
        names = split_author_names(author)
        if names in books_by_author:
            return books_by_author[names]
        similar_books = {
            book
            for indexed_names, books in islice(books_by_author.items(), MAX_COMPARED_AUTHOR_COUNT)
            if are_names_compatible(names, indexed_names)
            for book in books
        }
        return list(similar_books) if len(similar_books) == 1 else []
