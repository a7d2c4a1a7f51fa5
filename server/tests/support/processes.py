"""Runs the production entry points as subprocesses."""

import os
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]


def build_environment(settings, **overrides):
    return {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "FILE_DIRECTORY": str(settings.file_directory),
        "SMTP_URL": str(settings.smtp_url),
        "MAIL_FROM": str(settings.mail_from),
        "PUSH_GATEWAY_URL": "",
        "TRUSTED_PROXIES": "",
        "PYTHONUNBUFFERED": "1",
        **overrides,
    }


@contextmanager
def start_module(arguments, *, environment, log_path):
    with log_path.open("w") as log:
        command = [sys.executable, "-m", *arguments]
        process = subprocess.Popen(
            command, cwd=SERVER_DIRECTORY, env=environment, stdout=log, stderr=log
        )
    try:
        yield process
    finally:
        process.kill()
        process.wait()
