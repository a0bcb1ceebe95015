from enum import StrEnum, auto


class ErrorCode(StrEnum):
    """The cause of a failed request. The app translates each code into a message."""

    # Any endpoint
    BAD_REQUEST = auto()
    VALIDATION_FAILED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    BODY_TOO_LARGE = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()

    # Auth
    INVALID_TOKEN = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_RESET_CODE = auto()
    EMAIL_TAKEN = auto()
    TOO_MANY_ATTEMPTS = auto()

    # Library
    BOOK_NOT_FOUND = auto()
    BOOK_DELETED = auto()
    TIP_NOT_FOUND = auto()
    TIP_DELETED = auto()

    # AI

    # Billing
    INVALID_RECEIPT = auto()
    PURCHASE_OWNED_BY_OTHER_ACCOUNT = auto()
    BILLING_PLATFORM_UNAVAILABLE = auto()

    # Imports


class FieldErrorCode(StrEnum):
    """The cause of one field's rejection."""

    REQUIRED = auto()
    TOO_SHORT = auto()
    TOO_LONG = auto()
    TOO_YOUNG = auto()
    INVALID = auto()
