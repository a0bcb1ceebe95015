def get_error(response):
    """Return the status and error code of an error response."""
    return response.status_code, response.json()["code"]


def get_field_errors(response):
    """Return the error code of each rejected field of a validation error response."""
    assert get_error(response) == (422, "validation_failed")
    return {error["field"]: error["code"] for error in response.json()["fieldErrors"]}


def get_ids(rows):
    """Return the ids of JSON objects or of model instances, as strings."""
    return [row["id"] if isinstance(row, dict) else str(row.id) for row in rows]
