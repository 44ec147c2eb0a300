import re
import subprocess
from pathlib import Path

import requests

from tests.support.concurrency import TIMEOUT_SECONDS, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]


class ServerProcess:
    """A context manager that runs a server, which must print its address, and sends it requests."""

    def __init__(self, command, log_file, **options):
        self._log_file = log_file
        with log_file.open("w") as output:
            self.process = subprocess.Popen(command, stdout=output, stderr=output, **options)

    def __enter__(self):
        return self

    def __exit__(self, *exception_info):
        self.process.terminate()
        self.process.wait(TIMEOUT_SECONDS)

    def read_log(self):
        return self._log_file.read_text()

    def wait_for_log(self, pattern):
        """Returns the last match of `pattern`."""

        def find_matches():
            assert self.process.poll() is None, self.read_log()
            return re.findall(pattern, self.read_log())

        return wait_until(find_matches)[-1]

    def get(self, path, **options):
        return self._send_request("GET", path, **options)

    def post(self, path, **options):
        return self._send_request("POST", path, **options)

    def _send_request(self, method, path, **options):
        url = self.wait_for_log(r"http://127\.0\.0\.1:\d+")
        return requests.request(method, url + path, timeout=TIMEOUT_SECONDS, **options)
