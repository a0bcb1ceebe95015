"""Server processes that tests and benchmarks start and stop themselves."""

import os
import socket
import subprocess
import sys
import tempfile
from contextlib import contextmanager
from pathlib import Path

from tenacity import retry, retry_if_exception_type, stop_after_delay, wait_fixed

SERVER_DIRECTORY = Path(__file__).parents[2]
STARTUP_TIMEOUT_SECONDS = 120


class ServerProcess:
    """A subprocess that can be stopped and started again. Its output is kept for inspection."""

    def __init__(self, arguments, *, port=None, **popen_options):
        self.port = port
        self.url = f"http://127.0.0.1:{port}"
        self._arguments = [str(argument) for argument in arguments]
        self._popen_options = {"cwd": SERVER_DIRECTORY} | popen_options

    def __enter__(self):
        self._output_file = tempfile.TemporaryFile("a+")
        self.start_process()
        return self

    def __exit__(self, *exception_info):
        self.kill_process()
        self._output_file.close()

    def start_process(self):
        self.process = subprocess.Popen(
            self._arguments,
            stdout=self._output_file,
            stderr=subprocess.STDOUT,
            **self._popen_options,
        )
        if self.port:
            self._wait_until_listening()

    def kill_process(self):
        self.process.kill()
        self.process.wait()

    def read_output(self):
        self._output_file.seek(0)
        return self._output_file.read()

    @retry(
        retry=retry_if_exception_type(ConnectionRefusedError),
        wait=wait_fixed(0.1),
        stop=stop_after_delay(STARTUP_TIMEOUT_SECONDS),
    )
    def _wait_until_listening(self):
        if self.process.poll() is not None:
            raise RuntimeError(f"{self._arguments} exited during start-up:\n{self.read_output()}")
        socket.create_connection(("127.0.0.1", self.port)).close()


@contextmanager
def reserve_port():
    """Yield a local port that is bound but not listening, and so refuses connections."""
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]


def find_free_port():
    with reserve_port() as port:
        return port


def build_environment(settings):
    return os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "BCRYPT_ROUNDS": str(settings.bcrypt_rounds),
    }


def create_api_process(settings, *uvicorn_options, app_path="dev.api:app", environment=None):
    port = find_free_port()
    arguments = [sys.executable, "-m", "uvicorn", app_path, "--port", port, "--loop", "asyncio"]
    environment = environment or build_environment(settings)
    return ServerProcess([*arguments, *uvicorn_options], port=port, env=environment)
