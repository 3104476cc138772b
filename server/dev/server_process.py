"""A server in a process of its own, on a Unix socket, for fault tests and benchmarks."""

import asyncio
import os
import socket
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
from fastapi import FastAPI
from websockets.asyncio.client import connect, unix_connect

from dayleaf.app import create_app
from dev.outbox import Outbox
from dev.settings import create_dev_settings

SERVER_DIRECTORY = Path(__file__).parent.parent
REQUEST_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerProcess:
    process: asyncio.subprocess.Process
    client: httpx.AsyncClient
    socket_path: str

    def connect_chat(self, authorization: str) -> connect:
        headers = {"Authorization": authorization}
        return unix_connect(
            self.socket_path,
            "ws://api/chat",
            additional_headers=headers,
            open_timeout=REQUEST_TIMEOUT_SECONDS,
        )


def create_process_app() -> FastAPI:
    return create_app(create_dev_settings(), Outbox())


@asynccontextmanager
async def start_server_process(database_url: str) -> AsyncIterator[ServerProcess]:
    """Yield the server once it answers, and kill it on exit."""
    with TemporaryDirectory() as socket_directory:
        socket_path = f"{socket_directory}/api.sock"
        # Bound before the process starts, so the first request waits in the backlog.
        with socket.socket(socket.AF_UNIX) as listener:
            listener.bind(socket_path)
            listener.listen()
            process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", "uvicorn", "--factory", f"{__name__}:create_process_app"),
                *("--fd", str(listener.fileno()), "--log-level", "warning"),
                cwd=SERVER_DIRECTORY,
                env=os.environ | {"DATABASE_URL": database_url},
                pass_fds=[listener.fileno()],
            )
        limits = httpx.Limits(max_connections=None, max_keepalive_connections=0)
        try:
            async with httpx.AsyncClient(
                transport=httpx.AsyncHTTPTransport(uds=socket_path, limits=limits),
                base_url="http://api",
                timeout=REQUEST_TIMEOUT_SECONDS,
            ) as client:
                (await client.get("/health")).raise_for_status()
                yield ServerProcess(process, client, socket_path)
        finally:
            if process.returncode is None:
                process.kill()
            await process.wait()
