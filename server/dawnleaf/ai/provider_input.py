"""The one place where user data is prepared to leave for the AI provider."""

import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from dawnleaf.ai.client import SourceTip
from dawnleaf.ai.contact_redaction import redact_contact_details
from dawnleaf.ai.name_redaction import is_single_name, redact_full_name, redact_name_parts
from dawnleaf.users.age import compute_age
from dawnleaf.users.models import User


@dataclass(frozen=True, repr=False)
class ProviderInput:
    """The redacted arguments of both `AiClient` methods."""

    title: str
    author: str | None
    tips: list[SourceTip]
    age: int | None
    occupation: str | None
    interests: list[str]


def build_provider_input(
    user: User,
    *,
    local_date: date,
    title: str = "",
    author: str | None = None,
    tips: Sequence[SourceTip] = (),
) -> ProviderInput:
    """Return the book fields, `tips` and profile without `user`'s name or any contact details."""
    name = _normalize_text(user.name or "")

    # Book fields keep name parts, or a user called James could not ask about James Clear.
    def redact_book_field(text: str) -> str:
        return redact_full_name(redact_contact_details(_normalize_text(text)), name)

    # If the stored name is only James, it too is just a part of James Clear.
    def redact_author(text: str) -> str:
        if is_single_name(name) and not is_single_name(text):
            return redact_contact_details(_normalize_text(text))
        return redact_book_field(text)

    def redact_text(text: str) -> str:
        return redact_name_parts(redact_book_field(text), name)

    return ProviderInput(
        title=redact_book_field(title),
        author=redact_author(author) if author else None,
        tips=[SourceTip(id=tip.id, text=redact_text(tip.text)) for tip in tips],
        age=compute_age(user.date_of_birth, local_date) if user.date_of_birth else None,
        occupation=redact_text(user.occupation) if user.occupation else None,
        interests=[redact_text(interest) for interest in user.interests],
    )


def _normalize_text(text: str) -> str:
    """Compose accents, and drop the invisible characters that pasted names and numbers carry."""
    visible_text = "".join(char for char in text if unicodedata.category(char) != "Cf")
    return unicodedata.normalize("NFC", visible_text)
