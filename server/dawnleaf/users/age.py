from datetime import date

MINIMUM_AGE = 13
MAXIMUM_AGE = 130


def compute_age(date_of_birth: date, local_date: date) -> int:
    """Return whole years. A birthday on 29 February falls on 1 March in common years."""
    is_before_birthday = (local_date.month, local_date.day) < (
        date_of_birth.month,
        date_of_birth.day,
    )
    return local_date.year - date_of_birth.year - int(is_before_birthday)
