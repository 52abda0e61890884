"""Servers on real sockets, and a client that can stop in the middle of an upload."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path
from threading import Thread

import httpx
import uvicorn

from tests.support.concurrency import wait_until

HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).parents[2]
STAND_IN_DIRECTORY = SERVER_DIRECTORY.parent / "dev" / "server"


@contextmanager
def serve_in_thread(app):
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_level="warning", timeout_graceful_shutdown=1))
    with socket.create_server((HOST, 0)) as listener:
        thread = Thread(target=server.run, args=[[listener]], daemon=True)
        thread.start()
        wait_until(lambda: server.started)
        yield listener.getsockname()[1]
        server.should_exit = True
        thread.join()


class ServerProcess:
    def __init__(self, database_url, data_directory):
        with socket.create_server((HOST, 0)) as listener:
            self.port = listener.getsockname()[1]
        self.client = httpx.Client(base_url=f"http://{HOST}:{self.port}", timeout=30, trust_env=False)
        self._environment = os.environ | {
            "DATABASE_URL": database_url,
            "DATA_DIRECTORY": str(data_directory),
            "HOST": HOST,
            "PORT": str(self.port),
            "PYTHONPATH": os.pathsep.join([str(SERVER_DIRECTORY), str(STAND_IN_DIRECTORY)]),
        }

    def start(self):
        self._process = subprocess.Popen([sys.executable, "-m", "stand_in_server"], env=self._environment)
        wait_until(self._is_healthy, timeout_seconds=60)

    def kill(self):
        """Send SIGKILL, so that the server runs no cleanup."""
        self._process.kill()
        self._process.wait()

    def _is_healthy(self):
        assert self._process.poll() is None, "The server exited during startup"
        try:
            return self.client.get("/health").is_success
        except httpx.TransportError:
            return False


@contextmanager
def open_upload(port, photo, offset=0):
    """Send the headers of an upload, and yield the socket once the server has admitted it and awaits the body."""
    size = len(photo.content)
    headers = photo.file.account.auth_headers | photo.upload_headers
    headers |= {"Host": HOST, "Content-Length": size - offset, "Expect": "100-continue"}
    if offset:
        headers["Content-Range"] = f"bytes {offset}-{size - 1}/{size}"
    request_line = f"PUT /files/{photo.file.id}/photos/{photo.id} HTTP/1.1"
    header_lines = [f"{name}: {value}" for name, value in headers.items()]
    with socket.create_connection((HOST, port), timeout=30) as connection:
        connection.sendall("\r\n".join([request_line, *header_lines, "", ""]).encode())
        assert connection.recv(4096).startswith(b"HTTP/1.1 100")
        yield connection


def cut_upload(port, photo, end_offset, start_offset=0):
    """Disconnect after sending the bytes up to `end_offset`, and return the offset that the server then reports."""
    with open_upload(port, photo, start_offset) as connection:
        connection.sendall(photo.content[start_offset:end_offset])
    wait_until(lambda: photo.get_offset() > start_offset)
    return photo.get_offset()


def read_status_code(connection):
    return int(connection.recv(4096).split()[1])
