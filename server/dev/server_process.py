"""Runs the production entry as a child process on loopback, for the tests and the benchmark."""

import os
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx

from dev.ports import LOOPBACK_HOST, find_free_port
from outlap_server.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
STARTUP_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.1


@dataclass(frozen=True)
class ServerProcess:
    url: str
    process: subprocess.Popen[bytes]

    def kill(self) -> None:
        """Ends a single-worker server without a graceful shutdown, as a crash does."""
        self.process.kill()
        self.process.wait()


@contextmanager
def run_server_process(
    settings: Settings, environment: Mapping[str, str], log_path: Path
) -> Iterator[ServerProcess]:
    """Yields the server once it is healthy, and stops it afterwards."""
    port = find_free_port()
    full_environment = {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "HOST": LOOPBACK_HOST,
        "PORT": str(port),
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(find_free_port()),
        "SMTP_SENDER": "outlap@example.com",
        **environment,
    }
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(
            [sys.executable, "-m", "outlap_server"],
            cwd=SERVER_DIRECTORY,
            env=full_environment,
            stdout=log_file,
            stderr=log_file,
        ) as process,
    ):
        try:
            base_url = f"http://{LOOPBACK_HOST}:{port}"
            if not wait_until_healthy(process, base_url):
                raise RuntimeError(f"The server did not start:\n{log_path.read_text()}")
            yield ServerProcess(base_url, process)
        finally:
            process.terminate()


def wait_until_healthy(process: subprocess.Popen[bytes], base_url: str) -> bool:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    with httpx.Client(base_url=base_url, trust_env=False) as client:
        while process.poll() is None and time.monotonic() < deadline:
            with suppress(httpx.TransportError):
                if client.get("/health").is_success:
                    return True
            time.sleep(POLL_INTERVAL_SECONDS)
    return False
