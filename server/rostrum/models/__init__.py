"""Importing this package registers every table on `Model.metadata`."""

from rostrum.models import accounts, clubs, files, garage, racing, sync

__all__ = ["accounts", "clubs", "files", "garage", "racing", "sync"]
