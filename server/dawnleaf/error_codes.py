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
    PRO_REQUIRED = auto()
    AI_CONSENT_REQUIRED = auto()
    GENERATION_LIMIT_REACHED = auto()
    GENERATION_FAILED = auto()
    UNKNOWN_BOOK = auto()
    NO_NEW_CANDIDATES = auto()

    # Billing
    INVALID_RECEIPT = auto()
    PURCHASE_OWNED_BY_OTHER_ACCOUNT = auto()
    BILLING_PLATFORM_UNAVAILABLE = auto()

    # Imports
    IMPORT_NOT_FOUND = auto()
    IMPORT_FILE_EMPTY = auto()
    IMPORT_FILE_TOO_LARGE = auto()
    IMPORT_FILE_MALFORMED = auto()
    IMPORT_FORMAT_UNSUPPORTED = auto()
    IMPORT_VERSION_UNSUPPORTED = auto()
    IMPORT_COLUMNS_MISSING = auto()
    IMPORT_TOO_MANY_ENTRIES = auto()
    IMPORT_DATE_AMBIGUOUS = auto()


class FieldErrorCode(StrEnum):
    """The cause of one field's rejection."""

    REQUIRED = auto()
    TOO_SHORT = auto()
    TOO_LONG = auto()
    TOO_YOUNG = auto()
    INVALID = auto()
