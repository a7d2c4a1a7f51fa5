"""The worker process: `python -m rostrum.worker`.

Each job commits its own work, is idempotent, and skips the rows that another worker has locked.
"""

import logging
import signal
from collections.abc import Callable
from contextlib import suppress
from datetime import UTC, timedelta
from functools import partial

from apscheduler.schedulers.blocking import BlockingScheduler
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from rostrum.account.purge import purge_deleted_accounts
from rostrum.core.clock import get_current_time
from rostrum.core.database import create_database_engine
from rostrum.core.mail import MailSender, SmtpMailSender
from rostrum.core.settings import Settings
from rostrum.expiry import delete_expired_rows
from rostrum.files.cleanup import delete_discarded_files, discard_unreferenced_files
from rostrum.notifications.gorush import GorushPushSender
from rostrum.notifications.outbox import send_due_notifications
from rostrum.notifications.sender import NullPushSender, PushSender

OUTBOX_INTERVAL = timedelta(seconds=2)
PURGE_INTERVAL = timedelta(seconds=10)
CLEANUP_INTERVAL = timedelta(hours=1)


def schedule_job(
    scheduler: BlockingScheduler,
    engine: Engine,
    job: Callable[..., None],
    interval: timedelta,
    **job_arguments: object,
) -> None:
    def run_job() -> None:
        with Session(engine) as session:
            job(session, **job_arguments)

    scheduler.add_job(
        run_job,
        "interval",
        name=job.__name__,
        seconds=interval.total_seconds(),
        next_run_time=get_current_time(),
        misfire_grace_time=None,
    )


def run_worker(settings: Settings, *, mail_sender: MailSender, push_sender: PushSender) -> None:
    """Run the jobs until SIGINT or SIGTERM, then wait for those in progress."""
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    engine = create_database_engine(settings.database_url)
    scheduler = BlockingScheduler(timezone=UTC)
    file_directory = settings.file_directory

    add_job = partial(schedule_job, scheduler, engine)
    add_job(send_due_notifications, OUTBOX_INTERVAL, push_sender=push_sender)
    add_job(
        purge_deleted_accounts,
        PURGE_INTERVAL,
        file_directory=file_directory,
        mail_sender=mail_sender,
    )
    add_job(delete_discarded_files, PURGE_INTERVAL, file_directory=file_directory)
    add_job(discard_unreferenced_files, CLEANUP_INTERVAL)
    add_job(delete_expired_rows, CLEANUP_INTERVAL)

    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        scheduler.start()
    # A second signal ends the process at once, which is safe for every job.
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    signal.signal(signal.SIGTERM, signal.SIG_DFL)
    scheduler.shutdown()
    engine.dispose()


def build_push_sender(settings: Settings) -> PushSender:
    if settings.push_gateway_url is None:
        return NullPushSender()
    return GorushPushSender(
        gateway_url=str(settings.push_gateway_url), ios_bundle_id=settings.ios_bundle_id
    )


def main() -> None:
    settings = Settings()
    run_worker(
        settings, mail_sender=SmtpMailSender(settings), push_sender=build_push_sender(settings)
    )


if __name__ == "__main__":
    main()
