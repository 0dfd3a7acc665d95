"""Runs the production commands as child processes."""

import json
import os
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path
from threading import Thread

import requests

from tests.support.network import LOOPBACK_HOST, TIMEOUT_SECONDS, wait_until
from tests.support.sockets import DeviceSocket

SERVER_DIRECTORY = Path(__file__).parents[2]


def build_environment(settings, **overrides):
    values = settings.model_dump() | overrides
    return os.environ | {
        name.upper(): "" if value is None else str(value) for name, value in values.items()
    }


class ChildProcess:
    def __init__(self, arguments, environment, **options):
        self.process = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=environment,
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
            **options,
        )
        self.output = ""
        self.reader = Thread(target=self.read_output, daemon=True)
        self.reader.start()

    def read_output(self):
        with self.process.stdout as lines:
            for line in lines:
                self.output += line

    def wait_for_output(self, text):
        wait_until(lambda: text in self.output or not self.reader.is_alive())
        assert text in self.output, self.output

    def list_log_records(self):
        return [json.loads(line) for line in self.output.splitlines()]

    def wait_for_log_record(self, **fields):
        def list_matches():
            records = self.list_log_records()
            return [record for record in records if fields.items() <= record.items()]

        return wait_until(list_matches)[0]

    def wait_for_exit(self):
        exit_code = self.process.wait(TIMEOUT_SECONDS)
        self.reader.join(TIMEOUT_SECONDS)
        return exit_code

    def stop(self):
        self.process.send_signal(signal.SIGTERM)
        return self.wait_for_exit()


class ApiProcess(ChildProcess):
    """Gunicorn with one worker, on a loopback port."""

    def __init__(self, environment):
        with socket.create_server((LOOPBACK_HOST, 0)) as listener:
            self.port = listener.getsockname()[1]
            bind_address = f"fd://{listener.fileno()}"
            arguments = ["gunicorn", "parchi.wsgi:app", "--workers=1", f"--bind={bind_address}"]
            super().__init__(arguments, environment, pass_fds=[listener.fileno()])

    def request(self, method, path, **options):
        url = f"http://{LOOPBACK_HOST}:{self.port}{path}"
        with requests.Session() as session:
            session.trust_env = False
            session.headers["Connection"] = "close"
            return session.request(method, url, timeout=TIMEOUT_SECONDS, **options)

    def post_as(self, client, path, body):
        return self.request("POST", path, json=body, headers=client.headers)

    def open_socket(self, client, **options):
        return DeviceSocket(self.port, client, **options)


@contextmanager
def start_api(settings, **overrides):
    api = ApiProcess(build_environment(settings, **overrides))
    try:
        api.wait_for_output("listener connected")
        yield api
    finally:
        api.stop()


@contextmanager
def start_worker(settings, **overrides):
    arguments = ["celery", "-A", "parchi.worker", "worker", "--concurrency=1", "--without-mingle"]
    worker = ChildProcess(arguments, build_environment(settings, **overrides))
    try:
        worker.wait_for_output(" ready.")
        yield worker
    finally:
        worker.stop()
