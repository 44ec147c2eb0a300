import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

TIMEOUT_SECONDS = 120


def run_concurrently(call_count, function):
    """Starts `function(index)` in `call_count` threads at once and returns the results."""
    barrier = Barrier(call_count)

    def run_call(index):
        barrier.wait(TIMEOUT_SECONDS)
        return function(index)

    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(run_call, range(call_count)))


def run_in_thread(function):
    """Lets a test send a request while its own thread is inside another request."""
    with ThreadPoolExecutor(1) as executor:
        return executor.submit(function).result()


def wait_until(get_value):
    """Returns the first truthy result of `get_value`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"Exceeded TIMEOUT_SECONDS={TIMEOUT_SECONDS}"
        time.sleep(0.02)
    return value
