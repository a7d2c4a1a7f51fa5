"""Importing this package registers every table on `Model.metadata`."""

from rostrum.models import accounts, clubs, files, garage, notifications, racing, rate_limits, sync

__all__ = ["accounts", "clubs", "files", "garage", "notifications", "racing", "rate_limits", "sync"]
