import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

WAIT_TIMEOUT_SECONDS = 30


def get_error(response):
    return response.status_code, response.json()["code"]


def run_concurrently(function, call_count):
    """Calls `function(index)` from `call_count` threads that start together."""
    barrier = Barrier(call_count)

    def call(index):
        barrier.wait()
        return function(index)

    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(call, range(call_count)))


def wait_until(condition):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, "the condition did not become true"
        time.sleep(0.02)
