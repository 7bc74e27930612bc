"""Runs the development worker in a child process, for tests and benchmarks."""

import os
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager

import psutil

from akilda.paths import SERVER_DIRECTORY


@contextmanager
def start_worker_process(database_url: str, **variables: str) -> Iterator[psutil.Process]:
    """Run a worker with the environment `variables`. At exit, kill it and its children."""
    with subprocess.Popen(
        [sys.executable, "-m", "dev", "worker"],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url, **variables},
        process_group=0,
    ) as process:
        try:
            yield psutil.Process(process.pid)
        finally:
            os.killpg(process.pid, signal.SIGKILL)
