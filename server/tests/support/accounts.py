import re

from rostrum.account.purge import purge_deleted_accounts
from rostrum.files.cleanup import delete_discarded_files
from tests.support.api_user import PASSWORD


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def log_out(user):
    return user.client.post("/auth/logout", json={"refreshToken": user.refresh_token})


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def request_password_reset(client, email):
    return client.post("/auth/password-reset", json={"email": email})


def parse_reset_code(mail_body):
    return re.search(r"\b\d{8}\b", mail_body)[0]


def request_deletion(user, password=PASSWORD):
    return user.send_request("POST", "/account/deletion", {"password": password})


def run_purge(session, settings, mail_sender):
    purge_deleted_accounts(session, file_directory=settings.file_directory, mail_sender=mail_sender)
    delete_discarded_files(session, file_directory=settings.file_directory)
