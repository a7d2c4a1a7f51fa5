"""Command line: `python -m dev_server [--database-suffix SUFFIX] {migrate,api,worker}`."""

import argparse
import signal
import sys
from pathlib import Path
from types import FrameType

import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev_server.app import create_development_app
from dev_server.databases import prepare_database
from dev_server.senders import PrintingPushSender, RecordingMailSender
from dev_server.settings import build_settings
from rostrum.core.settings import Settings
from rostrum.worker import run_worker

# Node reuses an idle connection for 5 seconds, which is when uvicorn would close it.
KEEP_ALIVE_SECONDS = 75


class GracefulServer(uvicorn.Server):
    """Handles SIGINT as SIGTERM.

    Ctrl-C on `npm run dev` sends SIGINT twice: from the terminal and from `concurrently`. On a
    second SIGINT, uvicorn would cancel the application's shutdown and print a traceback.
    """

    def handle_exit(self, _sig: int, frame: FrameType | None) -> None:
        super().handle_exit(signal.SIGTERM, frame)


def run_migrations(settings: Settings, arguments: argparse.Namespace) -> None:
    try:
        prepare_database(settings.database_url, reset=arguments.reset)
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(
            f"Cannot prepare {make_url(settings.database_url)} ({cause}). "
            "Start PostgreSQL, or set DATABASE_URL to a role that may create databases."
        )


def run_api(settings: Settings, arguments: argparse.Namespace) -> None:
    app = create_development_app(settings, preview_directory=arguments.preview_directory)
    config = uvicorn.Config(
        app,
        arguments.host,
        arguments.port,
        log_level=arguments.log_level,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
    )
    GracefulServer(config).run()


def run_development_worker(settings: Settings, _: argparse.Namespace) -> None:
    run_worker(
        settings, mail_sender=RecordingMailSender(settings), push_sender=PrintingPushSender()
    )


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="dev_server")
    parser.add_argument("--database-suffix", default="", help="appended to the database name")
    commands = parser.add_subparsers(required=True)

    migrate_command = commands.add_parser("migrate", help="create and migrate the database")
    migrate_command.add_argument("--reset", action="store_true", help="drop the database first")
    migrate_command.set_defaults(run_command=run_migrations)

    api_command = commands.add_parser("api", help="serve the API")
    api_command.add_argument("--host", default="127.0.0.1")
    api_command.add_argument("--port", type=int, default=8000)
    api_command.add_argument("--log-level", default="info")
    api_command.add_argument("--preview-directory", type=Path, help="exported preview to serve")
    api_command.set_defaults(run_command=run_api)

    worker_command = commands.add_parser("worker", help="run the scheduled jobs")
    worker_command.set_defaults(run_command=run_development_worker)
    return parser.parse_args()


if __name__ == "__main__":
    parsed_arguments = parse_arguments()
    parsed_arguments.run_command(build_settings(parsed_arguments.database_suffix), parsed_arguments)
