import subprocess
from dataclasses import dataclass
from pathlib import Path

import pytest

from tests.support.servers import SmtpServer, run_server


@dataclass
class Certificate:
    path: Path
    key_path: Path


@pytest.fixture(scope="session")
def certificate(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1."""
    directory = tmp_path_factory.mktemp("tls")
    certificate = Certificate(directory / "certificate.pem", directory / "key.pem")
    command = ["openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes"]
    command += ["-subj", "/CN=127.0.0.1", "-addext", "subjectAltName=IP:127.0.0.1"]
    command += ["-out", certificate.path, "-keyout", certificate.key_path]
    subprocess.run(command, check=True, capture_output=True)
    return certificate


@pytest.fixture
def smtp_server():
    with run_server(SmtpServer()) as server:
        yield server
