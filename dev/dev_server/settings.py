import secrets

from dev_server.databases import PROJECT_DIRECTORY, get_database_url
from rostrum.core.settings import Settings

CACHE_DIRECTORY = PROJECT_DIRECTORY / ".cache"


def load_secret_key() -> str:
    """Return this checkout's key. It is generated, so the repository holds no usable secret."""
    path = CACHE_DIRECTORY / "secret_key"
    if not path.exists():
        CACHE_DIRECTORY.mkdir(exist_ok=True)
        path.write_text(secrets.token_hex())
    return path.read_text()


def build_settings(database_suffix: str = "") -> Settings:
    return Settings(
        database_url=get_database_url(database_suffix),
        secret_key=load_secret_key(),
        file_directory=CACHE_DIRECTORY / f"files{database_suffix}",
        # Required, but unused: the development entry points pass in their own mail sender.
        smtp_url="smtp://mail.invalid",
        mail_from="Rostrum <rostrum@example.com>",
    )
