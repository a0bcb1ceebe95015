"""The one place where user data is prepared to leave for the AI provider."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from dawnleaf.ai.client import SourceTip
from dawnleaf.ai.redaction import redact_contact_details, redact_full_name, redact_name_parts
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
    name = user.name or ""

    # Book fields keep name parts, or a user called James could not ask about James Clear.
    def redact_book_field(text: str) -> str:
        return redact_full_name(redact_contact_details(text), name)

    def redact_text(text: str) -> str:
        return redact_name_parts(redact_book_field(text), name)

    return ProviderInput(
        title=redact_book_field(title),
        author=redact_book_field(author) if author else None,
        tips=[SourceTip(id=tip.id, text=redact_text(tip.text)) for tip in tips],
        age=compute_age(user.date_of_birth, local_date) if user.date_of_birth else None,
        occupation=redact_text(user.occupation) if user.occupation else None,
        interests=[redact_text(interest) for interest in user.interests],
    )
