"""Programs that the tests and the benchmarks start on loopback."""

import os
import shutil
import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx

from tests.support.concurrency import wait_until
from tests.support.servers import HOST, SERVER_DIRECTORY

START_TIMEOUT_SECONDS = 180
STOP_TIMEOUT_SECONDS = 30
REQUEST_TIMEOUT_SECONDS = 120


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex((HOST, port)) == 0


def create_client(base_url):
    return httpx.Client(base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False)


def is_url_healthy(url):
    try:
        return httpx.get(url, trust_env=False).is_success
    except httpx.TransportError:
        return False


@dataclass
class Process:
    popen: subprocess.Popen
    log_path: Path
    port: int | None

    @property
    def url(self):
        return f"http://{HOST}:{self.port}"

    def read_log(self):
        return self.log_path.read_text()

    def wait_until_ready(self, is_ready):
        wait_until(lambda: self.popen.poll() is not None or is_ready(), START_TIMEOUT_SECONDS)
        assert self.popen.poll() is None, f"{self.popen.args} exited:\n{self.read_log()}"


@contextmanager
def run_process(command, log_path, *, port=None, environment=None):
    """The process gets only `environment`, so that no variable of the caller can point it at another service."""
    if shutil.which(command[0]) is None:
        message = f"{command[0]} is not on PATH. Install minio-server, redis-server and mailpit from conda-forge."
        raise FileNotFoundError(message)
    with log_path.open("w") as log_file:
        popen = subprocess.Popen(
            [str(argument) for argument in command],
            cwd=SERVER_DIRECTORY,
            env={"PATH": os.environ["PATH"], "HOME": str(log_path.parent)} | (environment or {}),
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
    try:
        yield Process(popen, log_path, port)
    finally:
        popen.terminate()
        try:
            popen.wait(STOP_TIMEOUT_SECONDS)
        finally:
            popen.kill()


def run_api(environment, log_path):
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", "handseal.main:app", "--host", HOST, "--port", port]
    return run_process(command, log_path, port=port, environment=environment)


def wait_for_api(api):
    api.wait_until_ready(lambda: is_url_healthy(f"{api.url}/health/ready"))


def run_worker(environment, log_path):
    return run_process([sys.executable, "-m", "handseal.worker"], log_path, environment=environment)


def wait_for_worker(worker):
    worker.wait_until_ready(lambda: "job_finished" in worker.read_log())
