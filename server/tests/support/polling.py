from tenacity import Retrying, retry_if_not_result, stop_after_delay, wait_fixed

POLL_INTERVAL_SECONDS = 0.25


def wait_until(predicate, *, timeout_seconds=300):
    """Call `predicate` until its result is truthy, and return that result."""
    return Retrying(
        retry=retry_if_not_result(bool),
        stop=stop_after_delay(timeout_seconds),
        wait=wait_fixed(POLL_INTERVAL_SECONDS),
    )(predicate)
