"""Write rules: what a reader of a record's scope may change through push."""

from collections.abc import Callable, Mapping, Set
from dataclasses import dataclass
from typing import Any
from uuid import UUID


@dataclass(slots=True)
class WriteRequest:
    operation: str
    user_id: UUID
    # The user's role in the record's club; None in a user scope.
    role: str | None
    # The stored row; empty when the record does not exist.
    row: Mapping[str, Any]
    # The camelCase fields that an update changes; empty for an insert or a delete.
    field_names: Set[str]
    # The unvalidated payload of the change.
    payload: Mapping[str, Any]


WriteRule = Callable[[WriteRequest], bool]


def deny_all(_: WriteRequest) -> bool:
    return False


def allow_updates(request: WriteRequest) -> bool:
    return request.operation == "update"


def allow_admins(request: WriteRequest) -> bool:
    return request.role == "admin"


def allow_admin_updates(request: WriteRequest) -> bool:
    return allow_admins(request) and allow_updates(request)


def allow_own_rsvp(request: WriteRequest) -> bool:
    is_own = request.row.get("user_id") == request.user_id
    return request.operation == "insert" or (allow_updates(request) and is_own)


def allow_assignee_status(request: WriteRequest) -> bool:
    is_assignee = request.row.get("assignee_id") == request.user_id
    return is_assignee and allow_updates(request) and request.field_names <= {"status"}


def allow_self_assignment(request: WriteRequest) -> bool:
    return (
        request.row.get("assignee_id") is None
        and request.field_names == {"assigneeId"}
        and request.payload["assigneeId"] == str(request.user_id)
    )


def allow_task_changes(request: WriteRequest) -> bool:
    return allow_admins(request) or allow_assignee_status(request) or allow_self_assignment(request)


def allow_author_and_admin_deletes(request: WriteRequest) -> bool:
    is_author = request.operation == "insert" or request.row.get("author_id") == request.user_id
    return is_author or (request.operation == "delete" and allow_admins(request))
