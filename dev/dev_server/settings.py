from pydantic import SecretStr

from dev_server.databases import PROJECT_DIRECTORY, get_database_url
from rostrum.core.settings import Settings

DEVELOPMENT_SECRET_KEY = "development-only-7Qk2vXw9ZpL4mB8sT1yHc6RnJ3uF5gE0"


def build_settings(database_suffix: str = "") -> Settings:
    return Settings(
        database_url=get_database_url(database_suffix),
        secret_key=SecretStr(DEVELOPMENT_SECRET_KEY),
        file_directory=PROJECT_DIRECTORY / ".cache" / f"files{database_suffix}",
    )
