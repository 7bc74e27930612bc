"""Runs the development API in a child process, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

import httpx2

from akilda.paths import SERVER_DIRECTORY

REQUEST_TIMEOUT_SECONDS = 60
UNREACHABLE_RATE_LIMIT = "1000000/minute"


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    client: httpx2.Client


@contextmanager
def start_server_process(database_url: str) -> Iterator[ServerProcess]:
    """Serve the migrated database at `database_url` on a free local port."""
    environment = {
        **os.environ,
        "DATABASE_URL": database_url,
        "SIGN_IN_RATE_LIMIT": UNREACHABLE_RATE_LIMIT,
        "SYNC_RATE_LIMIT": UNREACHABLE_RATE_LIMIT,
    }
    # The child inherits a listening socket, so the first request waits for its startup.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        options = ["--factory", "--log-level=warning", f"--fd={listener.fileno()}"]
        process = subprocess.Popen(  # noqa: S603 - every argument is a constant or a number
            [sys.executable, "-m", "uvicorn", "dev.app:create_dev_app", *options],
            cwd=SERVER_DIRECTORY,
            env=environment,
            pass_fds=[listener.fileno()],
        )
    client = httpx2.Client(
        base_url=base_url,
        timeout=REQUEST_TIMEOUT_SECONDS,
        limits=httpx2.Limits(max_connections=None, keepalive_expiry=2),
        trust_env=False,
    )
    with process, client:
        try:
            client.get("/health").raise_for_status()
            yield ServerProcess(process, client)
        finally:
            process.kill()
